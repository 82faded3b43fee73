import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import { byRank } from '@kwian/core/rules/auctions/allocation';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { Book } from '@kwian/core/rules/auctions/book';
import type {
  LiveAuctionState,
  StandingBid,
} from '@kwian/core/rules/auctions/engine/state';
import type { QueryContext } from '../../platform/context';
import type { ReadStore } from '../../platform/database/store';
import { getLotFacts } from '../../symbols/lotFacts';
import type { BidRow } from '../queries/bidRows';
import type { AutoBidRow } from '../queries/positions';
import { getTerms, toTiming, type AuctionRow } from '../queries/reading';

/** An auction as the engine holds it. A command replaces it, and never modifies it. */
export interface LoadedAuction {
  readonly row: AuctionRow;
  readonly state: LiveAuctionState;
  readonly lot: LotFacts;
  readonly bidderCodes: ReadonlyMap<string, string>;
  /** Grows in place and survives a rollback: a key that is here only prompts a lookup in `bids`. */
  readonly seenKeys: Set<string>;
}

interface LoadedBid extends StandingBid {
  readonly createdAt: number;
  readonly idempotencyKey: string | null;
  readonly endedAs: BidRow['endedAs'];
}

function loadAutoBids(
  store: ReadStore,
  auctionId: string,
): LiveAuctionState['autoBids'] {
  const rows = store.all<AutoBidRow>(
    'SELECT * FROM auto_bids WHERE auction_id = ? AND end_cause IS NULL',
    auctionId,
  );
  return new Map(
    rows.map(row => [
      row.buyer_id,
      {
        buyerId: row.buyer_id,
        maxPriceTHB: row.max_price_thb,
        qtyKg: row.qty_kg,
        setOrder: row.set_order,
        setAt: row.set_at,
        isPassReported: row.is_pass_reported === 1,
      },
    ]),
  );
}

/** Builds the state from the stored bids, never from the totals in the auction's row. */
export function loadAuction(
  context: QueryContext,
  row: AuctionRow,
): LoadedAuction {
  const { store } = context;
  const lot = getLotFacts(context, row.id);
  const bidders = store.all<{ buyer_id: string; code: string }>(
    'SELECT buyer_id, code FROM bidders WHERE auction_id = ?',
    row.id,
  );
  // A finished auction refuses every bid, so late bids do not each read its history.
  const bids = isFinished(row.status)
    ? []
    : store.all<LoadedBid>(
        `SELECT seq, price_thb AS priceTHB, qty_kg AS qtyKg, buyer_id AS buyerId,
       created_at AS createdAt, idempotency_key AS idempotencyKey, ended_as AS endedAs
     FROM bids WHERE auction_id = ? ORDER BY seq`,
        row.id,
      );
  const standing = bids.filter(bid => bid.endedAs === null).sort(byRank);
  const bidsByBuyer = new Map(
    bidders.map(({ buyer_id }) => [buyer_id, [] as StandingBid[]]),
  );
  for (const bid of standing) bidsByBuyer.get(bid.buyerId)?.push(bid);
  return {
    row,
    state: {
      ...toTiming(row),
      terms: {
        ...getTerms(row),
        weightBasis: lot.weightBasis,
        commodity: lot.commodity,
      },
      seq: row.seq,
      bidCount: bids.length,
      lastBidAt: bids.at(-1)?.createdAt ?? row.starts_at,
      book: new Book<StandingBid>(row.volume_kg, standing),
      bidsByBuyer,
      autoBids: loadAutoBids(store, row.id),
    },
    lot,
    bidderCodes: new Map(bidders.map(({ buyer_id, code }) => [buyer_id, code])),
    seenKeys: new Set(bids.flatMap(bid => bid.idempotencyKey ?? [])),
  };
}
