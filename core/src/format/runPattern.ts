import type { Language } from '../language';
import { DAY_MS } from '../limits';
import { bangkokInstantMs, type RunPattern } from '../rules/offers/runDays';
import { formatBangkok } from './time';

const A_SUNDAY = '2023-01-01';

/** 0 is Sunday. */
export const formatWeekday = (weekday: number, language: Language): string =>
  formatBangkok(Date.parse(A_SUNDAY) + weekday * DAY_MS, 'weekday', language);

/** "Every Friday at 10:00" */
export function formatRunPattern(
  { recurrence, weekday, startTime }: RunPattern,
  language: Language,
): string {
  const time = formatBangkok(
    bangkokInstantMs(A_SUNDAY, startTime),
    'time',
    language,
  );
  const day =
    recurrence === 'weekly' && typeof weekday === 'number'
      ? formatWeekday(weekday, language)
      : { en: 'day', th: 'วัน' }[language];
  return { en: `Every ${day} at ${time}`, th: `ทุก${day} ${time}` }[language];
}
