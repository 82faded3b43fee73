import {
  holidayRoutes,
  MAX_COMING_HOLIDAYS,
} from '@kwian/core/contract/offers/holidays';
import { toIso } from '@kwian/core/format/time';
import { MINUTE_MS } from '@kwian/core/limits';
import {
  bangkokInstantMs,
  nextRunStarts,
} from '@kwian/core/rules/offers/runDays';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useServerNow } from '../../../../hooks/connection/useServerNow';
import { repeats, type Timing } from '../answers';

const RUNS_SHOWN = 4;

export interface Run {
  startsAt: string;
  endsAt: string;
}

function startsOf(timing: Timing, nowMs: number, holidays: string[]): number[] {
  const { when } = timing;
  if (repeats(when))
    return nextRunStarts(
      { ...timing, recurrence: when, skipsHolidays: true },
      nowMs,
      new Set([...timing.spentDays, ...holidays]),
      RUNS_SHOWN,
    );
  return [
    when === 'now' ? nowMs : bangkokInstantMs(timing.day, timing.startTime),
  ];
}

/** When bidding would open and close if the offer were published now. */
export function useRuns(timing: Timing): {
  runs: Run[];
  mayHitHoliday: boolean;
} {
  const nowMs = useServerNow(MINUTE_MS);
  const heedsHolidays = repeats(timing.when) && timing.skipsHolidays;
  const { data, isFetching } = useApiQuery(
    holidayRoutes.list,
    { query: { limit: MAX_COMING_HOLIDAYS } },
    { enabled: heedsHolidays },
  );
  const holidays =
    heedsHolidays && data ? data.items.map(holiday => holiday.day) : [];
  return {
    runs: startsOf(timing, nowMs, holidays).map(startMs => ({
      startsAt: toIso(startMs),
      endsAt: toIso(startMs + timing.durationMin * MINUTE_MS),
    })),
    mayHitHoliday: heedsHolidays && !data && !isFetching,
  };
}
