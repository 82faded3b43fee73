import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import {
  MAX_BOOK_LENGTH,
  type FilledBid,
} from '@kwian/core/contract/auctions/bids';
import { MAX_LISTED_INCIDENTS } from '@kwian/core/contract/auctions/incidents';
import { toIso } from '@kwian/core/format/time';
import { byRank } from '@kwian/core/rules/auctions/allocation';
import { getDeliveryRecord } from '../../members/cooperatives/deliveryRecord';
import type { Actor } from '../../platform/actor';
import { clearingPrices } from '../../symbols/clearingPrices';
import { getLot } from '../../symbols/lot';
import { symbolVersion } from '../../symbols/versions';
import type { AuctionQueryContext } from '../context';
import {
  fillOf,
  getBidsBySeq,
  getOwnBids,
  latestBids,
  toBid,
  toFilledBid,
  winningFills,
} from './bidRows';
import { listIncidents } from './incidents';
import { toOwnAuction } from './positions';
import { visibleAuction, type AuctionRow } from './reading';

function getBook(
  { store, engine }: AuctionQueryContext,
  row: AuctionRow,
): FilledBid[] {
  const fills =
    engine.findLoaded(row.id)?.state.book.fills() ?? winningFills(store, row);
  const seqs = fills.slice(0, MAX_BOOK_LENGTH).map(({ bid }) => bid.seq);
  return getBidsBySeq(store, row.id, seqs)
    .sort(byRank)
    .map(bid => toFilledBid(fillOf(row, bid)));
}

export function getAuctionDetail(
  context: AuctionQueryContext,
  actor: Actor,
  auctionId: string,
): AuctionDetail {
  const { store } = context;
  const row = visibleAuction(context, actor, auctionId);
  const ownBids = getOwnBids(store, auctionId, actor.userId);
  return {
    ...toOwnAuction(context, row, actor.userId),
    definition: symbolVersion(context, row.symbol_id, row.symbol_version),
    lot: getLot(context, auctionId),
    deliveryRecord: getDeliveryRecord(context, row.cooperative_id),
    lastClearingPrice: clearingPrices(context, row.symbol_id, 1)[0] ?? null,
    ladder: latestBids(store, auctionId).map(bid =>
      toFilledBid(fillOf(row, bid)),
    ),
    book: getBook(context, row),
    incidents: listIncidents(store, auctionId, MAX_LISTED_INCIDENTS),
    myBids: ownBids.map(bid => toBid(store, row, bid)),
    myBidderCode: ownBids[0]?.bidderCode ?? null,

    serverTime: toIso(context.clock.now()),
  };
}
