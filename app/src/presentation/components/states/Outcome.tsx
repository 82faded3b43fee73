import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { AppText } from '../display/AppText';
import type { IconShape } from '../display/Icon';
import { IconDisc } from '../display/IconDisc';
import { Stack } from '../layout/Stack';

export interface OutcomeProps {
  icon: IconShape;
  tone?: Tone;
  title: string;
  message?: string;
  /** Usually a card of detail rows, then buttons. */
  children?: ReactNode;
}

/** How something turned out: a tinted disc, a title and one sentence. */
export function Outcome({
  icon,
  tone,
  title,
  message,
  children,
}: OutcomeProps): ReactElement {
  return (
    <Stack gap="field">
      <Stack align="center">
        <IconDisc icon={icon} tone={tone} size={72} />
        <Stack gap="xs">
          <AppText variant="header" align="center" role="heading">
            {title}
          </AppText>
          {message ? (
            <AppText color="muted" align="center">
              {message}
            </AppText>
          ) : null}
        </Stack>
      </Stack>
      {children ? <Stack>{children}</Stack> : null}
    </Stack>
  );
}
