import { authRoutes, loginSchema } from '@kwian/core/contract/members/auth';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  PasswordField,
} from '../../components/account/credentialFields';
import { Button } from '../../components/controls/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Stack } from '../../components/layout/Stack';
import { useServices } from '../../hooks/app/useServices';
import { AuthLayout } from './components/AuthLayout';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, session } = useServices();
  const form = useSchemaForm(loginSchema, { email: '', password: '' });
  const { control } = form;
  const signIn = form.submit(body =>
    session.open(api.call(authRoutes.login, { body })),
  );
  return (
    <AuthLayout title={t('auth.signIn')}>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <Stack gap="sm">
        <SubmitButton
          control={control}
          label={t('auth.signIn')}
          onPress={signIn}
        />
        <Button
          variant="link"
          label={t('auth.forgot')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
      </Stack>
    </AuthLayout>
  );
}
