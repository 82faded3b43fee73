import type { Page } from '@kwian/core/contract/common/paging';
import type { ClearingPrice } from '@kwian/core/contract/symbols/clearingPrice';
import {
  PRICE_HISTORY_LENGTH,
  type ListedSymbol,
  type SymbolDetail,
  type SymbolsQuery,
} from '@kwian/core/contract/symbols/symbols';
import { formatSpecs } from '@kwian/core/format/definition';
import { toIsoOrNull } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';
import { bahtToSatang, satangToBaht } from '@kwian/core/rules/common/money';
import { searchKey } from '@kwian/core/rules/common/typedInput';
import type { Actor } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import { clearingPrices } from './clearingPrices';
import { isFollowing } from './follows';
import {
  currentRow,
  SELECT_CURRENT,
  toVersion,
  type VersionRow,
} from './versions';

export interface Reader {
  actor: Actor;
  language: Language;
}

export const isKeptBy = (row: VersionRow, actor: Actor): boolean =>
  actor.role === 'admin' ||
  (actor.role === 'seller' && actor.cooperativeId === row.cooperative_id);

export function toListed(
  context: QueryContext,
  { actor, language }: Reader,
  row: VersionRow,
  [last, previous]: ClearingPrice[] = clearingPrices(context, row.id, 2),
): ListedSymbol {
  const symbol = toVersion(row);
  return {
    ...symbol,
    specs: formatSpecs(symbol, language),
    retiredAt: toIsoOrNull(row.retired_at),
    followed: isFollowing(context, actor.userId, row.id),
    canRevise: row.retired_at === null && isKeptBy(row, actor),
    lastPriceTHB: last?.priceTHB ?? null,
    priceChangeTHB:
      last && previous
        ? satangToBaht(
            bahtToSatang(last.priceTHB) - bahtToSatang(previous.priceTHB),
          )
        : null,
  };
}

export function readSymbol(
  context: QueryContext,
  reader: Reader,
  symbolId: string,
): SymbolDetail {
  const row = currentRow(context, symbolId);
  const prices = clearingPrices(context, symbolId, PRICE_HISTORY_LENGTH);
  return { ...toListed(context, reader, row, prices), clearingPrices: prices };
}

export function listSymbols(
  context: QueryContext,
  reader: Reader,
  {
    search = '',
    commodity,
    followed,
    includeRetired,
    cursor,
    limit,
  }: SymbolsQuery,
): Page<ListedSymbol> {
  const [after] = readCursor(cursor, [0]);
  const rows = context.store.all<VersionRow>(
    `${SELECT_CURRENT}
     WHERE s.position > @after
       AND (@includeRetired OR s.retired_at IS NULL)
       AND (@commodity IS NULL OR s.commodity = @commodity)
       AND (@followerId IS NULL OR EXISTS (
         SELECT 1 FROM follows WHERE buyer_id = @followerId AND symbol_id = s.id))
       AND NOT EXISTS (
         SELECT 1 FROM json_each(@words) word WHERE instr(s.search_text, word.value) = 0)
     ORDER BY s.position LIMIT @limit + 1`,
    {
      after,
      includeRetired: includeRetired ? 1 : 0,
      commodity,
      followerId: followed ? reader.actor.userId : null,
      words: JSON.stringify(search.split(/[\s,]+/).map(searchKey)),
      limit,
    },
  );
  return toPage(
    rows,
    limit,
    row => [row.position],
    row => toListed(context, reader, row),
  );
}
