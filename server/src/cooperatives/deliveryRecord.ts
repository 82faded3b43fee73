import type { Market } from '../market';

interface DeliveryRecord {
  onTime: number;
  total: number;
}

/** Counts the orders that were delivered or fell due. */
export const deliveryRecord = (
  market: Market,
  cooperativeId: string,
): DeliveryRecord =>
  market.store.get<DeliveryRecord>(
    'SELECT on_time AS onTime, total FROM delivery_records WHERE cooperative_id = ?',
    cooperativeId,
  ) ?? { onTime: 0, total: 0 };

export function countDelivery(
  market: Market,
  cooperativeId: string,
  onTime: boolean,
): void {
  market.store.run(
    `INSERT INTO delivery_records (cooperative_id, on_time, total) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET on_time = on_time + excluded.on_time, total = total + 1`,
    cooperativeId,
    Number(onTime),
  );
}
