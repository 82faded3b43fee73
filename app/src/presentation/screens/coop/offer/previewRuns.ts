import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { Holiday } from '@kwian/core/contract/offers/holidays';
import type { ScheduleDetail } from '@kwian/core/contract/offers/schedules';
import { bangkokDay, toIso } from '@kwian/core/format/time';
import { MINUTE_MS } from '@kwian/core/limits';
import { isSameValue } from '@kwian/core/rules/common/merge';
import { durationMinOf } from '@kwian/core/rules/offers/offers';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import {
  getRunState,
  planRuns,
  takesPlace,
  type ExistingRun,
} from '@kwian/core/rules/offers/runPlan';
import { pickSaleTerms } from '@kwian/core/rules/offers/saleTerms';
import {
  getEditedRunStartMs,
  getEditedRunTerms,
} from '@kwian/core/rules/offers/scheduleEdit';
import { repeats, type Timing } from './answers';
import type { OfferTerms } from './readOffer';

type RunTerms = OfferTerms & { durationMin: number };

export interface PreviewedRun {
  startsAt: string;
  endsAt: string;
  /** Present where an earlier edit of this run alone makes its terms differ from the schedule's. */
  ownTerms?: RunTerms;
}

export interface RunsPreview {
  runs: PreviewedRun[];
  /** Announced runs that saving would cancel. */
  cancelledRuns: Auction[];
  /** The holidays that take the place of a run. */
  skippedHolidays: Holiday[];
}

export interface PreviewInput {
  timing: Timing;
  /** Absent before the review. */
  terms?: OfferTerms;
  /** The published schedule, if this is its edit. */
  schedule?: ScheduleDetail;
  holidays: Holiday[];
  nowMs: number;
}

function pickRunTerms(source: OfferTerms, durationMin: number): RunTerms {
  const { symbolId, volumeT, minBidT, minPriceTHB, tickTHB } = source;
  return {
    ...pickSaleTerms(source),
    symbolId,
    volumeT,
    minBidT,
    minPriceTHB,
    tickTHB,
    durationMin,
  };
}

function getOwnTerms(
  { schedule, terms, timing }: PreviewInput,
  run?: Auction,
): RunTerms | undefined {
  if (!schedule || !run) return undefined;
  const after = pickRunTerms(terms ?? schedule, timing.durationMin);
  const runTerms = getEditedRunTerms(
    pickRunTerms(run, durationMinOf(run)),
    pickRunTerms(schedule, schedule.durationMin),
    after,
  );
  return isSameValue(runTerms, after) ? undefined : runTerms;
}

function previewRun(
  input: PreviewInput,
  startsAtMs: number,
  run?: Auction,
): PreviewedRun {
  const ownTerms = getOwnTerms(input, run);
  const { durationMin } = ownTerms ?? input.timing;
  return {
    startsAt: toIso(startsAtMs),
    endsAt: toIso(startsAtMs + durationMin * MINUTE_MS),
    ownTerms: input.terms && ownTerms,
  };
}

function getEditedRuns({
  schedule,
  timing,
  nowMs,
}: PreviewInput): (ExistingRun & { auction: Auction })[] {
  if (!schedule) return [];
  return [...schedule.runs, ...schedule.suspendedRuns].map(auction => {
    const day = bangkokDay(auction.startsAt);
    const startsAtMs = Date.parse(auction.startsAt);
    return {
      auction,
      day,
      startsAtMs: getEditedRunStartMs({ day, startsAtMs }, schedule, timing),
      state: getRunState(
        auction.status,
        auction.cancelCause,
        startsAtMs <= nowMs,
      ),
    };
  });
}

/** What buyers would get if the offer were sent now, by the rules that the server applies. */
export function previewRuns(input: PreviewInput): RunsPreview {
  const { timing, holidays, nowMs } = input;
  const { when } = timing;
  if (!repeats(when)) {
    const startsAtMs =
      when === 'now' ? nowMs : bangkokInstantMs(timing.day, timing.startTime);
    return {
      runs: [previewRun(input, startsAtMs)],
      cancelledRuns: [],
      skippedHolidays: [],
    };
  }
  const { days } = planRuns({
    pattern: { ...timing, recurrence: when },
    stopCause: null,
    canAddRuns: true,
    runs: getEditedRuns(input),
    holidays: new Set(holidays.map(({ day }) => day)),
    nowMs,
  });
  return {
    runs: days
      .filter(takesPlace)
      .map(({ startsAtMs, run }) =>
        previewRun(input, startsAtMs, run?.auction),
      ),
    cancelledRuns: days.flatMap(({ run, cancelCause }) =>
      cancelCause && run?.state === 'announced' ? run.auction : [],
    ),
    skippedHolidays: holidays.filter(holiday =>
      days.some(
        ({ day, cancelCause }) =>
          day === holiday.day && cancelCause === 'holiday',
      ),
    ),
  };
}
