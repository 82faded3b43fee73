import {
  accountRoutes,
  DELETION_DUE_DAYS,
  ERASED_IDENTIFIER_YEARS,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletionProgress } from '../../components/account/DeletionProgress';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { QueryView } from '../../components/data/QueryView';
import { AppText } from '../../components/display/AppText';
import { Callout } from '../../components/display/Callout';
import { ConfirmButton } from '../../components/form/ConfirmButton';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Bone } from '../../components/states/Skeleton';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useOnline } from '../../hooks/connection/useOnline';
import { useProfile } from '../../hooks/session/useProfile';
import { errorMessage } from '../../i18n/errorMessage';

function OpenRequest({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const withdraw = useApiMutation(accountRoutes.withdrawDeletion);
  return (
    <Card>
      <AppText variant="title" role="heading">
        {t('account.deletion.open')}
      </AppText>
      <DeletionProgress request={request} />
      {withdraw.error && (
        <Callout tone="danger" message={errorMessage(withdraw.error)} />
      )}
      <Button
        small
        variant="secondary"
        label={t('account.deletion.withdraw')}
        disabled={!online}
        loading={withdraw.isPending}
        onPress={() => withdraw.mutate({})}
      />
    </Card>
  );
}

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useApiQuery(accountRoutes.openDeletion, {});
  const send = useApiMutation(accountRoutes.requestDeletion);
  const { data: profile } = useProfile();
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <ConfirmButton
          label={t('account.deletion.request')}
          question={t('account.deletion.question')}
          message={t('account.deletion.warning')}
          onConfirm={() => send.mutateAsync({})}
        />
      }
    >
      <QueryView query={open} skeleton={<Bone height={96} />}>
        {({ request }) => request && <OpenRequest request={request} />}
      </QueryView>
      <View>
        <ListRow
          flush
          icon={Eraser}
          tone="danger"
          title={t('account.deletion.removed.title')}
          subtitle={t('account.deletion.removed.message')}
        />
        <ListRow
          flush
          icon={Archive}
          title={t('account.deletion.kept.title')}
          subtitle={
            profile?.status === 'suspended'
              ? t('account.deletion.kept.whileSuspended', {
                  years: ERASED_IDENTIFIER_YEARS,
                })
              : t('account.deletion.kept.message')
          }
        />
        <ListRow
          flush
          icon={CalendarClock}
          title={t('account.deletion.when.title')}
          subtitle={t('account.deletion.when.message', {
            days: DELETION_DUE_DAYS,
          })}
        />
      </View>
    </Screen>
  );
}
