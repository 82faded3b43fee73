import { isDeepStrictEqual } from 'node:util';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { symbolRefusals } from '@kwian/core/contract/refusals/symbols';
import type { Definition } from '@kwian/core/contract/symbols/definition';
import { MAX_SYMBOLS_PER_COOPERATIVE } from '@kwian/core/contract/symbols/symbols';
import {
  canChangeGoods,
  findGoodsChange,
  findImmutableChange,
} from '@kwian/core/rules/symbols/revision';
import type { Admin, Seller } from '../platform/actor';
import type { QueryContext, WriteContext } from '../platform/context';
import { recordAdminAction } from '../services/auditLog/auditLog';
import { findMatch, freeCode, isCodeTaken } from './likeness';
import { isOwnerOrAdmin, isReservedForAdmins } from './reading';
import { saveSymbol, saveVersion } from './saving';
import { getSymbolUsage } from './usage';
import { currentRow, toDefinition, type VersionRow } from './versions';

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

function refuseForbiddenRevision(
  context: QueryContext,
  author: Seller | Admin,
  row: VersionRow,
  revised: Definition,
): void {
  const usage = getSymbolUsage(context, row);
  if (isReservedForAdmins(usage, author))
    throw symbolRefusals.symbol_shared(row.code);
  const current = toDefinition(row);
  const immutableField = findImmutableChange(current, revised);
  if (immutableField) throw symbolRefusals.needs_new_symbol(immutableField);
  const goodsField = findGoodsChange(current, revised);
  if (goodsField && !canChangeGoods(author.role, usage))
    throw symbolRefusals.goods_locked(row.code, goodsField);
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
    if (!isOwnerOrAdmin(row, author)) throw commonRefusals.not_found();
    if (row.retired_at !== null) throw symbolRefusals.symbol_retired(code);
    if (isDeepStrictEqual(toDefinition(row), definition)) return;
    if ((basedOn ?? version) !== version) throw symbolRefusals.symbol_changed();
    refuseForbiddenRevision(context, author, row, definition);
    refuseDuplicate(context, definition, id);

    saveVersion(context, { id, version: version + 1, definition }, author);
    recordAdminAction(context, author, {
      action: 'symbol_revised',
      refId: id,
      note: `${code} v${version + 1}`,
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
