import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { useServerTime } from '../../hooks/connection/useServerNow';

/** "opening" and "closing" last from the due time until the server's word arrives. */
type Phase =
  'upcoming' | 'opening' | 'live' | 'held' | 'closing' | 'closed' | 'cancelled';

export const TIMING_FIELDS = [
  'status',
  'startsAt',
  'endsAt',
  'heldAt',
] as const;
export type Timing = Pick<Auction, (typeof TIMING_FIELDS)[number]>;

function getPhase(
  { status, startsAt, endsAt, heldAt }: Timing,
  nowMs: number,
): Phase {
  if (status === 'closed' || status === 'cancelled') return status;
  if (heldAt) return 'held';
  if (nowMs >= Date.parse(endsAt)) return 'closing';
  if (status === 'live') return status;
  return nowMs >= Date.parse(startsAt) ? 'opening' : 'upcoming';
}

export const usePhase = (auction: Timing): Phase =>
  useServerTime(nowMs => getPhase(auction, nowMs));
