import {
  authRoutes,
  passwordResetSchema,
  RESET_CODE_MINUTES,
} from '@kwian/core/contract/members/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CodeField,
  EmailField,
  NewPasswordField,
} from '../../../components/account/credentialFields';
import { useCallMarket } from '../../../components/account/useCallMarket';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Stack } from '../../../components/layout/Stack';
import { useServices } from '../../../hooks/app/useServices';

interface ResetPasswordFormProps {
  email: string;
  /** A code has just been asked for, so the address is settled. */
  isSent?: boolean;
  onAskAgain?: () => void;
}

export function ResetPasswordForm({
  email,
  isSent,
  onAskAgain,
}: ResetPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const callMarket = useCallMarket();
  const { control, submit } = useSchemaForm(passwordResetSchema, {
    email,
    code: '',
    newPassword: '',
  });
  const reset = submit(body =>
    session.open(api.call(authRoutes.resetPassword, { body })),
  );
  return (
    <>
      {isSent ? (
        <Callout
          action={callMarket}
          message={t('auth.reset.sent', {
            email,
            minutes: RESET_CODE_MINUTES,
          })}
        />
      ) : (
        <EmailField control={control} name="email" />
      )}
      <CodeField control={control} name="code" label={t('auth.reset.code')} />
      <NewPasswordField
        control={control}
        name="newPassword"
        enterKeyHint="go"
        onSubmitEditing={reset}
      />
      <Stack gap="sm">
        <SubmitButton
          control={control}
          label={t('auth.reset.submit')}
          onPress={reset}
        />
        {onAskAgain && (
          <Button
            variant="link"
            label={t('auth.reset.askAgain')}
            onPress={onAskAgain}
          />
        )}
      </Stack>
    </>
  );
}
