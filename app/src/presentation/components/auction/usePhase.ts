import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { useServerTime } from '../../hooks/connection/useServerNow';

/** "opening" and "closing" last from the due time until the server's word arrives. */
type Phase =
  'upcoming' | 'opening' | 'live' | 'closing' | 'closed' | 'cancelled';

type Timing = Pick<Auction, 'status' | 'startsAt' | 'endsAt'>;

function phaseAt({ status, startsAt, endsAt }: Timing, nowMs: number): Phase {
  if (status === 'closed' || status === 'cancelled') return status;
  if (nowMs >= Date.parse(endsAt)) return 'closing';
  if (status === 'live') return status;
  return nowMs >= Date.parse(startsAt) ? 'opening' : 'upcoming';
}

export const usePhase = (auction: Timing): Phase =>
  useServerTime(nowMs => phaseAt(auction, nowMs));
