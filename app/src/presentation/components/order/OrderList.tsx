import {
  MAX_ORDER_SEARCH_LENGTH,
  type Order,
} from '@kwian/core/contract/orders/orders';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiList } from '../../hooks/api/useApiList';
import { useUser } from '../../hooks/session/useUser';
import { makeStyles } from '../../theme/theme';
import { Chip, ChipRow } from '../controls/Chip';
import { PagedList } from '../data/PagedList';
import { SearchField } from '../inputs/SearchField';
import { EmptyState } from '../states/EmptyState';
import { OrderCard } from './OrderCard';

export interface OrderCriteria<Filter> {
  filter: Filter | 'all';
  search: string;
}

export const ALL_ORDERS = { filter: 'all', search: '' } as const;

interface OrderListProps<Filter> {
  list: ApiList<Order, unknown>;
  filters: { value: Filter; label: string }[];
  criteria: OrderCriteria<Filter>;
  onChange: (criteria: OrderCriteria<Filter>) => void;
  /** Shows above the unfiltered list. */
  summary?: ReactNode;
  bandOf?: (order: Order) => string;
}

/** Order cards under a search field and a row of filters. */
export function OrderList<Filter extends string>({
  list,
  filters,
  criteria,
  onChange,
  summary,
  bandOf,
}: OrderListProps<Filter>): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const styles = useStyles();
  const isNarrowed = criteria.filter !== 'all' || criteria.search !== '';
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('orders.search')}
          placeholder={t('orders.searchHint')}
          maxLength={MAX_ORDER_SEARCH_LENGTH}
          value={criteria.search}
          onChangeText={search => onChange({ ...criteria, search })}
        />
      </View>
      <ChipRow>
        {[{ value: 'all', label: t('common.all') } as const, ...filters].map(
          ({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === criteria.filter}
              onPress={() => onChange({ ...criteria, filter: value })}
            />
          ),
        )}
      </ChipRow>
      <PagedList
        list={list}
        keyOf={order => order.id}
        header={!isNarrowed && list.items.length > 0 && summary}
        bandOf={bandOf}
        renderItem={order => <OrderCard order={order} />}
        empty={
          isNarrowed ? (
            <EmptyState
              icon={ListFilter}
              message={t('orders.empty.filtered')}
              action={{
                label: t('orders.empty.showAll'),
                onPress: () => onChange(ALL_ORDERS),
              }}
            />
          ) : (
            <EmptyState
              icon={Package}
              title={t('orders.empty.title')}
              message={t(`orders.empty.${role}`)}
            />
          )
        }
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { paddingHorizontal: space.gutter },
}));
