import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { QueryView } from '../../components/data/QueryView';
import { Screen } from '../../components/layout/Screen';
import { Skeleton } from '../../components/states/Skeleton';
import { useServices } from '../../hooks/app/useServices';
import { useProfile } from '../../hooks/session/useProfile';

/** Shown until it is known whether a buyer has a profile; the navigator then moves on. */
export function LoadingProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const profile = useProfile();
  const isStuck = profile.errorUpdateCount > 0 || profile.isPaused;
  return (
    <Screen
      scroll={false}
      footer={
        isStuck && (
          <Button
            variant="link"
            label={t('account.signOut.action')}
            onPress={() => void session.signOut()}
          />
        )
      }
    >
      <QueryView query={profile} skeleton={<Skeleton layout="cards" />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
