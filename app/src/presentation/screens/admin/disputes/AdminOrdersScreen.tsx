import {
  ADMIN_ORDER_FILTERS,
  adminOrderRoutes,
  type AdminOrderFilter,
} from '@kwian/core/contract/orders/adminOrders';
import { formatNumber } from '@kwian/core/format/numbers';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import {
  ALL_ORDERS,
  OrderList,
  type OrderCriteria,
} from '../../../components/order/OrderList';
import { useApiList } from '../../../hooks/api/useApiList';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useDebounced } from '../../../hooks/app/useDebounced';

export function AdminOrdersScreen({
  route,
}: StaticScreenProps<{ filter?: AdminOrderFilter } | undefined>): ReactElement {
  const { t } = useTranslation();
  const [criteria, setCriteria] = useState<OrderCriteria<AdminOrderFilter>>({
    ...ALL_ORDERS,
    ...route.params,
  });
  const counts = useApiQuery(adminOrderRoutes.count, {}).data;
  const list = useApiList(adminOrderRoutes.listAll, {
    query: {
      filter: criteria.filter === 'all' ? undefined : criteria.filter,
      search: useDebounced(criteria.search.trim()),
    },
  });
  return (
    <Screen title={t('orders.title')} scroll={false}>
      <OrderList
        list={list}
        filters={ADMIN_ORDER_FILTERS.map(value => ({
          value,
          label:
            t(`orders.admin.${value}`) +
            (counts ? ` (${formatNumber(counts[value])})` : ''),
        }))}
        criteria={criteria}
        onChange={setCriteria}
      />
    </Screen>
  );
}
