import type { Page } from '@kwian/core/contract/common/paging';
import type { Order, OrdersQuery } from '@kwian/core/contract/orders/orders';
import {
  isFinished,
  ORDER_STATES,
  WAITS_FOR,
  type OrderState,
} from '@kwian/core/rules/orders/orderStates';
import type { QueryContext } from '../../platform/context';
import { pageByState } from '../../platform/database/pageByState';
import {
  getOwnership,
  SELECT_ORDERS,
  type OrderRow,
  type Party,
} from '../orderRows';
import { toOrder } from './detail';
import { searchOrders } from './search';

/** A group is a state, except that the disputes that await the reader's answer have their own. */
type Group = OrderState | 'to_answer';

const ORDER_GROUP = `iif(o.state = 'disputed' AND EXISTS (
    SELECT 1 FROM disputes WHERE order_id = o.id AND outcome = 'open' AND answered_at IS NULL AND raised_by <> @side
  ), 'to_answer', o.state)`;

const getState = (group: Group): OrderState =>
  group === 'to_answer' ? 'disputed' : group;

/** The groups that `query` selects, most urgent first. */
function getGroups({ role }: Party, { filter, state }: OrdersQuery): Group[] {
  const tasks: Group[] = ['to_answer', ...WAITS_FOR[role]];
  const groups =
    filter === 'to_do' ? tasks : [...new Set([...tasks, ...ORDER_STATES])];
  return groups.filter(group => !state || getState(group) === state);
}

export function listOrders(
  context: QueryContext,
  party: Party,
  query: OrdersQuery,
): Page<Order> | Promise<Page<Order>> {
  const { column, owner } = getOwnership(party);
  const groups = getGroups(party, query);
  // The unary plus makes SQLite take the auction's index, which is the narrower one.
  const isOwn = query.auctionId
    ? `o.auction_id = @auctionId AND +o.${column} = @owner`
    : `o.${column} = @owner`;
  const values = { owner, side: party.role, auctionId: query.auctionId };

  if (query.search) {
    const scope = {
      sql: `${isOwn} AND o.state IN (SELECT value FROM json_each(@states))
        AND ${ORDER_GROUP} IN (SELECT value FROM json_each(@groups))`,
      values: {
        ...values,
        states: JSON.stringify(groups.map(getState)),
        groups: JSON.stringify(groups),
      },
    };
    return searchOrders(context, scope, query);
  }
  return pageByState(
    context.store,
    {
      sql: `${SELECT_ORDERS} WHERE ${isOwn}
        AND o.state = iif(@state = 'to_answer', 'disputed', @state) AND ${ORDER_GROUP} = @state`,
      values,
      open: groups.filter(group => !isFinished(getState(group))),
      finished: groups.filter(group => isFinished(getState(group))),
    },
    query,
    (row: OrderRow) => toOrder(context, row),
  );
}
