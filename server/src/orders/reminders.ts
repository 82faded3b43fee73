import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { CONFIRMATION_PERIOD_MS } from '@kwian/core/rules/orders/deliveryResult';
import type { CommandContext, WriteContext } from '../platform/context';
import { notifySide } from './announce';
import { SELECT_ORDERS, type OrderRow } from './orderRows';

const DELIVERY_REMINDER_LEAD_MS = DAY_MS;

export interface DeliveryReminderRow {
  remind_at: number;
  auction_id: string;
}

/** Covers every order of the auction that has this deadline. */
export function scheduleDeliveryReminder(
  { store }: WriteContext,
  auctionId: string,
  deadlineMs: number,
): void {
  store.run(
    'INSERT OR IGNORE INTO delivery_reminders (remind_at, auction_id) VALUES (?, ?)',
    deadlineMs - DELIVERY_REMINDER_LEAD_MS,
    auctionId,
  );
}

export function sendDeliveryReminder(
  context: CommandContext,
  { remind_at, auction_id }: DeliveryReminderRow,
): void {
  context.store.run(
    'DELETE FROM delivery_reminders WHERE remind_at = ? AND auction_id = ?',
    remind_at,
    auction_id,
  );
  const rows = context.store.all<OrderRow>(
    `${SELECT_ORDERS} WHERE o.auction_id = ? AND o.state = 'awaiting_delivery' AND o.due_at = ?`,
    auction_id,
    remind_at + DELIVERY_REMINDER_LEAD_MS,
  );
  for (const row of rows) {
    notifySide(context, row, 'seller', 'delivery_due', {
      deliverBy: toIso(row.due_at),
    });
  }
}

/** The last reminder falls at the end of the confirmation period. */
export function sendReceiptReminder(
  context: CommandContext,
  row: OrderRow,
): void {
  context.store.run(
    `UPDATE orders SET receipt_reminder_at = iif(delivered_at + @periodMs > @nowMs, delivered_at + @periodMs, NULL)
     WHERE number = @number`,
    {
      periodMs: CONFIRMATION_PERIOD_MS,
      nowMs: context.clock.now(),
      number: row.number,
    },
  );
  notifySide(context, row, 'buyer', 'receipt_due', {});
}
