import type { AuctionStatus } from '../../contract/auctions/auctions';
import type { Refusal } from '../../contract/common/refusal';
import { auctionRefusals } from '../../contract/refusals/auctions';
import { DAY_MS, MINUTE_MS } from '../../limits';

export const EXTENSION_MS = MINUTE_MS;
export const MAX_EXTENSIONS = 10;
/** The least time that an auction has left after an outage or a hold. */
export const RECOVERY_MS = 5 * MINUTE_MS;
export const MIN_LEFT_AFTER_VOID_MS = 2 * MINUTE_MS;
export const LONG_OUTAGE_MS = 30 * MINUTE_MS;
export const MAX_HOLD_MS = DAY_MS;

/** Times are milliseconds since the epoch. */
export interface AuctionTiming {
  readonly status: AuctionStatus;
  readonly startsAt: number;
  readonly endsAt: number;
  readonly extensions: number;
  readonly heldAt: number | null;
}

export const isFinished = (status: AuctionStatus): boolean =>
  status === 'closed' || status === 'cancelled';

/**
 * The status that an auction is due to have. It never moves backwards, even if the
 * clock does, and one that was never opened during its window is cancelled.
 */
export function statusDue(
  { status, startsAt, endsAt, heldAt }: AuctionTiming,
  nowMs: number,
): AuctionStatus {
  if (isFinished(status)) return status;
  if (heldAt !== null)
    return nowMs >= heldAt + MAX_HOLD_MS ? 'cancelled' : 'live';
  if (nowMs >= endsAt) return status === 'live' ? 'closed' : 'cancelled';
  return nowMs >= startsAt ? 'live' : status;
}

/** Call it after the opening has been applied: a `scheduled` auction takes no bid. */
export function timingRefusal(
  timing: AuctionTiming,
  nowMs: number,
): Refusal | undefined {
  if (isFinished(statusDue(timing, nowMs)))
    return auctionRefusals.auction_closed();
  if (timing.status === 'scheduled')
    return auctionRefusals.auction_not_started(timing.startsAt);
  return timing.heldAt === null ? undefined : auctionRefusals.auction_on_hold();
}

export const getTimeLeftOnResume = (endsAt: number, heldAt: number): number =>
  Math.max(endsAt - heldAt, RECOVERY_MS);

/** The new end of an auction that accepts a bid at `nowMs`, if the bid extends it. */
export function extension(
  { endsAt, extensions }: AuctionTiming,
  nowMs: number,
): Pick<AuctionTiming, 'endsAt' | 'extensions'> | undefined {
  return endsAt - nowMs <= EXTENSION_MS && extensions < MAX_EXTENSIONS
    ? { endsAt: endsAt + EXTENSION_MS, extensions: extensions + 1 }
    : undefined;
}
