import type { Definition } from '@kwian/core/contract/definition';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { symbolRefusals } from '@kwian/core/contract/refusals/symbols';
import { MAX_SYMBOLS_PER_COOPERATIVE } from '@kwian/core/contract/symbols';
import { isDeepStrictEqual } from 'node:util';
import type { Admin, Seller } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { findMatch, freeCode, isCodeTaken } from './likeness';
import { isKeptBy } from './reading';
import { saveSymbol, saveVersion } from './saving';
import { currentRow, toDefinition } from './versions';

// Prices from before and after a change to these could not be compared.
const KEPT_BY_REVISIONS = ['commodity', 'form', 'weightBasis'] as const;

function refuseOverAllowance(market: Market, cooperativeId: string): void {
  const kept = market.store.all(
    'SELECT 1 FROM symbols WHERE cooperative_id = ? AND retired_at IS NULL',
    cooperativeId,
  );
  if (kept.length >= MAX_SYMBOLS_PER_COOPERATIVE)
    throw symbolRefusals.too_many_symbols(MAX_SYMBOLS_PER_COOPERATIVE);
}

function refuseDuplicate(
  market: Market,
  definition: Definition,
  ownId?: string,
): void {
  const match = findMatch(market, definition);
  if (match && match.id !== ownId)
    throw symbolRefusals.symbol_exists(match.id, match.code);
}

/** Returns the new symbol's id. */
export function defineSymbol(
  market: Market,
  seller: Seller,
  { code, ...definition }: Definition & { code?: string },
): string {
  return market.store.transaction(() => {
    refuseDuplicate(market, definition);
    refuseOverAllowance(market, seller.cooperativeId);
    const suggested = freeCode(market, definition);
    if (code && isCodeTaken(market, code))
      throw symbolRefusals.code_taken(code, suggested);
    market.publisher.changed('everyone', 'symbols');
    return saveSymbol(market, code ?? suggested, definition, seller);
  });
}

/** Sending the current definition again adds no version, so a retry is safe. */
export function reviseSymbol(
  market: Market,
  author: Seller | Admin,
  symbolId: string,
  { version: basedOn, ...definition }: Definition & { version?: number },
): void {
  market.store.transaction(() => {
    const row = currentRow(market, symbolId);
    const { id, code, version } = row;
    const current = toDefinition(row);
    if (!isKeptBy(row, author)) throw commonRefusals.not_found();
    if (row.retired_at !== null) throw symbolRefusals.symbol_retired(code);
    if (isDeepStrictEqual(current, definition)) return;
    if ((basedOn ?? version) !== version) throw symbolRefusals.symbol_changed();
    const moved = KEPT_BY_REVISIONS.find(
      field => current[field] !== definition[field],
    );
    if (moved) throw symbolRefusals.needs_new_symbol(moved);
    refuseDuplicate(market, definition, id);

    saveVersion(market, { id, code, version: version + 1, definition }, author);
    if (author.role === 'admin')
      recordAdminAction(market, author, {
        action: 'symbol_revised',
        refId: id,
        note: code,
      });
    market.publisher.changed('everyone', 'symbols');
  });
}

export function retireSymbol(
  market: Market,
  admin: Admin,
  symbolId: string,
): void {
  market.store.transaction(() => {
    const { id, code, retired_at } = currentRow(market, symbolId);
    if (retired_at !== null) return;
    market.store.run(
      'UPDATE symbols SET retired_at = ? WHERE id = ?',
      market.clock.now(),
      id,
    );
    recordAdminAction(market, admin, {
      action: 'symbol_retired',
      refId: id,
      note: code,
    });
    market.publisher.changed('everyone', 'symbols');
  });
}
