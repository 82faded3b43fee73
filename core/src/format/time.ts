import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/th.js';
import buddhistEra from 'dayjs/plugin/buddhistEra.js';
import utc from 'dayjs/plugin/utc.js';
import type { Language, Localized } from '../language';
import { HOUR_MS } from '../limits';

dayjs.extend(utc);
dayjs.extend(buddhistEra);

/** Milliseconds since the epoch, or an ISO 8601 time. */
export type Instant = number | string;

const BANGKOK_OFFSET_MS = 7 * HOUR_MS;

const PATTERNS = {
  time: { en: 'HH:mm', th: 'HH:mm [น.]' },
  timeWithSeconds: { en: 'HH:mm:ss', th: 'HH:mm:ss' },
  date: { en: 'D MMM YYYY', th: 'D MMM BBBB' },
  dateTime: { en: 'D MMM YYYY, HH:mm', th: 'D MMM BBBB HH:mm [น.]' },
  day: { en: 'ddd D MMM', th: 'dd D MMM' },
  dayTime: { en: 'ddd D MMM, HH:mm', th: 'dd D MMM HH:mm [น.]' },
  weekday: { en: 'dddd', th: '[วัน]dddd' },
} satisfies Record<string, Localized>;

export type TimeStyle = keyof typeof PATTERNS;

// Thailand keeps no summer time, and dayjs's timezone plugin misreads dates on Hermes.
const inBangkok = (instant: Instant): Dayjs =>
  dayjs.utc(instant).add(BANGKOK_OFFSET_MS, 'ms');

export const formatBangkok = (
  instant: Instant,
  style: TimeStyle,
  language: Language,
): string =>
  inBangkok(instant).locale(language).format(PATTERNS[style][language]);

/** "2027-02-01 09:30" in Bangkok: the one form that sorts, and that spreadsheets read in every locale. */
export const bangkokStamp = (instant: Instant): string =>
  toIso(new Date(instant).getTime() + BANGKOK_OFFSET_MS)
    .slice(0, 16)
    .replace('T', ' ');

/** The Bangkok calendar day of an instant, as YYYY-MM-DD. */
export const bangkokDay = (instant: Instant): string =>
  inBangkok(instant).format('YYYY-MM-DD');

export const bangkokDayStartMs = (day: string): number =>
  dayjs.utc(day).valueOf() - BANGKOK_OFFSET_MS;

export const toIso = (ms: number): string => new Date(ms).toISOString();

export const toIsoOrNull = (ms: number | null): string | null =>
  ms === null ? null : toIso(ms);
