import { DELIVERY_DAYS } from '@kwian/core/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/display/Callout';
import { Stack } from '../../components/layout/Stack';
import { useObservable } from '../../hooks/app/useObservable';
import { useServices } from '../../hooks/app/useServices';
import { useEdition } from '../../hooks/session/useEdition';
import { AuthLayout } from './components/AuthLayout';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edition = useEdition();
  const session = useObservable(useServices().session.state);
  return (
    <AuthLayout
      opening
      title={t(`auth.welcome.${edition}.title`)}
      message={t(`auth.welcome.${edition}.message`, { days: DELIVERY_DAYS })}
    >
      {session.status === 'signedOut' && session.byServer && (
        <Callout
          tone="warning"
          message={t(
            session.keepsDrafts ? 'auth.sessionEnded' : 'auth.accountClosed',
          )}
        />
      )}
      <Stack gap="sm">
        <Button
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="secondary"
          label={t('auth.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="link"
          label={t('auth.welcome.enquiry')}
          onPress={() => navigation.navigate('Enquiry')}
        />
      </Stack>
    </AuthLayout>
  );
}
