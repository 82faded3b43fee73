import { plainDigits, searchKey } from '@kwian/core/rules/common/typedInput';

const SEGMENTER = new Intl.Segmenter('th', { granularity: 'word' });
const THAI = /\p{sc=Thai}/u;
/** A run of Thai, a number, or a run of other letters, so that "rss3" is two words. */
const RUN = /\p{sc=Thai}+|\d+(?:\.\d+)?%?|[^\P{L}\p{sc=Thai}]+/gu;
const IGNORED_MARKS = /[ฯๆ]|['’]s\b/g;
/** A letter under a thanthakhat is not pronounced, so people omit or mistake it. */
const SILENT_LETTER = /(?<=.)[ก-ฮ][\u0E34\u0E38]?\u0E4C/g;
/** The segmenter would split เกรดบี in the middle of this word. */
const GRADE_WORD = /เกรด/g;
const GRADE_OR_NUMBER = /^(?:\d.*|([a-z])\1*|[ivx]+)$/;

const segmentRun = (run: string): string[] =>
  THAI.test(run)
    ? Array.from(SEGMENTER.segment(run), ({ segment }) => segment)
    : [run];

/** The normalised words of a text or a query, in order. */
export function splitWords(text: string): string[] {
  const runs =
    plainDigits(text)
      .replace(IGNORED_MARKS, ' ')
      .replace(GRADE_WORD, ' $& ')
      .match(RUN) ?? [];
  return runs
    .map(searchKey)
    .flatMap(segmentRun)
    .map(word => word.replace(SILENT_LETTER, ''));
}

/** "3", "10%", "a", "aa" or "ii": one character more or less names other goods. */
export const isGradeOrNumber = (word: string): boolean =>
  GRADE_OR_NUMBER.test(word);

/** Each two neighbours as one word. Place names are written both ways: "Hat Yai" and "Hatyai". */
export const joinAdjacentWords = (words: string[]): string[] =>
  words
    .slice(1)
    .map((_, index) => words.slice(index, index + 2))
    .filter(pair => !pair.some(isGradeOrNumber))
    .map(pair => pair.join(''));

/** The edit distance that still counts as a misspelling of `word`. */
export function getMaxEditDistance(word: string): number {
  if (word.length < (THAI.test(word) ? 3 : 4)) return 0;
  return word.length < 9 ? 1 : 2;
}

/** `word` with each pair of adjacent characters swapped. Edit distance counts a swap as two. */
export const getTranspositions = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2),
  );

const MAX_PHRASE_WORDS = 5;

/** The phrases that begin at `words[start]`, longest first. */
export function getPhrasesAt(words: string[], start: number): string[][] {
  const longest = words.slice(start, start + MAX_PHRASE_WORDS);
  return longest.map((_, index) => longest.slice(0, longest.length - index));
}
