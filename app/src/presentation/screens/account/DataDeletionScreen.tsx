import {
  accountRoutes,
  DELETION_DUE_DAYS,
} from '@kwian/core/contract/admin/account';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletionProgress } from '../../components/account/DeletionProgress';
import { ListRow } from '../../components/controls/ListRow';
import { QueryView } from '../../components/data/QueryView';
import { AppText } from '../../components/display/AppText';
import { ConfirmButton } from '../../components/form/ConfirmButton';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Bone } from '../../components/states/Skeleton';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useApiQuery } from '../../hooks/api/useApiQuery';

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useApiQuery(accountRoutes.openDeletion, {});
  const send = useApiMutation(accountRoutes.requestDeletion);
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
    </Screen>
  );
}
