import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { DetailBlock } from '../../components/display/DetailBlock';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Outcome } from '../../components/states/Outcome';
import { useServices } from '../../hooks/app/useServices';
import { editionFor } from '../../hooks/session/useEdition';
import { useUser } from '../../hooks/session/useUser';

export function WrongAppScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { role, email } = useUser();
  const rightApp = editionFor(role);
  return (
    <Screen>
      <Outcome
        icon={Smartphone}
        title={t('auth.wrongApp.title', { app: t(`auth.appName.${rightApp}`) })}
        message={t(`auth.wrongApp.${rightApp}`)}
      >
        <Card variant="filled">
          <DetailBlock label={t('auth.email')} value={email} />
        </Card>
        <Button
          variant="secondary"
          label={t('auth.wrongApp.leave')}
          onPress={() => void session.signOut()}
        />
      </Outcome>
    </Screen>
  );
}
