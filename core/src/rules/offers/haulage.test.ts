import { expect, it } from 'vitest';
import { getHaulage } from './haulage';

const COOPERATIVE = { lat: 15, lng: 103 };
/** One degree of latitude is 111 km. */
const BUYER = { lat: 14, lng: 103 };
const NO_PIN = { lat: null, lng: null };

it.each([
  ['delivered', null, BUYER, 'cooperative', 'no_radius', 111],
  ['delivered', null, NO_PIN, 'cooperative', 'no_radius', null],
  ['delivered', 111, BUYER, 'cooperative', 'within_radius', 111],
  ['delivered', 110, BUYER, 'buyer', 'beyond_radius', 111],
  ['delivered', 2000, NO_PIN, 'buyer', 'no_pin', null],
  ['delivered', 0, COOPERATIVE, 'buyer', 'collected_only', 0],
  ['collected', null, BUYER, 'buyer', 'collected_only', 111],
] as const)(
  '%s goods with a radius of %s km are hauled to %j by the %s',
  (deliveryTerms, deliveryRadiusKm, buyer, hauler, reason, distanceKm) => {
    expect(
      getHaulage({ deliveryTerms, deliveryRadiusKm }, COOPERATIVE, buyer),
    ).toEqual({ hauler, reason, distanceKm });
  },
);
