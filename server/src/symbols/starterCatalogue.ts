import { parseOrRefuse } from '@kwian/core/contract/issues';
import { definitionInput } from '@kwian/core/contract/definitionInput';
import type { Market } from '../market';
import { saveSymbol } from './saving';
import { STARTER_RICE } from './starterRice';
import { STARTER_RUBBER } from './starterRubber';

/** Gives a new market its first symbols. Their sources are in docs/symbols.md. */
export function stockStarterCatalogue(market: Market): void {
  market.store.transaction(() => {
    if (market.store.get('SELECT 1 FROM symbols LIMIT 1')) return;
    for (const [code, grade] of Object.entries({
      ...STARTER_RICE,
      ...STARTER_RUBBER,
    }))
      saveSymbol(market, code, parseOrRefuse(definitionInput, grade));
  });
}
