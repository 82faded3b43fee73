import type { NamedBid } from '@kwian/core/contract/admin/auctions';
import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import { findBidRow } from '../../auctions/interventions';
import {
  bidBySeq,
  listBidsBefore,
  toBid,
  toPublicBid,
  type BidRow,
} from '../../auctions/queries/bidRows';
import { findAuction, type AuctionRow } from '../../auctions/queries/reading';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';

function toNamedBid(
  context: QueryContext,
  auction: AuctionRow,
  bid: BidRow,
): NamedBid {
  const { store } = context;
  const profile = store.get<{ company_name: string }>(
    'SELECT company_name FROM buyer_profiles WHERE user_id = ?',
    bid.buyerId,
  );
  const replacedBid =
    bid.replacesSeq === null
      ? undefined
      : bidBySeq(store, auction.id, bid.replacesSeq);
  return {
    ...toBid(store, auction, bid),
    companyName: profile?.company_name ?? null,
    replacedBid: replacedBid ? toPublicBid(replacedBid) : null,
  };
}

export function getNamedBid(context: QueryContext, bidId: string): NamedBid {
  const { auctionId, bid } = findBidRow(context, bidId);
  return toNamedBid(context, findAuction(context, auctionId), bid);
}

export function listNamedBids(
  context: QueryContext,
  auctionId: string,
  { cursor, limit }: PageQuery,
): Page<NamedBid> {
  const auction = findAuction(context, auctionId);
  const [beforeSeq] = readCursor<[number]>(cursor, [Number.MAX_SAFE_INTEGER]);
  return toPage(
    listBidsBefore(context.store, auctionId, beforeSeq, limit + 1),
    limit,
    bid => [bid.seq],
    bid => toNamedBid(context, auction, bid),
  );
}
