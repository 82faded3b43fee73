import type { OfferInput } from '@kwian/core/contract/offers/offers';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import type { SymbolVersion } from '@kwian/core/contract/symbols/definition';
import { durationMinOf, startRefusal } from '@kwian/core/rules/offers/offers';
import { pickSaleTerms } from '@kwian/core/rules/offers/saleTerms';
import type { AuctionContext } from '../auctions/context';
import {
  findAuction,
  toAuction,
  toSaleTerms,
  visibleAuction,
  type AuctionRow,
} from '../auctions/queries/reading';
import { insertAuction } from '../auctions/terms';
import type { Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { getLot } from '../symbols/lot';
import { offerableSymbol, symbolVersion } from '../symbols/versions';
import { saveEvidence, saveLot } from './lots';
import { notifyLotAnnounced } from './publishing/announcements';
import { recordCommitment } from './publishing/commitments';
import { saveLastSaleTerms } from './publishing/lastSaleTerms';
import {
  getReviewedSymbol,
  toAuctionTerms,
  toLotTerms,
} from './publishing/lotTerms';
import { requireReofferableT } from './unsold';

export function getOpeningMs(
  context: QueryContext,
  { startsAt }: OfferInput,
): number {
  const now = context.clock.now();
  const asked = startsAt === undefined ? now : Date.parse(startsAt);
  const refusal = startRefusal(asked, now);
  if (refusal) throw refusal;
  return Math.max(asked, now);
}

function insertOffer(
  context: AuctionContext,
  seller: Seller,
  input: OfferInput,
  symbol: SymbolVersion,
): AuctionRow {
  const commitmentId = recordCommitment(context, seller);
  const terms = toLotTerms(input, symbol);
  const auctionId = insertAuction(context, {
    ...toAuctionTerms(symbol, terms, getOpeningMs(context, input)),
    cooperativeId: seller.cooperativeId,
    scheduleId: null,
  });
  saveLot(context, auctionId, commitmentId, terms);
  saveEvidence(context, seller, { auctionId, symbol }, input);
  if (input.reoffersAuctionId) {
    context.store.run(
      'UPDATE lots SET reoffers_auction_id = ? WHERE auction_id = ?',
      input.reoffersAuctionId,
      auctionId,
    );
  }
  return findAuction(context, auctionId);
}

export function publishOffer(
  context: AuctionContext,
  seller: Seller,
  input: OfferInput,
): AuctionRow {
  if (input.reoffersAuctionId) {
    const source = visibleAuction(context, seller, input.reoffersAuctionId);
    const maxVolumeT = requireReofferableT(context, source);
    if (input.symbolId !== source.symbol_id)
      throw offerRefusals.not_same_goods();
    if (input.volumeT > maxVolumeT)
      throw offerRefusals.more_than_unsold(maxVolumeT);
  }
  const symbol = getReviewedSymbol(context, input);
  return context.store.transaction(() => {
    const row = insertOffer(context, seller, input, symbol);
    saveLastSaleTerms(context, seller, { symbol, terms: toSaleTerms(row) });
    notifyLotAnnounced(context, row);
    return row;
  });
}

/**
 * Unsold tonnes are the very goods that were pictured and measured, so they keep
 * their lot and their version of the symbol.
 */
export function reofferUnsold(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const source = visibleAuction(context, seller, auctionId);
  const unsoldT = requireReofferableT(context, source);
  const auction = toAuction(context, source);
  const { id: symbolId } = offerableSymbol(context, auction.symbolId);
  const lot = getLot(context, auctionId);
  const input: OfferInput = {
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
  };
  const symbol = symbolVersion(context, symbolId, auction.symbol.version);
  return context.store.transaction(() =>
    insertOffer(context, seller, input, symbol),
  );
}
