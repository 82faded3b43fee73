import type {
  HeldAuction,
  HeldQuery,
  LiveCounts,
} from '@kwian/core/contract/admin/auctions';
import type { HoldCause } from '@kwian/core/contract/auctions/incidents';
import type { Page } from '@kwian/core/contract/common/paging';
import { toAuction, type AuctionRow } from '../../auctions/queries/reading';
import { getListGroups } from '../../auctions/queries/search';
import type { Admin } from '../../platform/actor';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';

const HOLD_CAUSE = `(SELECT hold_cause FROM auction_incidents
  WHERE auction_id = auctions.id AND kind = 'held' ORDER BY seq DESC LIMIT 1)`;

export function countLiveAuctions({ store }: QueryContext): LiveCounts {
  const rows = store.all<{ state: keyof LiveCounts; total: number }>(
    `SELECT count(*) AS total, CASE
       WHEN held_at IS NULL THEN 'running'
       WHEN ${HOLD_CAUSE} = 'totals_mismatch' THEN 'awaitingRepair'
       ELSE 'held' END AS state
     FROM auctions WHERE status = 'live' GROUP BY state`,
  );
  const counts = { running: 0, held: 0, awaitingRepair: 0 };
  for (const { state, total } of rows) counts[state] = total;
  return counts;
}

export function listHeldAuctions(
  context: QueryContext,
  { userId }: Admin,
  { search, cursor, limit }: HeldQuery,
): Page<HeldAuction> {
  const [afterMs, afterId] = readCursor<[number, string]>(cursor, [0, '']);
  const groups = getListGroups(context, ['live'], {
    status: 'live',
    search,
    userId,
  });
  const matchesSearch = groups
    .map(({ condition = 'TRUE' }) => `(${condition})`)
    .join(' OR ');
  const searchValues = groups.flatMap(({ values = {} }) =>
    Object.entries(values),
  );
  const rows = context.store.all<
    AuctionRow & { held_at: number; hold_cause: HoldCause }
  >(
    `SELECT *, ${HOLD_CAUSE} AS hold_cause FROM auctions INDEXED BY auctions_on_hold
     WHERE held_at IS NOT NULL AND (held_at, id) > (@afterMs, @afterId) AND (${matchesSearch || 'FALSE'})
     ORDER BY held_at, id LIMIT @limit + 1`,
    { ...Object.fromEntries(searchValues), afterMs, afterId, limit },
  );
  return toPage(
    rows,
    limit,
    row => [row.held_at, row.id],
    row => ({ ...toAuction(context, row), holdCause: row.hold_cause }),
  );
}
