import type {
  AuctionPage,
  AuctionQuery,
} from '@kwian/core/contract/auctions/auctions';
import {
  getEndedSinceMs,
  getListedStatuses,
} from '@kwian/core/rules/auctions/auctionLists';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import type { Actor } from '../../platform/actor';
import { readCursor, toPage } from '../../platform/database/paging';
import type { AuctionQueryContext } from '../context';
import { toOwnAuction } from './positions';
import { getCurrentRow } from './reading';
import { getListGroups, type ListGroup } from './search';

interface ListedRow {
  id: string;
  group_index: number;
  sorted_at: number;
}

/** The index that a group is read through, and the columns by which that orders it. */
interface Source {
  readonly from: string;
  readonly time: string;
  readonly id: string;
}

const indexed = (index: string, time = 'ends_at'): Source => ({
  from: `auctions INDEXED BY ${index}`,
  time,
  id: 'id',
});

const BIDDING_HISTORY: Source = {
  from: 'bidders CROSS JOIN auctions ON id = auction_id AND buyer_id = @userId',
  time: 'joined_at',
  id: 'auction_id',
};

/** The narrowest index, so that a rare filter never walks through the whole history. */
function sourceOf(
  { status, index }: ListGroup,
  actor: Actor,
  query: AuctionQuery,
): Source {
  if (status === 'scheduled')
    return indexed(index ?? 'auctions_upcoming', 'starts_at');
  if (query.mine && isFinished(status) && !query.closedToday) {
    return BIDDING_HISTORY;
  }
  if (actor.role === 'seller') return indexed('auctions_by_cooperative');
  if (index) return indexed(index);
  if (query.symbolId || query.followed) return indexed('auctions_by_symbol');
  return indexed(query.commodity ? 'auctions_by_commodity' : 'auctions_by_end');
}

const allOf = (conditions: (string | false | undefined)[]): string =>
  conditions.filter(Boolean).join(' AND ');

/** Narrowing the symbols first means that filters which exclude each other read no auction. */
const symbolsSql = (query: AuctionQuery): string =>
  `SELECT s.id FROM symbols s WHERE ${allOf([
    query.symbolId && 's.id = @symbolId',
    query.commodity && 's.commodity = @commodity',
    query.followed &&
      's.id IN (SELECT symbol_id FROM follows WHERE buyer_id = @userId)',
  ])}`;

function groupSql(
  group: ListGroup,
  actor: Actor,
  query: AuctionQuery,
  isResumed: boolean,
): string {
  const { status } = group;
  const { from, time, id } = sourceOf(group, actor, query);
  const [beyond, direction] = isFinished(status) ? ['<', 'DESC'] : ['>', 'ASC'];
  const conditions = [
    `status = '${status}'`,
    group.condition,
    actor.role === 'seller' && 'cooperative_id = @cooperativeId',
    query.commodity && 'commodity = @commodity',
    (query.symbolId || query.followed) && `symbol_id IN (${symbolsSql(query)})`,
    query.mine &&
      `(EXISTS (SELECT 1 FROM bidders b WHERE b.auction_id = auctions.id AND b.buyer_id = @userId)
        OR EXISTS (SELECT 1 FROM auto_bids a WHERE a.auction_id = auctions.id AND a.buyer_id = @userId))`,
    query.closedToday && isFinished(status) && 'ends_at >= @endedSinceMs',
    isResumed && `(${time}, ${id}) ${beyond} (@afterMs, @afterId)`,
  ];
  return `SELECT auctions.id, @groupIndex AS group_index, ${time} AS sorted_at FROM ${from}
    WHERE ${allOf(conditions)}
    ORDER BY ${time} ${direction}, ${id} ${direction} LIMIT @limit`;
}

export function listAuctions(
  context: AuctionQueryContext,
  actor: Actor,
  query: AuctionQuery,
): AuctionPage {
  const statuses = getListedStatuses(query);
  const groups = getListGroups(context, statuses, { ...query, ...actor });
  const [afterGroup, afterMs, afterId] = readCursor<[number, number, string]>(
    query.cursor,
    [-1, 0, ''],
  );
  const values = {
    ...actor,
    commodity: query.commodity ?? null,
    symbolId: query.symbolId,
    endedSinceMs: getEndedSinceMs(query, context.clock.now()),
    afterMs,
    afterId,
  };

  const rows: ListedRow[] = [];
  for (const [groupIndex, group] of groups.entries()) {
    const limit = query.limit + 1 - rows.length;
    if (groupIndex < afterGroup || limit === 0) continue;
    const sql = groupSql(group, actor, query, groupIndex === afterGroup);
    rows.push(
      ...context.store.all<ListedRow>(sql, {
        ...values,
        ...group.values,
        groupIndex,
        limit,
      }),
    );
  }

  const page = toPage(
    rows,
    query.limit,
    row => [row.group_index, row.sorted_at, row.id],
    ({ id }) => toOwnAuction(context, getCurrentRow(context, id), actor.userId),
  );
  if (!query.followed) return page;
  const follows = context.store.all<{ symbol_id: string }>(
    'SELECT symbol_id FROM follows WHERE buyer_id = ?',
    actor.userId,
  );
  return {
    ...page,
    followedSymbolIds: follows.map(follow => follow.symbol_id),
  };
}
