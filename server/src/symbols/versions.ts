import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { symbolRefusals } from '@kwian/core/contract/refusals/symbols';
import type {
  Definition,
  SymbolSummary,
  SymbolVersion,
} from '@kwian/core/contract/symbols/definition';
import { toIso } from '@kwian/core/format/time';
import { DELIVERY_DAYS } from '@kwian/core/limits';
import { LRUCache } from 'lru-cache';
import type { QueryContext } from '../platform/context';

/** A symbol joined to one of its versions. */
export interface VersionRow {
  id: string;
  position: number;
  code: string;
  cooperative_id: string | null;
  retired_at: number | null;
  version: number;
  definition: string;
  defined_at: number;
}

const SELECT_VERSIONS = `
  SELECT s.id, s.position, s.code, s.cooperative_id, s.retired_at,
    v.version, v.definition, v.defined_at
  FROM symbols s JOIN symbol_versions v ON v.symbol_id = s.id`;

export const SELECT_CURRENT = `${SELECT_VERSIONS} AND v.version = s.current_version`;

export const toDefinition = (row: VersionRow): Definition =>
  JSON.parse(row.definition) as Definition;

export const toVersion = (row: VersionRow): SymbolVersion => ({
  id: row.id,
  code: row.code,
  version: row.version,
  ...toDefinition(row),
  unit: 'tonne',
  deliveryDays: DELIVERY_DAYS,
  definedAt: toIso(row.defined_at),
});

export function currentRow(
  context: QueryContext,
  symbolId: string,
): VersionRow {
  const row = context.store.get<VersionRow>(
    `${SELECT_CURRENT} WHERE s.id = ?`,
    symbolId,
  );
  if (!row) throw commonRefusals.not_found();
  return row;
}

// A version never changes once committed, and nearly every row of every list shows one.
const versions = new LRUCache<string, SymbolVersion>({ max: 5000 });

export function symbolVersion(
  context: QueryContext,
  symbolId: string,
  version: number,
): SymbolVersion {
  const key = `${symbolId} ${version}`;
  const known = versions.get(key);
  if (known) return known;
  const row = context.store.get<VersionRow>(
    `${SELECT_VERSIONS} WHERE s.id = ? AND v.version = ?`,
    symbolId,
    version,
  );
  if (!row) throw commonRefusals.not_found();
  const found = toVersion(row);
  context.store.afterCommit(() => versions.set(key, found));
  return found;
}

export function symbolSummary(
  context: QueryContext,
  symbolId: string,
  version: number,
): SymbolSummary {
  const { id, code, commodity, grade, name, weightBasis } = symbolVersion(
    context,
    symbolId,
    version,
  );
  return { id, code, version, commodity, grade, name, weightBasis };
}

/** The version that a new offer is made under. */
export function offerableSymbol(
  context: QueryContext,
  symbolId: string,
): SymbolVersion {
  const row = currentRow(context, symbolId);
  if (row.retired_at !== null) throw symbolRefusals.symbol_retired(row.code);
  return toVersion(row);
}
