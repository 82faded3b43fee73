import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import { definitionInput } from '@kwian/core/contract/symbols/definitionInput';
import type { WriteContext } from '../platform/context';
import { saveSymbol } from './saving';
import { STARTER_RICE } from './starterRice';
import { STARTER_RUBBER } from './starterRubber';

/** Gives a new market its first symbols. Their sources are in docs/symbols.md. */
export function stockStarterCatalogue(context: WriteContext): void {
  context.store.transaction(() => {
    if (context.store.get('SELECT 1 FROM symbols LIMIT 1')) return;
    for (const [code, grade] of Object.entries({
      ...STARTER_RICE,
      ...STARTER_RUBBER,
    }))
      saveSymbol(context, code, parseOrRefuse(definitionInput, grade));
  });
}
