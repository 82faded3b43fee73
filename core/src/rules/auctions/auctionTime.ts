import type { AuctionStatus } from '../../contract/auctions/auctions';
import type { Refusal } from '../../contract/common/refusal';
import { auctionRefusals } from '../../contract/refusals/auctions';
import { MINUTE_MS } from '../../limits';

export const EXTENSION_MS = MINUTE_MS;
export const MAX_EXTENSIONS = 10;

/** Times are milliseconds since the epoch. */
export interface AuctionTiming {
  readonly status: AuctionStatus;
  readonly startsAt: number;
  readonly endsAt: number;
  readonly extensions: number;
}

export const isFinished = (status: AuctionStatus): boolean =>
  status === 'closed' || status === 'cancelled';

/**
 * The status that an auction is due to have. It never moves backwards, even if the
 * clock does, and one that was never opened during its window is cancelled.
 */
export function statusDue(
  { status, startsAt, endsAt }: AuctionTiming,
  nowMs: number,
): AuctionStatus {
  if (isFinished(status)) return status;
  if (nowMs >= endsAt) return status === 'live' ? 'closed' : 'cancelled';
  return nowMs >= startsAt ? 'live' : status;
}

export function timingRefusal(
  timing: AuctionTiming,
  nowMs: number,
): Refusal | undefined {
  const status = statusDue(timing, nowMs);
  if (status === 'live') return undefined;
  return status === 'scheduled'
    ? auctionRefusals.auction_not_started(timing.startsAt)
    : auctionRefusals.auction_closed();
}

/** The new end of an auction that accepts a bid at `nowMs`, if the bid extends it. */
export function extension(
  { endsAt, extensions }: AuctionTiming,
  nowMs: number,
): Pick<AuctionTiming, 'endsAt' | 'extensions'> | undefined {
  return endsAt - nowMs <= EXTENSION_MS && extensions < MAX_EXTENSIONS
    ? { endsAt: endsAt + EXTENSION_MS, extensions: extensions + 1 }
    : undefined;
}
