import { setImmediate } from 'node:timers/promises';
import type {
  BidderMatch,
  LotFlags,
  Shelter,
} from '@kwian/core/contract/admin/auctions';
import type { IdentifierKind } from '@kwian/core/contract/admin/buyers';
import {
  findShelter,
  groupMatchingAccounts,
  type RefusedBid,
} from '@kwian/core/rules/auctions/flags';
import type { AuctionQueryContext } from '../../auctions/context';
import { winningFills } from '../../auctions/queries/bidRows';
import { getTerms, type AuctionRow } from '../../auctions/queries/reading';
import type { QueryContext } from '../../platform/context';
import { getBiddersById } from './bidders';

const MAX_SCANNED_ATTEMPTS = 1000;
const MAX_SHARED_IDENTIFIERS = 100;
const MAX_MATCHES = 5;
const MAX_BIDDERS_PER_MATCH = 5;

function findLotShelter(
  { store, engine }: AuctionQueryContext,
  row: AuctionRow,
): Shelter | null {
  const refusedBids = store.all<RefusedBid>(
    `SELECT buyer_id AS buyerId, price_thb AS priceTHB FROM (
       SELECT * FROM bid_attempts WHERE auction_id = ? ORDER BY after_seq DESC, id DESC LIMIT ${MAX_SCANNED_ATTEMPTS})
     WHERE kind = 'bid' AND code = 'price_too_low'`,
    row.id,
  );
  return findShelter({
    ...getTerms(row),
    volumeKg: row.volume_kg,
    fills:
      engine.findLoaded(row.id)?.state.book.fills() ?? winningFills(store, row),
    refusedBids,
  });
}

function findBidderMatches(
  context: QueryContext,
  auctionId: string,
): BidderMatch[] {
  const identifiers = context.store
    .all<{ kind: IdentifierKind; buyer_ids: string }>(
      `SELECT kind, json_group_array(user_id) AS buyer_ids
       FROM bidders CROSS JOIN buyer_identifiers ON user_id = buyer_id WHERE auction_id = ?
       GROUP BY kind, value HAVING count(*) > 1 LIMIT ${MAX_SHARED_IDENTIFIERS}`,
      auctionId,
    )
    .map(row => ({
      kind: row.kind,
      buyerIds: JSON.parse(row.buyer_ids) as string[],
    }));
  return groupMatchingAccounts(identifiers)
    .slice(0, MAX_MATCHES)
    .map(({ buyerIds, shares }) => ({
      bidders: getBiddersById(
        context,
        auctionId,
        buyerIds.slice(0, MAX_BIDDERS_PER_MATCH),
      ),
      bidderCount: buyerIds.length,
      shares,
    }));
}

/** Omits the lots without a flag. Yields before each query, so that bids never wait for the whole list. */
export async function listLotFlags(
  context: AuctionQueryContext,
  lotNumbers: readonly number[],
): Promise<LotFlags[]> {
  const flaggedLots: LotFlags[] = [];
  for (const lotNumber of new Set(lotNumbers)) {
    await setImmediate();
    const row = context.store.get<AuctionRow>(
      'SELECT * FROM auctions WHERE lot_number = ? AND bid_count > 1',
      lotNumber,
    );
    if (!row) continue;
    const shelter = findLotShelter(context, row);
    await setImmediate();
    const matches = findBidderMatches(context, row.id);
    if (shelter || matches.length > 0)
      flaggedLots.push({ lotNumber, shelter, matches });
  }
  return flaggedLots;
}
