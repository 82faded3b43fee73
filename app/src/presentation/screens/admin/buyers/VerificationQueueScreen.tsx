import { buyerRoutes } from '@kwian/core/contract/buyers';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { PagedList } from '../../../components/data/PagedList';
import { useApiList } from '../../../hooks/useApiList';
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
