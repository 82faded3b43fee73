import type { Definition } from '@kwian/core/contract/symbols/definition';
import { termsKey } from '@kwian/core/rules/symbols/symbolIdentity';
import type { Actor, Seller } from '../platform/actor';
import type { WriteContext } from '../platform/context';
import { newId } from '../platform/database/ids';

interface NewVersion {
  id: string;
  version: number;
  definition: Definition;
}

/** Adds a version and makes it the symbol's current one. */
export function saveVersion(
  context: WriteContext,
  { id, version, definition }: NewVersion,
  author?: Actor,
): void {
  context.store.run(
    `INSERT INTO symbol_versions (symbol_id, version, definition, defined_by, defined_at)
     VALUES (?, ?, ?, ?, ?)`,
    id,
    version,
    JSON.stringify(definition),
    author?.userId,
    context.clock.now(),
  );
  context.store.run(
    'UPDATE symbols SET current_version = ?, terms_key = ? WHERE id = ?',
    version,
    termsKey(definition),
    id,
  );
}

/** Returns the new symbol's id. Without an author it is the market's own. */
export function saveSymbol(
  context: WriteContext,
  code: string,
  definition: Definition,
  author?: Seller,
): string {
  const id = newId();
  context.store.run(
    `INSERT INTO symbols (id, position, code, commodity, cooperative_id)
     SELECT ?, coalesce(max(position), 0) + 1, ?, ?, ? FROM symbols`,
    id,
    code,
    definition.commodity,
    author?.cooperativeId,
  );
  saveVersion(context, { id, version: 1, definition }, author);
  return id;
}
