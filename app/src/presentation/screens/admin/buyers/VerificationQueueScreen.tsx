import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/data/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { BuyerCard } from './components/BuyerCard';

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useApiList(buyerRoutes.list, { query: { status: 'pending' } });
  return (
    <Screen
      title={t('admin.queue.title')}
      subtitle={t('admin.queue.order')}
      scroll={false}
    >
      <PagedList
        list={list}
        keyOf={buyer => buyer.userId}
        renderItem={buyer => <BuyerCard buyer={buyer} />}
        empty={
          <EmptyState
            icon={UserCheck}
            tone="success"
            title={t('admin.queue.emptyTitle')}
            message={t('admin.queue.empty')}
          />
        }
      />
    </Screen>
  );
}
