import type { Page } from '@kwian/core/contract/common/paging';
import type {
  AdminOrderFilter,
  AdminOrdersQuery,
} from '@kwian/core/contract/orders/adminOrders';
import type { Order } from '@kwian/core/contract/orders/orders';
import { CONFIRMATION_PERIOD_MS } from '@kwian/core/rules/orders/deliveryResult';
import type { QueryContext } from '../../platform/context';
import { searchOrders, type OrderCondition } from './search';

const FILTER_CONDITIONS: Record<AdminOrderFilter, string> = {
  late: "o.state = 'late'",
  unconfirmed: "o.state = 'delivered' AND o.delivered_at <= @deliveredBy",
};

const getScope = (
  { clock }: QueryContext,
  filter?: AdminOrderFilter,
): OrderCondition => ({
  sql: filter ? FILTER_CONDITIONS[filter] : 'TRUE',
  values: { deliveredBy: clock.now() - CONFIRMATION_PERIOD_MS },
});

export const listAllOrders = (
  context: QueryContext,
  query: AdminOrdersQuery,
): Promise<Page<Order>> =>
  searchOrders(context, getScope(context, query.filter), query);

export function countOrders(
  context: QueryContext,
  filter: AdminOrderFilter,
): number {
  const { sql, values } = getScope(context, filter);
  const row = context.store.get<{ count: number }>(
    `SELECT count(*) AS count FROM orders o WHERE ${sql}`,
    values,
  );
  return row?.count ?? 0;
}
