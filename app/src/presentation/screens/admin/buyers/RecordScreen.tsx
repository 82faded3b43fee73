import { deskRoutes } from '@kwian/core/contract/desk';
import { MINUTE_MS } from '@kwian/core/limits';
import type { StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { PagedList } from '../../../components/data/PagedList';
import { useApiList } from '../../../hooks/useApiList';
import { useServerNow } from '../../../hooks/useServerNow';
import { useFormat } from '../../../i18n/useFormat';
import { RecordRow } from './components/RecordRow';

/** The whole admin record, or one buyer's history. */
export function RecordScreen({
  route: { params: buyer },
}: StaticScreenProps<
  { userId: string; companyName: string } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useServerNow(MINUTE_MS);
  const list = useApiList(deskRoutes.record, {
    query: { buyerId: buyer?.userId },
  });
  return (
    <Screen
      title={t(buyer ? 'admin.record.history' : 'admin.record.title')}
      subtitle={buyer?.companyName}
      scroll={false}
    >
      <PagedList
        list={list}
        layout="rows"
        keyOf={entry => entry.id}
        bandOf={entry => format.day(entry.createdAt, nowMs)}
        renderItem={entry => <RecordRow entry={entry} namesBuyer={!buyer} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('admin.record.emptyTitle')}
            message={t('admin.record.empty')}
          />
        }
      />
    </Screen>
  );
}
