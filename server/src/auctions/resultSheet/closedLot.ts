import type {
  Auction,
  AuctionDetail,
  AuctionResult,
} from '@kwian/core/contract/auctions/auctions';
import type { ClearingPrice } from '@kwian/core/contract/symbols/clearingPrice';
import type { Fill } from '@kwian/core/rules/auctions/allocation';
import type { QueryContext } from '../../platform/context';
import { clearingPrices } from '../../symbols/clearingPrices';
import { getLot } from '../../symbols/lot';
import { symbolVersion } from '../../symbols/versions';
import { everyBid, fillOf, type BidRow } from '../queries/bidRows';
import { listIncidents } from '../queries/incidents';
import { findAuction, toAuction, toResult } from '../queries/reading';

export interface Extension {
  readonly number: number;
  /** The late bid that caused it. */
  readonly bidSeq: number;
  readonly createdAt: number;
  readonly endsAt: number;
}

export interface NumberedFill extends Fill<BidRow> {
  /** Counts bids only, whereas `seq` counts every event and so has gaps. */
  readonly number: number;
}

/** All that a result sheet prints. */
export interface ClosedLot
  extends Auction, Pick<AuctionDetail, 'definition' | 'lot' | 'incidents'> {
  readonly result: AuctionResult;
  /** Every bid, oldest first. */
  readonly fills: NumberedFill[];
  readonly extensionLog: Extension[];
  readonly previousSale: ClearingPrice | undefined;
}

export function loadClosedLot(
  context: QueryContext,
  auctionId: string,
): ClosedLot {
  const { store } = context;
  const row = findAuction(context, auctionId);
  const eventCount = row.seq;
  return {
    ...toAuction(context, row),
    result: toResult(row),
    definition: symbolVersion(context, row.symbol_id, row.symbol_version),
    lot: getLot(context, auctionId),
    incidents: listIncidents(store, auctionId, eventCount),
    fills: everyBid(store, auctionId).map((bid, index) => ({
      ...fillOf(row, bid),
      number: index + 1,
    })),
    extensionLog: store.all(
      `SELECT number, bid_seq AS bidSeq, created_at AS createdAt, ends_at AS endsAt
       FROM auction_extensions e CROSS JOIN bids b ON b.auction_id = e.auction_id AND seq = bid_seq
       WHERE e.auction_id = ? ORDER BY number`,
      auctionId,
    ),
    previousSale: clearingPrices(context, row.symbol_id, 1, row.ends_at)[0],
  };
}
