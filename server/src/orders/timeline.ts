import type { LoadEntry } from '@kwian/core/contract/orders/loads';
import type {
  OrderEvent,
  TimelineEntry,
} from '@kwian/core/contract/orders/orders';
import { toIso } from '@kwian/core/format/time';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
import type { Actor } from '../platform/actor';
import type { QueryContext, WriteContext } from '../platform/context';
import type { OrderRow } from './orderRows';

/** Who changes which order, and when. A null `actor` is the market's clock. */
export interface EventSource {
  row: OrderRow;
  actor: Actor | null;
  nowMs: number;
}

interface EventRow {
  state: OrderState;
  event: OrderEvent | null;
  created_at: number;
  actor_role: TimelineEntry['by'];
  load_entry: string | null;
}

export function recordEvent(
  { store }: WriteContext,
  { row, actor, nowMs }: EventSource,
  event: OrderEvent | null,
  load?: LoadEntry,
): void {
  store.run(
    `INSERT INTO order_events (order_number, state, event, created_at, actor_role, actor_id, load_entry)
     SELECT number, state, ?, ?, ?, ?, ? FROM orders WHERE number = ?`,
    event,
    nowMs,
    actor?.role ?? 'market',
    actor?.userId,
    load && JSON.stringify(load),
    row.number,
  );
}

/** The caller has checked that the move is allowed. */
export function moveOrder(
  context: WriteContext,
  source: EventSource,
  state: OrderState,
): void {
  context.store.run(
    'UPDATE orders SET state = ? WHERE number = ?',
    state,
    source.row.number,
  );
  recordEvent(context, source, null);
}

export const getTimeline = (
  { store }: QueryContext,
  order: OrderRow,
): TimelineEntry[] => [
  { state: 'awaiting_delivery', at: toIso(order.created_at), by: 'market' },
  ...store
    .all<EventRow>(
      'SELECT * FROM order_events WHERE order_number = ? ORDER BY seq',
      order.number,
    )
    .map((row): TimelineEntry => ({
      state: row.state,
      at: toIso(row.created_at),
      by: row.actor_role,
      ...(row.event && { event: row.event }),
      ...(row.load_entry && { load: JSON.parse(row.load_entry) as LoadEntry }),
    })),
];
