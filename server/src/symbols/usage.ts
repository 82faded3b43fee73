import type { SymbolUsage } from '@kwian/core/contract/symbols/symbols';
import type { QueryContext } from '../platform/context';
import type { VersionRow } from './versions';

export function getSymbolUsage(
  context: QueryContext,
  symbol: VersionRow,
): SymbolUsage {
  // Of two cooperatives, at least one is not the owner.
  const uses = context.store.all<{ cooperative_id: string }>(
    'SELECT cooperative_id FROM symbol_uses WHERE symbol_id = ? LIMIT 2',
    symbol.id,
  );
  if (uses.length === 0) return 'unused';
  return uses.every(use => use.cooperative_id === symbol.cooperative_id)
    ? 'owner_only'
    : 'shared';
}
