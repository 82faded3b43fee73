import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import type { CommandContext } from '../platform/context';
import type { Job } from '../platform/jobs/job';
import { markLate, updateDerivedValues } from './changeOrder';
import { SELECT_ORDERS, type OrderRow } from './orderRows';
import { sendDeliveryReminder, sendReceiptReminder } from './reminders';

// A backlog after downtime is worked off in slices, with bids served between them.
const ROWS_PER_SLICE = 10;

/** `selectDue` takes the time, and must no longer select a row once it has been processed. */
async function processDueRows<Row>(
  context: CommandContext,
  selectDue: string,
  processRow: (context: CommandContext, row: Row) => void,
): Promise<void> {
  const { store, clock } = context;
  for (;;) {
    const rows = store.all<Row>(
      `${selectDue} LIMIT ?`,
      clock.now(),
      ROWS_PER_SLICE,
    );
    if (rows.length === 0) return;
    store.transaction(() => rows.forEach(row => processRow(context, row)));
    await nextTurn();
  }
}

const processDueOrders = (
  context: CommandContext,
  condition: string,
  processOrder: (context: CommandContext, row: OrderRow) => void,
): Promise<void> =>
  processDueRows(
    context,
    `${SELECT_ORDERS} WHERE ${condition}`,
    (_, row: OrderRow) => {
      processOrder(context, row);
      updateDerivedValues(context, row.id);
    },
  );

export const orderJobs: Job[] = [
  {
    name: 'mark late orders',
    everyMs: SECOND_MS,
    run: context =>
      processDueOrders(
        context,
        "o.state = 'awaiting_delivery' AND o.due_at <= ?",
        markLate,
      ),
  },
  {
    name: 'remind of deliveries',
    everyMs: MINUTE_MS,
    run: context =>
      processDueRows(
        context,
        'SELECT * FROM delivery_reminders WHERE remind_at <= ?',
        sendDeliveryReminder,
      ),
  },
  {
    // With the last reminder, the delivery also starts to count in the on-time record.
    name: 'remind of receipts',
    everyMs: MINUTE_MS,
    run: context =>
      processDueOrders(
        context,
        "o.state = 'delivered' AND o.receipt_reminder_at <= ?",
        sendReceiptReminder,
      ),
  },
];
