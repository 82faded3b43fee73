import type { ReactElement, ReactNode } from 'react';
import type { Theme } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Row, Stack } from './Stack';

interface SectionProps {
  title: string;
  hint?: string;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** Between the children; a form's fields take "field". */
  gap?: keyof Theme['space'];
  children: ReactNode;
}

/** A titled group. */
export function Section({
  title,
  hint,
  action,
  gap,
  children,
}: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row>
        <Stack gap="none" fill>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          {hint ? (
            <AppText variant="caption" color="muted">
              {hint}
            </AppText>
          ) : null}
        </Stack>
        {action}
      </Row>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}
