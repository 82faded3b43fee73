import type { Page } from '@kwian/core/contract/common/paging';
import type { Role } from '@kwian/core/contract/common/route';
import type {
  Order,
  OrderDetail,
  OrdersQuery,
} from '@kwian/core/contract/orders/orders';
import { toIso } from '@kwian/core/format/time';
import {
  isFinished,
  ORDER_STATES,
  WAITS_FOR,
  type OrderState,
} from '@kwian/core/rules/orders/orderStates';
import type { QueryContext } from '../platform/context';
import { pageByState } from '../platform/database/pageByState';
import { symbolVersion } from '../symbols/versions';
import { toDispute, type DisputeRow } from './disputeRows';
import {
  findOrder,
  ownership,
  SELECT_ORDERS,
  toOrder,
  type OrderRow,
  type Party,
} from './orderRows';

/** A pseudo-state for paging: an answered dispute is no longer the seller's task. */
const DISPUTE_ANSWERED = 'dispute_answered';

const MATCHES_STATE = `o.state = iif(@state = '${DISPUTE_ANSWERED}', 'disputed', @state)
  AND (o.state <> 'disputed' OR (d.answered_at IS NULL) = (@state = 'disputed'))`;

export function listOrders(
  context: QueryContext,
  party: Party,
  query: OrdersQuery,
): Page<Order> {
  const { column, owner } = ownership(party);
  const onlyTasks = query.filter === 'to_do';
  const states = [
    ...new Set([...WAITS_FOR[party.role], ...(onlyTasks ? [] : ORDER_STATES)]),
  ].filter(state => state === (query.state ?? state));
  const openStates: string[] = states.filter(state => !isFinished(state));
  if (!onlyTasks && states.includes('disputed')) {
    openStates.push(DISPUTE_ANSWERED);
  }
  // The unary plus makes SQLite take the auction's index, which is the narrower one.
  const scope = query.auctionId
    ? `o.auction_id = @auctionId AND +o.${column} = @owner`
    : `o.${column} = @owner`;
  return pageByState(
    context.store,
    {
      sql: `${SELECT_ORDERS} WHERE ${scope} AND ${MATCHES_STATE}`,
      values: { owner, auctionId: query.auctionId },
      open: openStates,
      finished: states.filter(isFinished),
    },
    query,
    (row: OrderRow) => toOrder(context, row),
  );
}

function timelineOf(
  context: QueryContext,
  order: OrderRow,
): OrderDetail['timeline'] {
  const moves = context.store.all<{
    state: OrderState;
    moved_at: number;
    role: Role | null;
  }>(
    `SELECT m.state, m.moved_at, u.role
     FROM order_moves m LEFT JOIN users u ON u.id = m.actor_id WHERE m.order_number = ?`,
    order.number,
  );
  moves.push({
    state: 'awaiting_delivery',
    moved_at: order.created_at,
    role: null,
  });
  return moves
    .sort(
      (a, b) => ORDER_STATES.indexOf(a.state) - ORDER_STATES.indexOf(b.state),
    )
    .map(move => ({
      state: move.state,
      at: toIso(move.moved_at),
      by: move.role ?? 'market',
    }));
}

export function orderDetail(
  context: QueryContext,
  orderId: string,
): OrderDetail {
  const row = findOrder(context, orderId);
  const dispute = context.store.get<DisputeRow>(
    'SELECT * FROM disputes WHERE order_id = ?',
    orderId,
  );
  return {
    ...toOrder(context, row),
    definition: symbolVersion(context, row.symbol_id, row.symbol_version),
    timeline: timelineOf(context, row),
    dispute: dispute ? toDispute(dispute) : null,
  };
}
