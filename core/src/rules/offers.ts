import type { Auction } from '../contract/auctions';
import { MAX_DAYS_AHEAD } from '../contract/offers';
import type { Refusal } from '../contract/refusal';
import { offerRefusals } from '../contract/refusals/offers';
import { DAY_MS, MINUTE_MS } from '../limits';
import { bahtToSatang, satangToBaht, tonnesToKg, totalSatang } from './money';

/** A start this recent was still ahead when it was chosen, and means now. */
const START_GRACE_MS = MINUTE_MS;

type Progress = Pick<Auction, 'status' | 'startsAt' | 'endsAt' | 'bidCount'>;

export function startRefusal(
  startsAtMs: number,
  nowMs: number,
): Refusal | undefined {
  if (startsAtMs < nowMs - START_GRACE_MS) return offerRefusals.start_in_past();
  if (startsAtMs > nowMs + MAX_DAYS_AHEAD * DAY_MS)
    return offerRefusals.start_too_far(MAX_DAYS_AHEAD);
  return undefined;
}

// The clock decides, as the status changes only when a job next runs.
const isOver = ({ status, endsAt }: Progress, nowMs: number): boolean =>
  status === 'closed' || status === 'cancelled' || nowMs >= Date.parse(endsAt);

/** Terms lock when an auction opens. */
export function editRefusal(
  auction: Progress,
  nowMs: number,
): Refusal | undefined {
  if (isOver(auction, nowMs)) return offerRefusals.offer_over();
  if (auction.status === 'live' || nowMs >= Date.parse(auction.startsAt))
    return offerRefusals.terms_locked();
  return undefined;
}

/** A cooperative can cancel until the first bid. */
export function cancelRefusal(
  auction: Progress,
  nowMs: number,
): Refusal | undefined {
  if (isOver(auction, nowMs)) return offerRefusals.offer_over();
  return auction.bidCount > 0 ? offerRefusals.offer_has_bids() : undefined;
}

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
