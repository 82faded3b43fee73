import { isDeepStrictEqual } from 'node:util';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { symbolRefusals } from '@kwian/core/contract/refusals/symbols';
import type { Definition } from '@kwian/core/contract/symbols/definition';
import { MAX_SYMBOLS_PER_COOPERATIVE } from '@kwian/core/contract/symbols/symbols';
import type { Admin, Seller } from '../platform/actor';
import type { QueryContext, WriteContext } from '../platform/context';
import { recordAdminAction } from '../services/auditLog/auditLog';
import { findMatch, freeCode, isCodeTaken } from './likeness';
import { isKeptBy } from './reading';
import { saveSymbol, saveVersion } from './saving';
import { currentRow, toDefinition } from './versions';

// Prices from before and after a change to these could not be compared.
const KEPT_BY_REVISIONS = ['commodity', 'form', 'weightBasis'] as const;

function refuseOverAllowance(
  context: QueryContext,
  cooperativeId: string,
): void {
  const kept = context.store.all(
    'SELECT 1 FROM symbols WHERE cooperative_id = ? AND retired_at IS NULL',
    cooperativeId,
  );
  if (kept.length >= MAX_SYMBOLS_PER_COOPERATIVE)
    throw symbolRefusals.too_many_symbols(MAX_SYMBOLS_PER_COOPERATIVE);
}

function refuseDuplicate(
  context: QueryContext,
  definition: Definition,
  ownId?: string,
): void {
  const match = findMatch(context, definition);
  if (match && match.id !== ownId)
    throw symbolRefusals.symbol_exists(match.id, match.code);
}

/** Returns the new symbol's id. */
export function defineSymbol(
  context: WriteContext,
  seller: Seller,
  { code, ...definition }: Definition & { code?: string },
): string {
  return context.store.transaction(() => {
    refuseDuplicate(context, definition);
    refuseOverAllowance(context, seller.cooperativeId);
    const suggested = freeCode(context, definition);
    if (code && isCodeTaken(context, code))
      throw symbolRefusals.code_taken(code, suggested);
    return saveSymbol(context, code ?? suggested, definition, seller);
  });
}

/** Sending the current definition again adds no version, so a retry is safe. */
export function reviseSymbol(
  context: WriteContext,
  author: Seller | Admin,
  symbolId: string,
  { version: basedOn, ...definition }: Definition & { version?: number },
): void {
  context.store.transaction(() => {
    const row = currentRow(context, symbolId);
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
    refuseDuplicate(context, definition, id);

    saveVersion(
      context,
      { id, code, version: version + 1, definition },
      author,
    );
    if (author.role === 'admin')
      recordAdminAction(context, author, {
        action: 'symbol_revised',
        refId: id,
        note: code,
      });
  });
}

export function retireSymbol(
  context: WriteContext,
  admin: Admin,
  symbolId: string,
): void {
  context.store.transaction(() => {
    const { id, code, retired_at } = currentRow(context, symbolId);
    if (retired_at !== null) return;
    context.store.run(
      'UPDATE symbols SET retired_at = ? WHERE id = ?',
      context.clock.now(),
      id,
    );
    recordAdminAction(context, admin, {
      action: 'symbol_retired',
      refId: id,
      note: code,
    });
  });
}
