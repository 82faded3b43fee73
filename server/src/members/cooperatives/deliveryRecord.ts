import type { QueryContext, WriteContext } from '../../platform/context';

interface DeliveryRecord {
  onTime: number;
  total: number;
}

/** Counts the orders that were delivered or fell due. */
export const deliveryRecord = (
  context: QueryContext,
  cooperativeId: string,
): DeliveryRecord =>
  context.store.get<DeliveryRecord>(
    'SELECT on_time AS onTime, total FROM delivery_records WHERE cooperative_id = ?',
    cooperativeId,
  ) ?? { onTime: 0, total: 0 };

export function countDelivery(
  context: WriteContext,
  cooperativeId: string,
  onTime: boolean,
): void {
  context.store.run(
    `INSERT INTO delivery_records (cooperative_id, on_time, total) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET on_time = on_time + excluded.on_time, total = total + 1`,
    cooperativeId,
    Number(onTime),
  );
}
