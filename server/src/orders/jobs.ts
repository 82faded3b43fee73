import { setImmediate as nextTurn } from 'node:timers/promises';
import { toIso } from '@kwian/core/format/time';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import type { CommandContext } from '../platform/context';
import type { Job } from '../platform/jobs/job';
import { notifyCooperative } from '../services/notifications/notify';
import { aboutOrder } from './announce';
import { markLateIfDue } from './moves';
import { SELECT_ORDERS, type OrderRow } from './orderRows';

// A backlog after downtime is worked off in parts, with bids served between them.
const ORDERS_PER_TURN = 200;

function markSomeLate(context: CommandContext): number {
  const now = context.clock.now();
  const due = context.store.all<OrderRow>(
    `${SELECT_ORDERS} WHERE o.state = 'awaiting_delivery' AND o.deliver_by <= ? LIMIT ?`,
    now,
    ORDERS_PER_TURN,
  );
  if (due.length > 0) {
    context.store.transaction(() =>
      due.forEach(order => markLateIfDue(context, order, now)),
    );
  }
  return due.length;
}

async function markLateOrders(context: CommandContext): Promise<void> {
  while (markSomeLate(context) === ORDERS_PER_TURN) await nextTurn();
}

function remindOfDeliveries(context: CommandContext): void {
  const { store, clock } = context;
  store.transaction(() => {
    const undelivered = store
      .runReturning<{ auction_id: string }>(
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
      const { refId, facts } = aboutOrder(context, order);
      notifyCooperative(context, order.cooperative_id, {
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
