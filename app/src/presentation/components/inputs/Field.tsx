import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../display/AppText';
import { Row, Stack } from '../layout/Stack';

export interface FieldProps {
  label: string;
  /** Shown under the control until there is an error. */
  hint?: string;
  error?: string;
  optional?: boolean;
}

export function FieldError({
  message,
}: {
  message?: string;
}): ReactElement | null {
  return message ? (
    <AppText variant="label" color="danger" role="alert" aria-live="polite">
      {message}
    </AppText>
  ) : null;
}

/** A control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  optional,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Row>
        <Stack fill>
          <AppText variant="strong" color="label">
            {label}
          </AppText>
        </Stack>
        {optional && (
          <AppText variant="caption" color="muted">
            {t('common.optional')}
          </AppText>
        )}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
