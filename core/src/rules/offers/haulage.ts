import { getDistance } from 'geolib';
import type { SaleTerms } from '../../contract/auctions/saleTerms';
import type { Definition } from '../../contract/symbols/definition';

const METRES_PER_KM = 1000;

interface Pin {
  lat: number;
  lng: number;
}

export interface HaulageTerms
  extends
    Pick<Definition, 'deliveryTerms'>,
    Pick<SaleTerms, 'deliveryRadiusKm'> {}

export interface Haulage {
  hauler: 'cooperative' | 'buyer';
  reason:
    | 'collected_only'
    | 'no_radius'
    | 'within_radius'
    | 'beyond_radius'
    | 'no_pin';
  /** In a straight line, to the nearest kilometre. Null for a buyer without a pin. */
  distanceKm: number | null;
}

export const isCollectedOnly = ({
  deliveryTerms,
  deliveryRadiusKm,
}: HaulageTerms): boolean =>
  deliveryTerms === 'collected' || deliveryRadiusKm === 0;

/** Who moves the goods. The rounded distance decides, so the figure shown never contradicts the result. */
export function getHaulage(
  terms: HaulageTerms,
  cooperative: Pin,
  buyer: { lat: number | null; lng: number | null } | null | undefined,
): Haulage {
  const { lat = null, lng = null } = buyer ?? {};
  const distanceKm =
    lat === null || lng === null
      ? null
      : Math.round(
          getDistance(
            { lat: cooperative.lat, lng: cooperative.lng },
            { lat, lng },
          ) / METRES_PER_KM,
        );
  if (isCollectedOnly(terms))
    return { hauler: 'buyer', reason: 'collected_only', distanceKm };
  if (terms.deliveryRadiusKm === null)
    return { hauler: 'cooperative', reason: 'no_radius', distanceKm };
  if (distanceKm === null)
    return { hauler: 'buyer', reason: 'no_pin', distanceKm };
  return distanceKm <= terms.deliveryRadiusKm
    ? { hauler: 'cooperative', reason: 'within_radius', distanceKm }
    : { hauler: 'buyer', reason: 'beyond_radius', distanceKm };
}
