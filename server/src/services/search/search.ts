import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';
import type { SearchField } from './documents';
import { getTotalScore, intersectIds, matchQuery } from './matchQuery';
import { getCurrentSearchIndex, toWholeNameTerm } from './searchIndex';
import { joinAdjacentWords, splitWords } from './words';

const NAME_FIELDS: SearchField[] = ['symbolName', 'cooperativeName'];

function rankIds(
  context: QueryContext,
  fields: SearchField[],
  search: string,
): string[] {
  const index = getCurrentSearchIndex(context.store);
  const words = splitWords(search);
  const matches = matchQuery({ index, fields }, words);
  const nameFields = fields.filter(field => NAME_FIELDS.includes(field));
  // The whole name, or its words in the typed order, outranks the same words apart.
  const phraseMatches = [
    toWholeNameTerm(words),
    ...joinAdjacentWords(words),
  ].map(term => index.scoreTerm(term, nameFields));
  return intersectIds(matches)
    .map(id => ({
      id,
      phraseCount: phraseMatches.filter(scores => scores.has(id)).length,
      score: getTotalScore(matches, id),
      position: index.positions.get(id) ?? 0,
    }))
    .sort(
      (a, b) =>
        b.phraseCount - a.phraseCount ||
        b.score - a.score ||
        a.position - b.position,
    )
    .map(({ id }) => id);
}

/** The ids of the matching symbols, best first. */
export const searchSymbols = (
  context: QueryContext,
  search: string,
): string[] => rankIds(context, ['symbolName', 'symbolDetails'], search);

/** The ids of the matching cooperatives, best first. */
export const searchCooperatives = (
  context: QueryContext,
  search: string,
): string[] =>
  rankIds(
    context,
    ['cooperativeName', 'province', 'commoditiesOffered'],
    search,
  );

/** One page of `rankedIds`. The cursor is an offset, since scores change with every write. */
export function toRankedPage<Item>(
  rankedIds: string[],
  { cursor, limit }: PageQuery,
  toItem: (id: string) => Item,
): Page<Item> {
  const [offset] = readCursor<[number]>(cursor, [0]);
  const ids = rankedIds.slice(offset, offset + limit + 1);
  return toPage(ids, limit, () => [offset + limit], toItem);
}
