import { z } from 'zod';
import { bangkokDayStartMs } from '../../format/time';
import { DAY_MS } from '../../limits';
import { calendarDay } from '../common/calendar';
import { saying } from '../common/issues';
import { flag } from '../common/paging';

const MAX_EXPORT_DAYS = 366;

export const periodTotalSchema = z.object({
  orderCount: z.number().int(),
  /** Dry tonnes are apart, in `dryT`. */
  asWeighedT: z.number(),
  dryT: z.number(),
  valueTHB: z.number(),
});
export type PeriodTotal = z.output<typeof periodTotalSchema>;

const daysBetween = (from: string, to: string): number =>
  (bangkokDayStartMs(to) - bangkokDayStartMs(from)) / DAY_MS;

/** Bangkok days on which the auctions closed, both included. */
export const exportRange = z
  .object({ from: calendarDay, to: calendarDay })
  .refine(
    ({ from, to }) => from <= to,
    saying(
      { en: 'The last day is before the first', th: 'วันสุดท้ายต้องไม่อยู่ก่อนวันแรก' },
      ['to'],
    ),
  )
  .refine(
    ({ from, to }) => daysBetween(from, to) < MAX_EXPORT_DAYS,
    saying(
      {
        en: 'Export at most one year at a time',
        th: 'ส่งออกข้อมูลได้ครั้งละไม่เกิน 1 ปี',
      },
      ['to'],
    ),
  );

export const exportQuery = exportRange.safeExtend({
  /** Refuses a range without orders, in place of sending an empty file. */
  refuseEmpty: flag,
});
export type ExportQuery = z.output<typeof exportQuery>;
