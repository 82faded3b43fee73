import { MINUTE_MS } from '@kwian/core/limits';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/useFormat';
import type { Timing } from '../answers';
import { useRuns } from './useRuns';

/** "Every Friday at 09:00 · 30 min" */
export function useTimingWords(timing: Timing): string {
  const { t } = useTranslation();
  const format = useFormat();
  const [opens] = useRuns(timing).runs.map(({ startsAt }) => {
    const time = format.time(startsAt);
    return {
      now: t('offer.timing.atOnce'),
      once: format.time(startsAt, 'dayTime'),
      daily: t('offer.timing.dailyAt', { time }),
      weekly: t('offer.timing.weeklyAt', {
        weekday: format.time(startsAt, 'weekday'),
        time,
      }),
    }[timing.when];
  });
  return format.join(opens, format.duration(timing.durationMin * MINUTE_MS));
}
