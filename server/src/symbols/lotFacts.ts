import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import { toLotFacts } from '@kwian/core/format/lotName';
import type { QueryContext } from '../platform/context';
import { symbolSummary } from './versions';

interface LotFactsRow {
  lot_number: number;
  symbol_id: string;
  symbol_version: number;
  cooperative_name: string;
}

export function getLotFacts(
  context: QueryContext,
  auctionId: string,
): LotFacts {
  const row = context.store.get<LotFactsRow>(
    `SELECT lot_number, symbol_id, symbol_version, c.name AS cooperative_name
     FROM auctions a JOIN cooperatives c ON c.id = a.cooperative_id WHERE a.id = ?`,
    auctionId,
  );
  if (!row) throw commonRefusals.not_found();
  return toLotFacts({
    lotNumber: row.lot_number,
    symbol: symbolSummary(context, row.symbol_id, row.symbol_version),
    cooperative: { name: row.cooperative_name },
  });
}
