import {
  authRoutes,
  signupSchema,
  staffSignupSchema,
  type Signup,
} from '@kwian/core/contract/members/auth';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  EmailField,
  NewPasswordField,
} from '../../components/account/credentialFields';
import { Button } from '../../components/controls/Button';
import { FormTextField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Stack } from '../../components/layout/Stack';
import { useSendCommand } from '../../hooks/api/useSendCommand';
import { useServices } from '../../hooks/app/useServices';
import { useEdition } from '../../hooks/session/useEdition';
import { AuthLayout } from './components/AuthLayout';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const sendCommand = useSendCommand();
  const isStaff = useEdition() === 'coop';
  const form = useSchemaForm<z.input<typeof signupSchema>, Signup>(
    isStaff ? staffSignupSchema : signupSchema,
    {
      invitationCode: '',
      email: '',
      password: '',
    },
  );
  const { control } = form;
  const signUp = form.submit(body =>
    session.open(sendCommand(authRoutes.signup, { body })),
  );
  return (
    <AuthLayout
      title={t('auth.signUp')}
      message={isStaff ? undefined : t('auth.nextStep')}
    >
      {isStaff && (
        <FormTextField
          control={control}
          name="invitationCode"
          label={t('auth.invitationCode')}
          hint={t('auth.invitationHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={signUp}
      />
      <Stack gap="sm">
        <SubmitButton
          control={control}
          label={t('auth.signUp')}
          onPress={signUp}
        />
        <Button
          variant="link"
          label={t('profile.legal.privacy')}
          onPress={() => navigation.navigate('Terms', { document: 'privacy' })}
        />
      </Stack>
    </AuthLayout>
  );
}
