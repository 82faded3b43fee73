import type { DeliveryResult } from '@kwian/core/rules/orders/deliveryResult';
import type { QueryContext, WriteContext } from '../../platform/context';

interface DeliveryRecord {
  onTime: number;
  total: number;
}

/** Counts the orders that have a result by `getDeliveryResult`. */
export const getDeliveryRecord = (
  context: QueryContext,
  cooperativeId: string,
): DeliveryRecord =>
  context.store.get<DeliveryRecord>(
    'SELECT on_time AS onTime, total FROM delivery_records WHERE cooperative_id = ?',
    cooperativeId,
  ) ?? { onTime: 0, total: 0 };

/** Replaces one order's part in the record. */
export function updateDeliveryRecord(
  context: WriteContext,
  cooperativeId: string,
  previous: DeliveryResult | null,
  current: DeliveryResult | null,
): void {
  if (current === previous) return;
  const { onTime, total } = getDeliveryRecord(context, cooperativeId);
  context.store.run(
    'INSERT OR REPLACE INTO delivery_records (cooperative_id, on_time, total) VALUES (?, ?, ?)',
    cooperativeId,
    onTime - Number(previous === 'on_time') + Number(current === 'on_time'),
    total - Number(previous !== null) + Number(current !== null),
  );
}
