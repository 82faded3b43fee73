import { z } from 'zod';
import { auctionSchema } from '../auctions/auctions';
import { saleTermsSchema } from '../auctions/saleTerms';
import { baseRevision, id, instant, optional } from '../common/fields';
import { saying } from '../common/issues';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import { symbolSummarySchema } from '../symbols/definition';
import { holidaySchema } from './holidays';
import {
  checkSmallestBid,
  checkTick,
  commitmentSchema,
  evidenceFields,
  MINUTES_PER_DAY,
  termsFields,
  timeOfDay,
} from './offerTerms';

export const MAX_SCHEDULES_PER_COOPERATIVE = 100;

export const recurrence = z.enum(['daily', 'weekly']);
export type Recurrence = z.output<typeof recurrence>;

const scheduleState = z.enum(['active', 'paused', 'ended']);
export type ScheduleState = z.output<typeof scheduleState>;

/** The terms of every run. Editing a schedule takes these alone. */
const scheduleTermsInput = termsFields
  .extend({
    recurrence,
    /** 0 is Sunday. A daily schedule ignores it. */
    weekday: optional(z.number().int().min(0).max(6)),
    startTime: timeOfDay,
    skipsHolidays: optional(z.boolean()),
  })
  .superRefine(checkSmallestBid)
  .superRefine(checkTick)
  .refine(
    terms => terms.recurrence === 'daily' || terms.weekday !== undefined,
    saying({ en: 'Choose a day of the week', th: 'กรุณาเลือกวันในสัปดาห์' }, [
      'weekday',
    ]),
  )
  .refine(
    terms =>
      terms.recurrence === 'weekly' || terms.durationMin <= MINUTES_PER_DAY,
    saying(
      {
        en: 'A daily auction can last at most 24 hours',
        th: 'การประมูลรายวันเปิดได้ไม่เกินรอบละ 24 ชั่วโมง',
      },
      ['durationMin'],
    ),
  );
export type ScheduleTermsInput = z.output<typeof scheduleTermsInput>;

const scheduleEditInput = scheduleTermsInput.safeExtend({
  revision: baseRevision,
});
export type ScheduleEditInput = z.output<typeof scheduleEditInput>;

/** Photos and measurements go to the first run only. */
export const scheduleInput = scheduleTermsInput.safeExtend(
  evidenceFields.shape,
);
export type ScheduleInput = z.output<typeof scheduleInput>;

const scheduleSchema = z.object({
  id,
  cooperativeId: id,
  symbolId: id,
  symbol: symbolSummarySchema,
  /** Runs keep the version that was committed to until the schedule is edited. */
  symbolWasRevised: z.boolean(),
  state: scheduleState,
  recurrence,
  weekday: z.number().int().nullable(),
  startTime: z.string(),
  durationMin: z.number().int(),
  skipsHolidays: z.boolean(),
  volumeT: z.number(),
  minBidT: z.number(),
  minPriceTHB: z.number().int(),
  tickTHB: z.number().int(),
  ...saleTermsSchema.shape,
  cropYear: z.string().nullable(),
  note: z.string().nullable(),
  nextRunAt: instant.nullable(),
});
export type Schedule = z.output<typeof scheduleSchema>;

const scheduleDetailSchema = scheduleSchema.extend({
  /** An edit that sends it is merged with those made since. */
  revision: z.int(),
  commitment: commitmentSchema,
  /** From today on, soonest first. One that was skipped or falls on a holiday is listed as cancelled. */
  runs: z.array(auctionSchema),
  /** Cancelled by a pause or a change of days. Each returns if the schedule runs on its day again. */
  suspendedRuns: z.array(auctionSchema),
  /** The holidays that take the place of a coming run. */
  holidays: z.array(holidaySchema),
});
export type ScheduleDetail = z.output<typeof scheduleDetailSchema>;

const schedulesQuery = pageQuery.extend({ state: optional(scheduleState) });
export type SchedulesQuery = z.output<typeof schedulesQuery>;

export const scheduleRoutes = defineRoutes('schedules', {
  list: {
    method: 'GET',
    path: '/coop/schedules',
    summary: "My cooperative's schedules, newest first and ended ones last",
    access: ['seller'],
    query: schedulesQuery,
    response: pageOf(scheduleSchema),
  },
  publish: {
    method: 'POST',
    path: '/coop/schedules',
    summary: 'Offer a lot every day or every week, in Bangkok time',
    access: ['seller'],
    body: scheduleInput,
    response: scheduleDetailSchema,
    creates: true,
  },
  get: {
    method: 'GET',
    path: '/coop/schedules/:id',
    summary: 'A schedule with its coming runs',
    access: ['seller'],
    response: scheduleDetailSchema,
  },
  edit: {
    method: 'PUT',
    path: '/coop/schedules/:id',
    summary: 'Change the terms of every run that has not opened',
    access: ['seller'],
    body: scheduleEditInput,
    response: scheduleDetailSchema,
  },
  pause: {
    method: 'POST',
    path: '/coop/schedules/:id/pause',
    summary: 'Call off the runs that have not opened, until resumed',
    access: ['seller'],
    response: scheduleDetailSchema,
  },
  resume: {
    method: 'POST',
    path: '/coop/schedules/:id/resume',
    summary: 'Start a paused schedule again from its next run',
    access: ['seller'],
    response: scheduleDetailSchema,
  },
  end: {
    method: 'POST',
    path: '/coop/schedules/:id/end',
    summary: 'End a schedule for good. A run that is live goes on',
    access: ['seller'],
    response: scheduleDetailSchema,
  },
});
