import {
  authRoutes,
  passwordChangeSchema,
} from '@kwian/core/contract/members/auth';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NewPasswordField,
  PasswordField,
} from '../../components/account/credentialFields';
import { Button } from '../../components/controls/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/layout/Screen';
import { Outcome } from '../../components/states/Outcome';
import { useSendCommand } from '../../hooks/api/useSendCommand';
import { useServices } from '../../hooks/app/useServices';
import { useOnline } from '../../hooks/connection/useOnline';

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
  const { session } = useServices();
  const sendCommand = useSendCommand();
  const online = useOnline();
  const [isChanged, setChanged] = useState(false);
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const { control } = form;
  const change = form.submit(async passwords => {
    // The old session outlives a lost answer, and `open` logs it out.
    const body = { ...passwords, keepSession: true };
    await session.open(sendCommand(authRoutes.changePassword, { body }));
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
