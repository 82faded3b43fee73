import type { Shelter } from '../../contract/admin/auctions';
import type { IdentifierKind } from '../../contract/admin/buyers';
import { kgToTonnes } from '../common/money';
import type { Fill } from './allocation';
import type { BiddingTerms } from './bidding';
import type { StandingBid } from './engine/state';

/** Top bids are small while together they win no more than this much of the lot. */
const MAX_TOP_SHARE_PERCENT = 20;
/** The app stops most bids that would be refused, so a gap this wide needs no logged refusal. */
const WIDE_GAP_PERCENT = 5;

export interface RefusedBid {
  readonly buyerId: string;
  readonly priceTHB: number;
}

interface LotBidding extends Pick<BiddingTerms, 'outbidRule' | 'tickTHB'> {
  readonly volumeKg: number;
  /** The winning bids, best first. */
  readonly fills: readonly Fill<StandingBid>[];
  /** Bids that were refused as too low. */
  readonly refusedBids: readonly RefusedBid[];
}

const sumKg = (fills: readonly Fill[]): number =>
  fills.reduce((kg, fill) => kg + fill.filledKg, 0);

/** The price of the first winning tonne past the top share of the lot. */
function findPriceBelowTop({
  fills,
  volumeKg,
}: LotBidding): number | undefined {
  let cumulativeKg = 0;
  for (const { bid, filledKg } of fills) {
    cumulativeKg += filledKg;
    if (cumulativeKg * 100 > volumeKg * MAX_TOP_SHARE_PERCENT)
      return bid.priceTHB;
  }
  return undefined;
}

/** Where a bid must beat the highest price, a small high bid protects the cheap ones under it. */
export function findShelter(lot: LotBidding): Shelter | null {
  const { fills, tickTHB } = lot;
  const topBid = fills[0]?.bid;
  const shelteredPriceTHB = findPriceBelowTop(lot);
  if (lot.outbidRule !== 'highest' || !topBid || !shelteredPriceTHB)
    return null;

  const gapTHB = topBid.priceTHB - shelteredPriceTHB;
  if (gapTHB <= tickTHB) return null;

  const topFills = fills.filter(({ bid }) => bid.priceTHB > shelteredPriceTHB);
  const topBuyerIds = new Set(topFills.map(({ bid }) => bid.buyerId));
  const blockedPrices = lot.refusedBids
    .filter(({ buyerId }) => !topBuyerIds.has(buyerId))
    .map(({ priceTHB }) => priceTHB)
    .filter(
      priceTHB =>
        priceTHB >= shelteredPriceTHB + tickTHB &&
        priceTHB < topBid.priceTHB + tickTHB,
    );
  const isGapWide = gapTHB * 100 >= shelteredPriceTHB * WIDE_GAP_PERCENT;
  if (blockedPrices.length === 0 && !isGapWide) return null;

  return {
    topBuyerId: topBid.buyerId,
    topPriceTHB: topBid.priceTHB,
    topT: kgToTonnes(sumKg(topFills)),
    shelteredPriceTHB,
    shelteredT: kgToTonnes(sumKg(fills) - sumKg(topFills)),
    bestRefusedTHB:
      blockedPrices.length > 0 ? Math.max(...blockedPrices) : null,
  };
}

/** One tax ID, phone, document image or name, and the bidders whose accounts have it. */
export interface SharedIdentifier {
  readonly kind: IdentifierKind;
  readonly buyerIds: readonly string[];
}

export interface AccountMatch {
  readonly buyerIds: string[];
  readonly shares: IdentifierKind[];
}

/** Each set of bidders once, with all that they share. Those who share the most come first. */
export function groupMatchingAccounts(
  identifiers: readonly SharedIdentifier[],
): AccountMatch[] {
  const matches = new Map<string, AccountMatch>();
  for (const identifier of identifiers) {
    const buyerIds = [...identifier.buyerIds].sort();
    const key = buyerIds.join();
    const shares = new Set(matches.get(key)?.shares).add(identifier.kind);
    matches.set(key, { buyerIds, shares: [...shares] });
  }
  return [...matches.values()].sort(
    (a, b) =>
      b.shares.length - a.shares.length ||
      a.buyerIds.length - b.buyerIds.length,
  );
}
