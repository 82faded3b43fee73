import { formatRunPattern } from '@kwian/core/format/runPattern';
import { MINUTE_MS } from '@kwian/core/limits';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormat, type Format } from '../../../../i18n/useFormat';
import type { Timing } from '../answers';

/** "Every Friday at 09:00" */
export function formatOpening(
  t: TFunction,
  format: Format,
  {
    when,
    day,
    weekday,
    startTime,
  }: Pick<Timing, 'when' | 'day' | 'weekday' | 'startTime'>,
): string {
  if (when === 'now') return t('offer.timing.atOnce');
  if (when === 'once')
    return format.time(bangkokInstantMs(day, startTime), 'dayTime');
  return formatRunPattern(
    { recurrence: when, weekday, startTime },
    format.language,
  );
}

/** "Every Friday at 09:00, for 30 min" */
export function useTimingWords(timing: Timing): string {
  const { t } = useTranslation();
  const format = useFormat();
  return t('offer.timing.summary', {
    opening: formatOpening(t, format, timing),
    duration: format.duration(timing.durationMin * MINUTE_MS),
  });
}
