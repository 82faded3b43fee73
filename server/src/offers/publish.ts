import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { OfferInput } from '@kwian/core/contract/offers/offers';
import { SMALLEST_LOT_T } from '@kwian/core/contract/offers/offerTerms';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import {
  durationMinOf,
  reofferableT,
  startRefusal,
} from '@kwian/core/rules/offers/offers';
import { pickSaleTerms } from '@kwian/core/rules/offers/saleTerms';
import type { AuctionContext } from '../auctions/context';
import { getLot } from '../auctions/queries/lot';
import { toAuction, visibleAuction } from '../auctions/queries/reading';
import { insertAuction } from '../auctions/terms';
import type { Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { offerableSymbol, symbolVersion } from '../symbols/versions';
import { saveEvidence, saveLot } from './lots';
import { offerRecord } from './offerRecord';
import { recordCommitment } from './publishing/commitments';
import {
  getReviewedSymbol,
  toAuctionTerms,
  toLotTerms,
} from './publishing/lotTerms';

export function openingTime(
  context: QueryContext,
  { startsAt }: OfferInput,
): number {
  const now = context.clock.now();
  const asked = startsAt === undefined ? now : Date.parse(startsAt);
  const refusal = startRefusal(asked, now);
  if (refusal) throw refusal;
  return Math.max(asked, now);
}

/** A closed auction of the seller's, with the tonnes that are still free to offer. */
function findLeftover(
  context: QueryContext,
  seller: Seller,
  auctionId: string,
): { auction: Auction; unsoldT: number } {
  const auction = toAuction(
    context,
    visibleAuction(context, seller, auctionId),
  );
  const unsoldT = reofferableT(auction);
  if (!unsoldT) throw offerRefusals.nothing_to_reoffer(SMALLEST_LOT_T);
  const { reofferedAsId } = offerRecord(context, seller, auctionId);
  if (reofferedAsId) throw offerRefusals.already_reoffered(reofferedAsId);
  return { auction, unsoldT };
}

function insertOffer(
  context: AuctionContext,
  seller: Seller,
  input: OfferInput,
  symbol: SymbolVersion,
): string {
  const { cooperativeId } = seller;
  const terms = toLotTerms(input, symbol);
  const auctionId = insertAuction(context, {
    ...toAuctionTerms(terms, openingTime(context, input)),
    cooperativeId,
    scheduleId: null,
  });
  saveLot(context, auctionId, recordCommitment(context, seller), terms);
  saveEvidence(context, seller, { auctionId, symbol }, input);
  if (input.reoffersAuctionId) {
    context.store.run(
      'UPDATE lots SET reoffered_as_id = ? WHERE auction_id = ?',
      auctionId,
      input.reoffersAuctionId,
    );
  }
  return auctionId;
}

/** Returns the new auction's id. Runs inside `publishOnce`. */
export function publishOffer(
  context: AuctionContext,
  seller: Seller,
  input: OfferInput,
): string {
  if (input.reoffersAuctionId) {
    findLeftover(context, seller, input.reoffersAuctionId);
  }
  return insertOffer(context, seller, input, getReviewedSymbol(context, input));
}

/**
 * Unsold tonnes are the very goods that were pictured and measured, so they keep
 * their lot and their version of the symbol. Runs inside `publishOnce`.
 */
export function reofferUnsold(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
): string {
  const { auction, unsoldT } = findLeftover(context, seller, auctionId);
  const { id: symbolId } = offerableSymbol(context, auction.symbolId);
  const lot = getLot(context, auctionId);
  return insertOffer(
    context,
    seller,
    {
      ...lot,
      ...pickSaleTerms(auction),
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
    symbolVersion(context, symbolId, auction.symbol.version),
  );
}
