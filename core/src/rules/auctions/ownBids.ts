import type { AuctionStatus } from '../../contract/auctions/auctions';
import type { Bid, BidState, Position } from '../../contract/auctions/bids';
import { kgToTonnes, satangToBaht } from '../common/money';
import { valueSatang, type Fill } from './allocation';

export const bidId = (auctionId: string, seq: number): string =>
  `${auctionId}_${seq}`;

/** The `seq` in the id of one of this auction's bids. */
export function bidSeq(auctionId: string, id: string): number | undefined {
  const seq = Number.parseInt(id.slice(auctionId.length + 1), 10);
  return seq > 0 && bidId(auctionId, seq) === id ? seq : undefined;
}

export const isStanding = ({ state }: Pick<Bid, 'state'>): boolean =>
  state !== 'replaced' && state !== 'withdrawn';

/** The state of a bid that was neither replaced nor withdrawn. */
export function standingState(
  status: AuctionStatus,
  { bid, filledKg }: Fill,
): BidState {
  if (status === 'live') return filledKg > 0 ? 'active' : 'outbid';
  if (filledKg === 0) return 'lost';
  return filledKg < bid.qtyKg ? 'partial' : 'won';
}

/** Adds up standing bids, outbid ones included. Nobody can ask for more than the lot. */
export const toPosition = (
  standing: readonly Fill[],
  volumeKg: number,
): Position => ({
  askedT: kgToTonnes(
    Math.min(
      volumeKg,
      standing.reduce((kg, { bid }) => kg + bid.qtyKg, 0),
    ),
  ),
  winningT: kgToTonnes(standing.reduce((kg, fill) => kg + fill.filledKg, 0)),
  winningTHB: satangToBaht(valueSatang(standing)),
});
