import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { MINUTE_MS } from '@kwian/core/limits';
import type { StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/data/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useServerNow } from '../../../hooks/connection/useServerNow';
import { useFormat } from '../../../i18n/useFormat';
import { AuditLogRow } from './components/AuditLogRow';

/** The whole audit log, or one buyer's history. */
export function AuditLogScreen({
  route: { params: buyer },
}: StaticScreenProps<
  { userId: string; companyName: string } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useServerNow(MINUTE_MS);
  const list = useApiList(deskRoutes.auditLog, {
    query: { buyerId: buyer?.userId },
  });
  return (
    <Screen
      title={t(buyer ? 'auditLog.history' : 'auditLog.title')}
      subtitle={buyer?.companyName}
      scroll={false}
    >
      <PagedList
        list={list}
        layout="rows"
        keyOf={entry => entry.id}
        bandOf={entry => format.day(entry.createdAt, nowMs)}
        renderItem={entry => <AuditLogRow entry={entry} namesBuyer={!buyer} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('auditLog.emptyTitle')}
            message={t('auditLog.empty')}
          />
        }
      />
    </Screen>
  );
}
