import { authRoutes, passwordChangeSchema } from '@kwian/core/contract/auth';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NewPasswordField,
  PasswordField,
} from '../../components/account/credentialFields';
import { Button } from '../../components/common/Button';
import { Outcome } from '../../components/common/Outcome';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useOnline } from '../../hooks/useOnline';
import { useServices } from '../../hooks/useServices';

function PasswordChanged(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <Outcome
        icon={KeyRound}
        tone="success"
        title={t('account.password.changed')}
        message={t('account.password.othersSignedOut')}
      >
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Outcome>
    </Screen>
  );
}

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const online = useOnline();
  const [isChanged, setChanged] = useState(false);
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const { control } = form;
  const change = form.submit(async body => {
    await session.open(api.call(authRoutes.changePassword, { body }));
    setChanged(true);
  });

  if (isChanged) return <PasswordChanged />;
  return (
    <Screen
      title={t('account.password.title')}
      footer={
        <SubmitButton
          control={control}
          label={t('common.save')}
          disabled={!online}
          onPress={change}
        />
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('account.password.current')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        enterKeyHint="go"
        onSubmitEditing={change}
      />
    </Screen>
  );
}
