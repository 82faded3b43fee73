import {
  authRoutes,
  resetRequestSchema,
} from '@kwian/core/contract/members/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/account/credentialFields';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Stack } from '../../../components/layout/Stack';
import { useServices } from '../../../hooks/app/useServices';

interface RequestCodeFormProps {
  email: string;
  onSent: (email: string) => void;
  onHasCode: (email: string) => void;
}

export function RequestCodeForm({
  email,
  onSent,
  onHasCode,
}: RequestCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useSchemaForm(resetRequestSchema, { email });
  const send = form.submit(async body => {
    await api.call(authRoutes.requestReset, { body });
    onSent(body.email);
  });
  return (
    <>
      <AppText color="muted">{t('auth.reset.intro')}</AppText>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <Stack gap="sm">
        <SubmitButton
          control={form.control}
          label={t('auth.reset.send')}
          onPress={send}
        />
        <Button
          variant="link"
          label={t('auth.reset.haveCode')}
          onPress={() => onHasCode(form.getValues('email'))}
        />
      </Stack>
    </>
  );
}
