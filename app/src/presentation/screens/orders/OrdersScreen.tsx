import { orderRoutes, type Order } from '@kwian/core/contract/orders/orders';
import { ORDER_STATE_NAMES } from '@kwian/core/format/orderStates';
import {
  isFinished,
  ORDER_STATES,
  type OrderState,
} from '@kwian/core/rules/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import {
  ALL_ORDERS,
  OrderList,
  type OrderCriteria,
} from '../../components/order/OrderList';
import { useApiList } from '../../hooks/api/useApiList';
import { useDebounced } from '../../hooks/app/useDebounced';
import { useSide } from '../../hooks/orders/useSide';
import { useLanguage } from '../../i18n/i18n';
import { OrderTotals } from './components/OrderTotals';

type Filter = 'to_do' | OrderState;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const side = useSide();
  const [criteria, setCriteria] = useState<OrderCriteria<Filter>>(ALL_ORDERS);
  const { filter } = criteria;
  const search = useDebounced(criteria.search.trim()) || undefined;
  const list = useApiList(orderRoutes.list, {
    query:
      filter === 'all' || filter === 'to_do'
        ? { filter, search }
        : { state: filter, search },
  });

  function getBand(order: Order): string {
    if (order.waitsFor.includes(side)) return t('orders.needsAction');
    return t(isFinished(order.state) ? 'orders.finished' : 'orders.inProgress');
  }

  return (
    <Screen
      title={t('orders.title')}
      scroll={false}
      actions={
        <Button
          variant="link"
          icon={FileSpreadsheet}
          label={t('orders.export.action')}
          aria-label={t('orders.export.title')}
          onPress={() => navigation.navigate('ExportOrders')}
        />
      }
    >
      <OrderList<Filter>
        list={list}
        filters={[
          { value: 'to_do', label: t('orders.needsAction') },
          ...ORDER_STATES.map(value => ({
            value,
            label: ORDER_STATE_NAMES[value][language],
          })),
        ]}
        criteria={criteria}
        onChange={setCriteria}
        summary={<OrderTotals />}
        // Matches come newest first, not in groups.
        bandOf={search ? undefined : getBand}
      />
    </Screen>
  );
}
