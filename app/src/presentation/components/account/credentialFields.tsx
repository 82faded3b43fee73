import { MIN_PASSWORD_LENGTH } from '@kwian/core/contract/members/auth';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type Bound } from '../form/fields';
import type { TextFieldProps } from '../inputs/TextField';

type Props<Values extends FieldValues, Output> = Bound<
  Partial<TextFieldProps>,
  Values,
  Output
>;

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { label: string },
): ReactElement {
  return (
    <FormTextField
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
