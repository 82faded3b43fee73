import { accountRoutes, DELETION_DUE_DAYS } from '@kwian/core/contract/account';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletionProgress } from '../../components/account/DeletionProgress';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Bone } from '../../components/common/Skeleton';
import { QueryView } from '../../components/data/QueryView';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOnline } from '../../hooks/useOnline';

function RequestSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const request = useApiMutation(accountRoutes.requestDeletion, {
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      destructive
      title={t('account.deletion.question')}
      message={t('account.deletion.warning')}
      confirmLabel={t('account.deletion.send')}
      busy={request.isPending}
      error={request.error}
      disabled={!online}
      onConfirm={() => request.mutate({})}
      onClose={onClose}
    />
  );
}

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const open = useApiQuery(accountRoutes.openDeletion, {});
  const [isAsking, setAsking] = useState(false);
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.request')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      }
    >
      <QueryView query={open} skeleton={<Bone height={96} />}>
        {({ request }) =>
          request && (
            <Card>
              <AppText variant="title" role="heading">
                {t('account.deletion.open')}
              </AppText>
              <DeletionProgress request={request} />
            </Card>
          )
        }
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
          subtitle={t('account.deletion.kept.message')}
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
      {isAsking && <RequestSheet onClose={() => setAsking(false)} />}
    </Screen>
  );
}
