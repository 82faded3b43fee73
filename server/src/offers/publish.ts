import type { Auction } from '@kwian/core/contract/auctions';
import type { SymbolVersion } from '@kwian/core/contract/definition';
import type { OfferInput } from '@kwian/core/contract/offers';
import { SMALLEST_LOT_T } from '@kwian/core/contract/offerTerms';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import {
  durationMinOf,
  reofferableT,
  startRefusal,
} from '@kwian/core/rules/offers';
import type { Seller } from '../actor';
import { toAuction, visibleAuction } from '../auctions/reading';
import { insertAuction } from '../auctions/terms';
import type { Market } from '../market';
import { offerableSymbol, symbolVersion } from '../symbols/versions';
import { recordCommitment } from '../publishing/commitments';
import { lotOf, saveEvidence, saveLot } from '../auctions/lots';
import {
  getReviewedSymbol,
  toAuctionTerms,
  toLotTerms,
} from '../publishing/lotTerms';
import { offerRecord } from './offerRecord';

export function openingTime(market: Market, { startsAt }: OfferInput): number {
  const now = market.clock.now();
  const asked = startsAt === undefined ? now : Date.parse(startsAt);
  const refusal = startRefusal(asked, now);
  if (refusal) throw refusal;
  return Math.max(asked, now);
}

/** A closed auction of the seller's, with the tonnes that are still free to offer. */
function findLeftover(
  market: Market,
  seller: Seller,
  auctionId: string,
): { auction: Auction; unsoldT: number } {
  const auction = toAuction(market, visibleAuction(market, seller, auctionId));
  const unsoldT = reofferableT(auction);
  if (!unsoldT) throw offerRefusals.nothing_to_reoffer(SMALLEST_LOT_T);
  const { reofferedAsId } = offerRecord(market, seller, auctionId);
  if (reofferedAsId) throw offerRefusals.already_reoffered(reofferedAsId);
  return { auction, unsoldT };
}

function insertOffer(
  market: Market,
  seller: Seller,
  input: OfferInput,
  symbol: SymbolVersion,
): string {
  const { cooperativeId } = seller;
  const terms = toLotTerms(input, symbol);
  const auctionId = insertAuction(market, {
    ...toAuctionTerms(terms, openingTime(market, input)),
    cooperativeId,
    scheduleId: null,
  });
  saveLot(market, auctionId, recordCommitment(market, seller), terms);
  saveEvidence(market, seller, { auctionId, symbol }, input);
  if (input.reoffersAuctionId) {
    market.store.run(
      'UPDATE lots SET reoffered_as_id = ? WHERE auction_id = ?',
      auctionId,
      input.reoffersAuctionId,
    );
    market.publisher.changed({ cooperativeId }, 'offers');
  }
  return auctionId;
}

/** Returns the new auction's id. Runs inside `publishOnce`. */
export function publishOffer(
  market: Market,
  seller: Seller,
  input: OfferInput,
): string {
  if (input.reoffersAuctionId) {
    findLeftover(market, seller, input.reoffersAuctionId);
  }
  return insertOffer(market, seller, input, getReviewedSymbol(market, input));
}

/**
 * Unsold tonnes are the very goods that were pictured and measured, so they keep
 * their lot and their version of the symbol. Runs inside `publishOnce`.
 */
export function reofferUnsold(
  market: Market,
  seller: Seller,
  auctionId: string,
): string {
  const { auction, unsoldT } = findLeftover(market, seller, auctionId);
  const { id: symbolId } = offerableSymbol(market, auction.symbolId);
  const lot = lotOf(market, auctionId);
  return insertOffer(
    market,
    seller,
    {
      ...lot,
      cropYear: lot.cropYear ?? undefined,
      note: lot.note ?? undefined,
      symbolId,
      volumeT: unsoldT,
      minBidT: Math.min(auction.minBidT, unsoldT),
      minPriceTHB: auction.minPriceTHB,
      tickTHB: auction.tickTHB,
      durationMin: durationMinOf(auction),
      commitsToDelivery: true,
      reoffersAuctionId: auctionId,
    },
    symbolVersion(market, symbolId, auction.symbol.version),
  );
}
