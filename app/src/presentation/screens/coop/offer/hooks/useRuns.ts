import {
  holidayRoutes,
  MAX_COMING_HOLIDAYS,
} from '@kwian/core/contract/offers/holidays';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { MINUTE_MS } from '@kwian/core/limits';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useServerNow } from '../../../../hooks/connection/useServerNow';
import { repeats, type Timing } from '../answers';
import type { Purpose } from '../offerDraft';
import { previewRuns, type RunsPreview } from '../previewRuns';
import type { OfferTerms } from '../readOffer';

export interface Runs extends RunsPreview {
  /** The holidays have not loaded. */
  mayHitHoliday: boolean;
  /** The runs wait for the edited schedule to be resumed. */
  isPaused: boolean;
}

export function useRuns(
  purpose: Purpose,
  timing: Timing,
  terms?: OfferTerms,
): Runs {
  const nowMs = useServerNow(MINUTE_MS);
  const skipsHolidays = repeats(timing.when) && timing.skipsHolidays;
  const holidays = useApiQuery(
    holidayRoutes.list,
    { query: { limit: MAX_COMING_HOLIDAYS } },
    { enabled: skipsHolidays },
  );
  const isScheduleEdit = purpose.kind === 'schedule';
  const schedule = useApiQuery(
    scheduleRoutes.get,
    { params: { id: isScheduleEdit ? purpose.id : '' } },
    { enabled: isScheduleEdit },
  ).data;
  return {
    ...previewRuns({
      timing,
      terms,
      schedule,
      holidays: holidays.data?.items ?? [],
      nowMs,
    }),
    mayHitHoliday: skipsHolidays && !holidays.data && !holidays.isFetching,
    isPaused: schedule?.state === 'paused',
  };
}
