import dayjs from 'dayjs';
import 'dayjs/locale/th.js';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import { plainDigits } from './typedInput';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

export const BUDDHIST_ERA_OFFSET = 543;
const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;

/** Figures alone are never read month first, which nobody in Thailand writes. */
const FORMATS = ['YYYY M D', 'D M YYYY', 'D MMM YYYY', 'MMM D YYYY'];

const TRAILING_TIME =
  /[\s,]+(?:เวลา\s*)?\d\d?(?:(?::\d\d){1,2}|[:.]\d\d\s*น\.?)$/;

const normalizeWords = (words: string): string =>
  words.toLowerCase().replace(/[\s.,/\p{Pd}]/gu, '');

/** Each name of `date` in `formats`, in both languages. */
const getNames = (date: dayjs.Dayjs, formats: string[]): string[] =>
  ['en', 'th'].flatMap(language =>
    formats.map(format => normalizeWords(date.locale(language).format(format))),
  );

const EPOCH = dayjs.utc(0);

/** In speech a Thai month loses its last syllable: ธันวา for ธันวาคม. */
const THAI_MONTH_ENDING = /(?:คม|ยน|พันธ์)$/;

/** The English abbreviation of each month, by any of its names. */
const MONTHS = new Map(
  Array.from({ length: 12 }, (_, index) => EPOCH.month(index)).flatMap(month =>
    getNames(month, ['MMMM', 'MMM'])
      .flatMap(name => [name, name.replace(THAI_MONTH_ENDING, '')])
      .map(name => [name, month.format('MMM')] as const),
  ),
)
  .set('sept', 'Sep')
  // A common misspelling of July.
  .set('กรกฏาคม', 'Jul');

const WEEKDAYS = Array.from({ length: 7 }, (_, index) =>
  getNames(EPOCH.day(index), ['dddd', 'ddd', 'dd']),
).flat();

/** What may stand between two figures of a date. Captures the month. */
const WORDS = new RegExp(
  `^(?:วัน)?(?:${WEEKDAYS.join('|')})?(?:ที่|st|nd|rd|th)?(?:เดือน|of)?` +
    `(${[...MONTHS.keys()].join('|')})?(?:ปี)?(?:พศ|พุทธศักราช|be|คศ|ad|ce)?$`,
);

function toCommonEra(year: number, words: string): number {
  const isMarkedBuddhist = /พศ|พุทธศักราช|be(?:\d|$)/.test(words);
  const isMarkedCommon = /คศ|(?:ad|ce)(?:\d|$)/.test(words);
  const isBuddhist = isMarkedBuddhist || (year > LAST_YEAR && !isMarkedCommon);
  return isBuddhist ? year - BUDDHIST_ERA_OFFSET : year;
}

/** Rewrites a date in one of FORMATS. Words that are no part of a date are left in. */
function normalizeDay(typed: string): string {
  const text = plainDigits(typed).replace(TRAILING_TIME, '');
  return (text.match(/\d+|\D+/g) ?? [])
    .flatMap(part => {
      // Before parsing, because 29 February exists by the year of the common era.
      if (/^\d{4}$/.test(part))
        return toCommonEra(Number(part), normalizeWords(text));
      if (/^\d/.test(part)) return Number(part);
      const match = WORDS.exec(normalizeWords(part));
      return match ? (MONTHS.get(match[1] ?? '') ?? []) : part;
    })
    .join(' ');
}

/** Reads a date in figures or with its month in words, in either era, as YYYY-MM-DD. */
export function readDay(typed: string): string | undefined {
  const text = normalizeDay(typed);
  for (const format of FORMATS) {
    const day = dayjs.utc(text, format, true);
    if (day.isValid() && day.year() >= FIRST_YEAR && day.year() <= LAST_YEAR)
      return day.format('YYYY-MM-DD');
  }
  return undefined;
}
