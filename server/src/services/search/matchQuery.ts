import type { SearchField } from './documents';
import type { Scores, SearchIndex } from './searchIndex';
import { SYNONYM_TERMS } from './synonyms';
import {
  getMaxEditDistance,
  getPhrasesAt,
  getTranspositions,
  isGradeOrNumber,
  splitWords,
} from './words';

export interface SearchScope {
  readonly index: SearchIndex;
  readonly fields: SearchField[];
}

interface PhraseMatch {
  readonly phrase: string[];
  readonly scores: Scores;
}

/** Words that people add to a query, and that a name may or may not contain. */
const STOP_WORDS = new Set(
  [
    'grade class no thai province percent price the of in from and',
    'เกรด ชั้น เบอร์ พันธุ์ ไทย จังหวัด จ อำเภอ อ เปอร์เซ็นต์ ราคา จำกัด ที่ จาก ของ',
  ].flatMap(splitWords),
);
const MIN_SYNONYM_PREFIX_LENGTH = 3;
const NO_SCORES: Scores = new Map();

function sumScores(alternatives: Scores[]): Scores {
  const [first = NO_SCORES, ...others] = alternatives.filter(
    scores => scores.size > 0,
  );
  if (others.length === 0) return first;
  const totals = new Map(first);
  for (const scores of others)
    scores.forEach((score, id) =>
      totals.set(id, (totals.get(id) ?? 0) + score),
    );
  return totals;
}

/** Matches any of `names`, or a synonym. A document with the name itself scores higher. */
function scoreNames({ index, fields }: SearchScope, names: string[]): Scores {
  const terms = new Set(
    names.flatMap(name => [name, SYNONYM_TERMS.get(name) ?? name]),
  );
  return sumScores([...terms].map(term => index.scoreTerm(term, fields)));
}

/** The known names that are closest to `text`, if any is close enough. */
function findCorrections(
  { index, fields }: SearchScope,
  text: string,
): string[] {
  const isKnown = (name: string): boolean =>
    SYNONYM_TERMS.has(name) || index.scoreTerm(name, fields).size > 0;
  if (isKnown(text)) return [text];
  for (let distance = 1; distance <= getMaxEditDistance(text); distance++) {
    const corrections = [
      ...SYNONYM_TERMS.fuzzyGet(text, distance).keys(),
      ...index.findTerms(text, { fields, fuzzy: distance }),
      ...(distance === 1 ? getTranspositions(text).filter(isKnown) : []),
    ];
    if (corrections.length > 0) return corrections;
  }
  return [];
}

/** Only a word that is neither a known name nor the start of one counts as misspelt. */
function scoreWord(scope: SearchScope, word: string): Scores {
  if (isGradeOrNumber(word) || SYNONYM_TERMS.has(word) || STOP_WORDS.has(word))
    return scoreNames(scope, [word]);
  const completions =
    word.length < MIN_SYNONYM_PREFIX_LENGTH
      ? []
      : [...SYNONYM_TERMS.atPrefix(word).keys()];
  const scores = sumScores([
    scope.index.scoreTerm(word, scope.fields, { prefix: true }),
    scoreNames(scope, completions),
  ]);
  return scores.size > 0
    ? scores
    : scoreNames(scope, findCorrections(scope, word));
}

export const getTotalScore = (matches: Scores[], id: string): number =>
  matches.reduce((total, scores) => total + (scores.get(id) ?? 0), 0);

/** The ids that every one of `matches` holds. */
export function intersectIds(matches: Scores[]): string[] {
  const [smallest = NO_SCORES, ...others] = [...matches].sort(
    (a, b) => a.size - b.size,
  );
  return [...smallest.keys()].filter(id =>
    others.every(scores => scores.has(id)),
  );
}

/** Matches the words of `name` wherever they stand: ข้าวเหนียว in ข้าวเปลือกเหนียว. */
function scoreAllWords(scope: SearchScope, name: string): Scores {
  const matches = splitWords(name).map(word => scoreNames(scope, [word]));
  return new Map(
    intersectIds(matches).map(id => [id, getTotalScore(matches, id)]),
  );
}

/** Reads several words as one name. The segmenter splits a misspelt or unfinished Thai word into fragments. */
function scorePhrase(scope: SearchScope, phrase: string[]): Scores | undefined {
  const text = phrase.join('');
  if (SYNONYM_TERMS.has(text)) return scoreNames(scope, [text]);
  if (phrase.some(isGradeOrNumber)) return undefined;
  const wordScores = phrase.map(word =>
    scope.index.scoreTerm(word, scope.fields),
  );
  if (intersectIds(wordScores).length > 0) return undefined;
  // A correction must not drop a whole word, as "concentrated HA" to "concentrated" would.
  const shortened = [phrase.slice(1).join(''), phrase.slice(0, -1).join('')];
  const completions = [
    ...SYNONYM_TERMS.atPrefix(text).keys(),
    ...scope.index.findTerms(text, { fields: scope.fields, prefix: true }),
  ];
  const names =
    completions.length > 0
      ? completions
      : findCorrections(scope, text).filter(name => !shortened.includes(name));
  if (names.length === 0) return undefined;
  return sumScores([
    scoreNames(scope, names),
    ...names.map(name => scoreAllWords(scope, name)),
  ]);
}

function matchLongestPhrase(
  scope: SearchScope,
  words: string[],
  start: number,
): PhraseMatch {
  for (const phrase of getPhrasesAt(words, start).slice(0, -1)) {
    const scores = scorePhrase(scope, phrase);
    if (scores) return { phrase, scores };
  }
  const phrase = words.slice(start, start + 1);
  return { phrase, scores: scoreWord(scope, phrase.join('')) };
}

/** The documents that match each name in a query. A result has to match all of the names. */
export function matchQuery(scope: SearchScope, words: string[]): Scores[] {
  const hasOnlyStopWords = words.every(word => STOP_WORDS.has(word));
  const matches = new Map<string, Scores>();
  for (let start = 0; start < words.length;) {
    const { phrase, scores } = matchLongestPhrase(scope, words, start);
    const name = phrase.join('');
    start += phrase.length;
    if (STOP_WORDS.has(name) && !hasOnlyStopWords) continue;
    if (scores.size === 0) return [scores];
    matches.set(name, scores);
  }
  return [...matches.values()];
}
