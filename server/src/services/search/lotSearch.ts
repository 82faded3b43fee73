import type { QueryContext } from '../../platform/context';
import type { SearchField } from './documents';
import { matchQuery } from './matchQuery';
import { getCurrentSearchIndex } from './searchIndex';
import { splitWords } from './words';

const LOT_FIELDS: SearchField[] = [
  'symbolName',
  'symbolDetails',
  'cooperativeName',
  'province',
];

export interface LotSearch {
  readonly symbolCount: number;
  readonly cooperativeCount: number;
  /** The named parameters of `buildLotCondition`. */
  readonly values: Record<string, string>;
}

/** SQL that holds for the rows of `auctions`, under `alias`, that a `LotSearch` matches. */
export const buildLotCondition = (alias: string): string =>
  `(${alias}.cooperative_id IN (SELECT value FROM json_each(@searchCooperativeIds))
    AND ${alias}.symbol_id IN (SELECT value FROM json_each(@searchSymbolIds))
    AND ${alias}.cooperative_id || ${alias}.symbol_id NOT IN (SELECT value FROM json_each(@searchExcludedPairs)))`;

/** Finds the lots whose goods, cooperative and province hold every word of `search` between them. */
export function searchLots(
  context: QueryContext,
  search: string,
  isSymbolAllowed: (symbolId: string) => boolean = () => true,
): LotSearch {
  const index = getCurrentSearchIndex(context.store);
  const matches = matchQuery({ index, fields: LOT_FIELDS }, splitWords(search));
  const symbolIds = new Set<string>();
  const unmatchedByCooperative = new Map<string, string[]>();

  for (const [cooperativeId, offeredIds] of index.symbolIdsByCooperative) {
    const remaining = matches.filter(scores => !scores.has(cooperativeId));
    const allowedIds = offeredIds.filter(isSymbolAllowed);
    const unmatchedIds: string[] = [];
    for (const id of allowedIds) {
      if (matches.length > 0 && remaining.every(scores => scores.has(id)))
        symbolIds.add(id);
      else unmatchedIds.push(id);
    }
    if (unmatchedIds.length < allowedIds.length)
      unmatchedByCooperative.set(cooperativeId, unmatchedIds);
  }

  // Two id lists and their few exceptions are far shorter than the list of matching pairs.
  const excludedPairs = [...unmatchedByCooperative].flatMap(
    ([cooperativeId, ids]) =>
      ids.filter(id => symbolIds.has(id)).map(id => cooperativeId + id),
  );
  return {
    symbolCount: symbolIds.size,
    cooperativeCount: unmatchedByCooperative.size,
    values: {
      searchCooperativeIds: JSON.stringify([...unmatchedByCooperative.keys()]),
      searchSymbolIds: JSON.stringify([...symbolIds]),
      searchExcludedPairs: JSON.stringify(excludedPairs),
    },
  };
}
