import { LRUCache } from 'lru-cache';
import MiniSearch, { type SearchOptions } from 'minisearch';
import type { ReadStore } from '../../platform/database/store';
import {
  DOCUMENT_READERS,
  FIELD_BOOSTS,
  type SearchDocument,
  type SearchField,
} from './documents';
import { findSynonymTerms } from './synonyms';
import { joinAdjacentWords, splitWords } from './words';

/** Relevance by document id. */
export type Scores = ReadonlyMap<string, number>;

interface ChangeRow {
  seq: number;
  kind: keyof typeof DOCUMENT_READERS;
  ref_id: string;
}

const NO_LIMIT = -1;

/** The index term of a whole name or code. Its prefix is longer than any forgiven edit distance. */
export const toWholeNameTerm = (words: string[]): string =>
  `===${words.join(' ')}`;

function getIndexTerms(name: string): string[] {
  const words = splitWords(name);
  return [
    ...words,
    ...words.map(word => word.replace('%', '')),
    ...joinAdjacentWords(words),
    ...findSynonymTerms(words),
    toWholeNameTerm(words),
  ];
}

/** The symbols and cooperatives of one database. It follows `search_changes`, which triggers fill. */
export class SearchIndex {
  readonly symbolIdsByCooperative = new Map<string, string[]>();
  readonly positions = new Map<string, number>();
  private lastSeq = 0;
  // A common word matches thousands of documents, which takes milliseconds to score.
  private readonly scoreCache = new LRUCache<string, Scores>({ max: 200 });
  private readonly documents = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: text => [...new Set(text.split('\n').flatMap(getIndexTerms))],
    searchOptions: {
      tokenize: term => [term],
      boost: FIELD_BOOSTS,
      // With b = 0, a longer name is no worse a match.
      bm25: { k: 1.2, b: 0, d: 0.5 },
    },
  });

  constructor(private readonly store: ReadStore) {}

  /** Returns the number of documents indexed. Must run outside a transaction. */
  applyChanges(limit = NO_LIMIT): number {
    const changes = this.store.all<ChangeRow>(
      'SELECT seq, kind, ref_id FROM search_changes WHERE seq > ? ORDER BY seq LIMIT ?',
      this.lastSeq,
      limit,
    );
    for (const { seq, kind, ref_id: id } of changes) {
      const document = DOCUMENT_READERS[kind](this.store, id);
      if (this.documents.has(id)) this.documents.replace(document);
      else this.documents.add(document);
      this.positions.set(id, document.position);
      if (document.symbolIds)
        this.symbolIdsByCooperative.set(id, document.symbolIds);
      this.scoreCache.clear();
      this.lastSeq = seq;
    }
    return changes.length;
  }

  scoreTerm(
    term: string,
    fields: SearchField[],
    { prefix = false }: Pick<SearchOptions, 'prefix'> = {},
  ): Scores {
    const key = JSON.stringify([term, fields, prefix]);
    const cached = this.scoreCache.get(key);
    if (cached) return cached;
    const results = this.documents.search(term, { fields, prefix });
    const scores = new Map(
      results.map(({ id, score }) => [id as string, score]),
    );
    if (scores.size > 0) this.scoreCache.set(key, scores);
    return scores;
  }

  /** The indexed terms that `word` begins, or is within an edit distance of. */
  findTerms(
    word: string,
    options: Pick<SearchOptions, 'fields' | 'prefix' | 'fuzzy'>,
  ): string[] {
    const results = this.documents.search(word, options);
    return [...new Set(results.flatMap(result => result.terms))];
  }
}

const indexByStore = new WeakMap<ReadStore, SearchIndex>();

export function getSearchIndex(store: ReadStore): SearchIndex {
  const index = indexByStore.get(store) ?? new SearchIndex(store);
  indexByStore.set(store, index);
  return index;
}

/** The index with every committed write applied. It never reads what may still roll back. */
export function getCurrentSearchIndex(store: ReadStore): SearchIndex {
  const index = getSearchIndex(store);
  store.afterCommit(() => index.applyChanges());
  return index;
}
