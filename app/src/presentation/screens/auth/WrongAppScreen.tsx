import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailBlock } from '../../components/common/DetailBlock';
import { Outcome } from '../../components/common/Outcome';
import { Screen } from '../../components/common/Screen';
import { editionFor } from '../../hooks/useEdition';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';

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
