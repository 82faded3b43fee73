import type { ClearingPrice } from '@kwian/core/contract/symbols/clearingPrice';
import {
  PRICE_HISTORY_LENGTH,
  type ListedSymbol,
  type SymbolDetail,
  type SymbolUsage,
} from '@kwian/core/contract/symbols/symbols';
import { formatSpecs } from '@kwian/core/format/definition';
import { toIsoOrNull } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';
import { bahtToSatang, satangToBaht } from '@kwian/core/rules/common/money';
import type { Actor } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { clearingPrices } from './clearingPrices';
import { isFollowing } from './follows';
import { getSymbolUsage } from './usage';
import { currentRow, toVersion, type VersionRow } from './versions';

export interface Reader {
  actor: Actor;
  language: Language;
}

export const isOwnerOrAdmin = (row: VersionRow, actor: Actor): boolean =>
  actor.role === 'admin' ||
  (actor.role === 'seller' && actor.cooperativeId === row.cooperative_id);

export const isReservedForAdmins = (
  usage: SymbolUsage,
  actor: Actor,
): boolean => usage === 'shared' && actor.role !== 'admin';

const getOwner = (
  context: QueryContext,
  row: VersionRow,
): ListedSymbol['owner'] =>
  context.store.get<ListedSymbol['owner']>(
    'SELECT id, name FROM cooperatives WHERE id = ?',
    row.cooperative_id,
  ) ?? null;

export function toListed(
  context: QueryContext,
  { actor, language }: Reader,
  row: VersionRow,
  [last, previous]: ClearingPrice[] = clearingPrices(context, row.id, 2),
): ListedSymbol {
  const symbol = toVersion(row);
  const usage = getSymbolUsage(context, row);
  return {
    ...symbol,
    specs: formatSpecs(symbol, language),
    retiredAt: toIsoOrNull(row.retired_at),
    followed: isFollowing(context, actor.userId, row.id),
    owner: getOwner(context, row),
    usage,
    canRevise:
      row.retired_at === null &&
      isOwnerOrAdmin(row, actor) &&
      !isReservedForAdmins(usage, actor),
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
