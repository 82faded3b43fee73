import { orderRoutes, type Order } from '@kwian/core/contract/orders/orders';
import { ORDER_STATE_NAMES } from '@kwian/core/format/orderStates';
import {
  isFinished,
  ORDER_STATES,
  type OrderState,
} from '@kwian/core/rules/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { PagedList } from '../../components/data/PagedList';
import { Screen } from '../../components/layout/Screen';
import { OrderCard } from '../../components/order/OrderCard';
import { EmptyState } from '../../components/states/EmptyState';
import { useApiList } from '../../hooks/api/useApiList';
import { useSide } from '../../hooks/orders/useSide';
import { useLanguage } from '../../i18n/i18n';

type Filter = 'all' | 'to_do' | OrderState;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const side = useSide();
  const [filter, setFilter] = useState<Filter>('all');
  const list = useApiList(orderRoutes.list, {
    query:
      filter === 'all' || filter === 'to_do' ? { filter } : { state: filter },
  });

  const filters: { value: Filter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    { value: 'to_do', label: t('orders.needsAction') },
    ...ORDER_STATES.map(value => ({
      value,
      label: ORDER_STATE_NAMES[value][language],
    })),
  ];

  function bandOf(order: Order): string {
    if (order.waitsFor.includes(side)) return t('orders.needsAction');
    return t(isFinished(order.state) ? 'orders.finished' : 'orders.inProgress');
  }

  return (
    <Screen
      title={t('orders.title')}
      scroll={false}
      actions={
        <IconButton
          icon={FileSpreadsheet}
          label={t('orders.export.title')}
          onPress={() => navigation.navigate('ExportOrders')}
        />
      }
    >
      <ChipRow>
        {filters.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        list={list}
        keyOf={order => order.id}
        bandOf={bandOf}
        renderItem={order => <OrderCard order={order} />}
        empty={
          filter === 'all' ? (
            <EmptyState
              icon={Package}
              title={t('orders.empty.title')}
              message={t(`orders.empty.${side}`)}
            />
          ) : (
            <EmptyState
              icon={ListFilter}
              message={t('orders.empty.filtered')}
              action={{
                label: t('orders.empty.showAll'),
                onPress: () => setFilter('all'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
