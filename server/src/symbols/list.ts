import type { Page } from '@kwian/core/contract/common/paging';
import type {
  ListedSymbol,
  SymbolsQuery,
} from '@kwian/core/contract/symbols/symbols';
import type { QueryContext } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import { searchSymbols } from '../services/search/search';
import { toListed, type Reader } from './reading';
import { currentRow } from './versions';

const IS_FOLLOWED =
  'EXISTS (SELECT 1 FROM follows WHERE buyer_id = @userId AND symbol_id = s.id)';

const HAS_OPEN_LOTS = `EXISTS (
  SELECT 1 FROM auctions WHERE symbol_id = s.id AND status IN ('scheduled', 'live'))`;

// A seller lists symbols to offer under one. Others need a retired symbol to bid or to unfollow.
const MATCHES_FILTERS = `(@commodity IS NULL OR s.commodity = @commodity)
  AND (NOT @followed OR ${IS_FOLLOWED})
  AND (s.retired_at IS NULL OR @includeRetired
    OR (@role <> 'seller' AND (${IS_FOLLOWED} OR ${HAS_OPEN_LOTS})))`;

const SELECT_BY_POSITION = `
  SELECT s.id, s.position AS sort_key FROM symbols s
  WHERE s.position > @after AND ${MATCHES_FILTERS}
  ORDER BY s.position LIMIT @limit + 1`;

const SELECT_BY_RANK = `
  SELECT s.id, ranked.rowid AS sort_key
  FROM json_each(@rankedIds) ranked CROSS JOIN symbols s ON s.id = ranked.value
  WHERE ranked.rowid > @after AND ${MATCHES_FILTERS}
  ORDER BY ranked.rowid LIMIT @limit + 1`;

export function listSymbols(
  context: QueryContext,
  reader: Reader,
  query: SymbolsQuery,
): Page<ListedSymbol> {
  const search = query.search?.trim();
  const [after] = readCursor(query.cursor, [-1]);
  const rows = context.store.all<{ id: string; sort_key: number }>(
    search ? SELECT_BY_RANK : SELECT_BY_POSITION,
    {
      rankedIds: search && JSON.stringify(searchSymbols(context, search)),
      userId: reader.actor.userId,
      role: reader.actor.role,
      commodity: query.commodity,
      followed: query.followed ? 1 : 0,
      includeRetired: query.includeRetired ? 1 : 0,
      after,
      limit: query.limit,
    },
  );
  return toPage(
    rows,
    query.limit,
    row => [row.sort_key],
    row => toListed(context, reader, currentRow(context, row.id)),
  );
}
