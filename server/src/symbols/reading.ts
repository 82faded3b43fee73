import type { ClearingPrice } from '@kwian/core/contract/clearingPrice';
import type { Page } from '@kwian/core/contract/paging';
import {
  PRICE_HISTORY_LENGTH,
  type ListedSymbol,
  type SymbolDetail,
  type SymbolsQuery,
} from '@kwian/core/contract/symbols';
import { formatSpecs } from '@kwian/core/format/definition';
import { toIsoOrNull } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';
import { bahtToSatang, satangToBaht } from '@kwian/core/rules/money';
import { searchKey } from '@kwian/core/rules/typedInput';
import type { Actor } from '../actor';
import { clearingPrices } from './clearingPrices';
import type { Market } from '../market';
import { readCursor, toPage } from '../store/paging';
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
  market: Market,
  { actor, language }: Reader,
  row: VersionRow,
  [last, previous]: ClearingPrice[] = clearingPrices(market, row.id, 2),
): ListedSymbol {
  const symbol = toVersion(row);
  return {
    ...symbol,
    specs: formatSpecs(symbol, language),
    retiredAt: toIsoOrNull(row.retired_at),
    followed: isFollowing(market, actor.userId, row.id),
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
  market: Market,
  reader: Reader,
  symbolId: string,
): SymbolDetail {
  const row = currentRow(market, symbolId);
  const prices = clearingPrices(market, symbolId, PRICE_HISTORY_LENGTH);
  return { ...toListed(market, reader, row, prices), clearingPrices: prices };
}

export function listSymbols(
  market: Market,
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
  const rows = market.store.all<VersionRow>(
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
    row => toListed(market, reader, row),
  );
}
