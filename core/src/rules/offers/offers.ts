import type { Auction, AuctionStatus } from '../../contract/auctions/auctions';
import type { Lot } from '../../contract/auctions/lot';
import type { Refusal } from '../../contract/common/refusal';
import { MAX_DAYS_AHEAD, type OfferRecord } from '../../contract/offers/offers';
import { auctionRefusals } from '../../contract/refusals/auctions';
import { offerRefusals } from '../../contract/refusals/offers';
import { DAY_MS, MINUTE_MS } from '../../limits';
import { EXTENSION_MS, isFinished } from '../auctions/auctionTime';
import {
  bahtToSatang,
  satangToBaht,
  tonnesToKg,
  totalSatang,
} from '../common/money';

/** A start this recent was still ahead when it was chosen, and means now. */
const START_GRACE_MS = MINUTE_MS;

export function startRefusal(
  startsAtMs: number,
  nowMs: number,
): Refusal | undefined {
  if (startsAtMs < nowMs - START_GRACE_MS) return offerRefusals.start_in_past();
  if (startsAtMs > nowMs + MAX_DAYS_AHEAD * DAY_MS)
    return offerRefusals.start_too_far(MAX_DAYS_AHEAD);
  return undefined;
}

/** Terms lock when an auction opens. */
export function editRefusal(status: AuctionStatus): Refusal | undefined {
  if (isFinished(status)) return offerRefusals.offer_over();
  return status === 'live' ? auctionRefusals.auction_locked() : undefined;
}

/** A cooperative can cancel until the first bid. */
export function cancelRefusal(
  status: AuctionStatus,
  bidCount: number,
): Refusal | undefined {
  if (isFinished(status)) return offerRefusals.offer_over();
  return bidCount > 0 ? offerRefusals.offer_has_bids() : undefined;
}

/** Unsold tonnes and lots of a retired symbol have a maximum volume. */
export type VolumeLimit = Pick<OfferRecord, 'maxVolumeT' | 'isSymbolRetired'>;

export function getVolumeRefusal(
  volumeT: number,
  { maxVolumeT, isSymbolRetired }: VolumeLimit,
): Refusal | undefined {
  if (maxVolumeT === null || volumeT <= maxVolumeT) return undefined;
  return isSymbolRetired
    ? offerRefusals.retired_lot_cannot_grow(maxVolumeT)
    : offerRefusals.more_than_unsold(maxVolumeT);
}

export const hasEvidence = ({ photoUrls, measurements }: Lot): boolean =>
  photoUrls.length + measurements.length > 0;

export const durationMinOf = (
  auction: Pick<Auction, 'startsAt' | 'endsAt' | 'extensions'>,
): number =>
  (Date.parse(auction.endsAt) -
    auction.extensions * EXTENSION_MS -
    Date.parse(auction.startsAt)) /
  MINUTE_MS;

/** What the winning bids pay beyond the same tonnes at the minimum price. */
export const gainOverMinimumTHB = ({
  proceedsTHB,
  coveredT,
  minPriceTHB,
}: Pick<Auction, 'proceedsTHB' | 'coveredT' | 'minPriceTHB'>): number =>
  satangToBaht(
    // Each bid's total is rounded on its own, which can leave the sum a satang short.
    Math.max(
      0,
      bahtToSatang(proceedsTHB) -
        totalSatang(tonnesToKg(coveredT), minPriceTHB),
    ),
  );
