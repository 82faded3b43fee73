import type { ClearingPrice } from '@kwian/core/contract/symbols/clearingPrice';
import {
  PRICE_HISTORY_LENGTH,
  type ListedSymbol,
  type SymbolDetail,
} from '@kwian/core/contract/symbols/symbols';
import { formatSpecs } from '@kwian/core/format/definition';
import { toIsoOrNull } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';
import { bahtToSatang, satangToBaht } from '@kwian/core/rules/common/money';
import type { Actor } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { clearingPrices } from './clearingPrices';
import { isFollowing } from './follows';
import { currentRow, toVersion, type VersionRow } from './versions';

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
