import {
  CONFIRMATION_CODE_MINUTES,
  emailConfirmationSchema,
  emailRoutes,
} from '@kwian/core/contract/members/email';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../../components/account/credentialFields';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Callout } from '../../../components/display/Callout';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ScreenBody, ScreenFooter } from '../../../components/layout/Screen';
import { Stack } from '../../../components/layout/Stack';
import { useOnline } from '../../../hooks/connection/useOnline';
import { errorMessage } from '../../../i18n/errorMessage';
import { useEmailCommand } from '../hooks/useEmailSettings';

interface EmailCodeFormProps {
  currentEmail: string;
  codeSentTo: string;
}

export function EmailCodeForm({
  currentEmail,
  codeSentTo,
}: EmailCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useEmailCommand(emailRoutes.confirm);
  const resend = useEmailCommand(emailRoutes.sendCode);
  const cancel = useEmailCommand(emailRoutes.cancelCode);
  const { control, submit } = useSchemaForm(emailConfirmationSchema, {
    code: '',
  });
  const submitCode = submit(body => confirm.mutateAsync({ body }));
  const error = resend.error ?? cancel.error;
  return (
    <>
      <ScreenBody>
        <Stack gap="xs" aria-live="polite">
          <AppText color="muted">
            {t(
              resend.isSuccess
                ? 'account.email.sentAgain'
                : 'account.email.sent',
            )}
          </AppText>
          <AppText variant="title">{codeSentTo}</AppText>
        </Stack>
        <CodeField
          control={control}
          name="code"
          label={t('account.email.code')}
          hint={t('account.email.codeHint', {
            minutes: CONFIRMATION_CODE_MINUTES,
          })}
          enterKeyHint="go"
          onSubmitEditing={submitCode}
        />
        {codeSentTo !== currentEmail && (
          <Callout
            message={t('account.email.stillSignsIn', { email: currentEmail })}
          />
        )}
        {error && <Callout tone="danger" message={errorMessage(error)} />}
        <Stack gap="none">
          <Button
            variant="link"
            label={t('account.email.sendAgain')}
            disabled={!online}
            loading={resend.isPending}
            onPress={() => resend.mutate({})}
          />
          <Button
            variant="link"
            label={t('common.cancel')}
            disabled={!online}
            loading={cancel.isPending}
            onPress={() => cancel.mutate({})}
          />
        </Stack>
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton
          control={control}
          label={t('account.email.confirm')}
          disabled={!online}
          onPress={submitCode}
        />
      </ScreenFooter>
    </>
  );
}
