import type { Order } from '../../contract/orders/orders';

interface HandoverLocation {
  address: string | undefined;
  pin: { lat: number; lng: number } | null;
}

/** Where an order's goods change hands. */
export function getHandoverLocation({
  haulage,
  cooperative,
  buyer,
}: Order): HandoverLocation {
  const { address, lat, lng } =
    haulage.hauler === 'buyer'
      ? { ...cooperative, address: cooperative.address ?? cooperative.province }
      : (buyer ?? { address: null, lat: null, lng: null });
  return {
    address: address ?? undefined,
    pin: lat === null || lng === null ? null : { lat, lng },
  };
}
