import type { Refusal } from '../../contract/common/refusal';
import type { Order, OrderDetail } from '../../contract/orders/orders';
import { orderRefusals } from '../../contract/refusals/orders';

interface Place {
  address: string | undefined;
  pin: { lat: number; lng: number } | null;
}

/** Where an order's goods change hands, by the delivery terms that were bid on. */
export function handoverPlace({
  definition,
  cooperative,
  buyer,
}: OrderDetail): Place {
  const { address, lat, lng } =
    definition.deliveryTerms === 'collected'
      ? { ...cooperative, address: cooperative.address ?? cooperative.province }
      : (buyer ?? { address: null, lat: null, lng: null });
  return {
    address: address ?? undefined,
    pin: lat === null || lng === null ? null : { lat, lng },
  };
}

/** Weighbridge tickets are in kilograms, and a recorded weight cannot be corrected. */
export const weightRefusal = (
  { qtyT, symbol }: Pick<Order, 'qtyT' | 'symbol'>,
  weighedT = qtyT,
): Refusal | undefined =>
  weighedT > 2 * qtyT
    ? orderRefusals.weight_unlikely(symbol.weightBasis === 'dry')
    : undefined;
