import { formatRunPattern } from '@kwian/core/format/runPattern';
import { MINUTE_MS } from '@kwian/core/limits';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/useFormat';
import type { Timing } from '../answers';

/** "Every Friday at 09:00, for 30 min" */
export function useTimingWords(timing: Timing): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { when, day, startTime, durationMin } = timing;

  function opening(): string {
    if (when === 'now') return t('offer.timing.atOnce');
    if (when === 'once')
      return format.time(bangkokInstantMs(day, startTime), 'dayTime');
    return formatRunPattern({ ...timing, recurrence: when }, format.language);
  }

  return t('offer.timing.summary', {
    opening: opening(),
    duration: format.duration(durationMin * MINUTE_MS),
  });
}
