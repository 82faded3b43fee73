import {
  MAX_LISTED_BIDDERS,
  type Bidder,
} from '@kwian/core/contract/admin/auctions';
import { findAuction } from '../../auctions/queries/reading';
import type { QueryContext } from '../../platform/context';

const SELECT_BIDDERS = `SELECT code AS bidderCode, buyer_id AS buyerId, company_name AS companyName
  FROM bidders LEFT JOIN buyer_profiles ON user_id = buyer_id WHERE auction_id = ?`;

export const listBidders = (
  context: QueryContext,
  auctionId: string,
): Bidder[] =>
  context.store.all(
    `${SELECT_BIDDERS} ORDER BY joined_at LIMIT ${MAX_LISTED_BIDDERS}`,
    findAuction(context, auctionId).id,
  );

export const getBiddersById = (
  { store }: QueryContext,
  auctionId: string,
  buyerIds: readonly string[],
): Bidder[] =>
  store.all(
    `${SELECT_BIDDERS} AND buyer_id IN (SELECT value FROM json_each(?)) ORDER BY company_name`,
    auctionId,
    JSON.stringify(buyerIds),
  );
