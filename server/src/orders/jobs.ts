import { toIso } from '@kwian/core/format/time';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Job } from '../jobs/job';
import type { Market } from '../market';
import { notifyCooperative } from '../notifications/notify';
import { aboutOrder } from './announce';
import { markLateIfDue } from './moves';
import { SELECT_ORDERS, type OrderRow } from './orderRows';

// A backlog after downtime is worked off in parts, with bids served between them.
const ORDERS_PER_TURN = 200;

function markSomeLate(market: Market): number {
  const now = market.clock.now();
  const due = market.store.all<OrderRow>(
    `${SELECT_ORDERS} WHERE o.state = 'awaiting_delivery' AND o.deliver_by <= ? LIMIT ?`,
    now,
    ORDERS_PER_TURN,
  );
  if (due.length > 0) {
    market.store.transaction(() =>
      due.forEach(order => markLateIfDue(market, order, now)),
    );
  }
  return due.length;
}

async function markLateOrders(market: Market): Promise<void> {
  while (markSomeLate(market) === ORDERS_PER_TURN) await nextTurn();
}

function remindOfDeliveries(market: Market): void {
  const { store, clock } = market;
  store.transaction(() => {
    const undelivered = store
      .all<{ auction_id: string }>(
        'DELETE FROM delivery_reminders WHERE remind_at <= ? RETURNING auction_id',
        clock.now(),
      )
      .flatMap(reminder =>
        store.all<OrderRow>(
          `${SELECT_ORDERS} WHERE o.auction_id = ? AND o.state = 'awaiting_delivery'`,
          reminder.auction_id,
        ),
      );
    for (const order of undelivered) {
      const { refId, facts } = aboutOrder(market, order);
      notifyCooperative(market, order.cooperative_id, {
        type: 'delivery_due',
        refId,
        facts: { ...facts, deliverBy: toIso(order.deliver_by) },
      });
    }
  });
}

export const orderJobs: Job[] = [
  { name: 'mark late orders', everyMs: SECOND_MS, run: markLateOrders },
  { name: 'remind of deliveries', everyMs: MINUTE_MS, run: remindOfDeliveries },
];
