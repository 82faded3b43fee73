import SearchableMap from 'minisearch/SearchableMap';
import { PROVINCE_NAMES } from './provinceNames';
import { BROADER_NAMES, TRADE_NAMES } from './tradeNames';
import { getPhrasesAt, splitWords } from './words';

/** Maps each name, written without spaces, to the index term that its synonyms share. */
export const SYNONYM_TERMS = new SearchableMap<string>();
for (const [index, names] of [...TRADE_NAMES, ...PROVINCE_NAMES].entries()) {
  for (const name of names)
    SYNONYM_TERMS.set(splitWords(name).join(''), `#${index}`);
}

const findTerm = (name: string): string | undefined =>
  SYNONYM_TERMS.get(splitWords(name).join(''));

const BROADER_TERMS = new Map(
  BROADER_NAMES.map(([name, broaderName]) => [
    findTerm(name),
    findTerm(broaderName),
  ]),
);

/** Takes the longest name at each position, so that ขาวดอกมะลิ is Hom Mali and not white rice. */
export function findSynonymTerms(words: string[]): string[] {
  const terms: string[] = [];
  for (let start = 0; start < words.length;) {
    const phrase = getPhrasesAt(words, start).find(candidate =>
      SYNONYM_TERMS.has(candidate.join('')),
    );
    const term = phrase && SYNONYM_TERMS.get(phrase.join(''));
    if (term) terms.push(term);
    start += phrase?.length ?? 1;
  }
  return terms.flatMap(term => [term, BROADER_TERMS.get(term) ?? term]);
}
