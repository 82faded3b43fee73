import {
  emailChangeSchema,
  emailRoutes,
} from '@kwian/core/contract/members/email';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  PasswordField,
} from '../../components/account/credentialFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/layout/Screen';
import { useOnline } from '../../hooks/connection/useOnline';
import { useEmailCommand, useEmailSettings } from './hooks/useEmailSettings';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const sendsCode = useEmailSettings().data?.marketSendsMail;
  const change = useEmailCommand(emailRoutes.change);
  const form = useSchemaForm(emailChangeSchema, {
    email: '',
    currentPassword: '',
  });
  const { control } = form;
  const changeEmail = form.submit(async body => {
    await change.mutateAsync({ body });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen
      title={t('account.email.change')}
      footer={
        <SubmitButton
          control={control}
          label={t(sendsCode ? 'auth.reset.send' : 'common.save')}
          disabled={!online}
          onPress={changeEmail}
        />
      }
    >
      <EmailField
        control={control}
        name="email"
        label={t('account.email.new')}
        hint={t(
          sendsCode
            ? 'account.email.appliesAfterCode'
            : 'account.email.appliesAtOnce',
        )}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('currentPassword')}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        enterKeyHint="go"
        onSubmitEditing={changeEmail}
      />
    </Screen>
  );
}
