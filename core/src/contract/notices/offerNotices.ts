import { z } from 'zod';
import { instant } from '../common/fields';
import { defineNotice, lotFactsSchema } from './defineNotice';

const lot = { ...lotFactsSchema.shape, startsAt: instant };
const offer = { ...lot, volumeT: z.number(), minPriceTHB: z.number() };

export const offerNoticeSchemas = [
  // To a symbol's followers. `refId` is the auction, or a schedule's next run.
  defineNotice('lot_announced', offer),
  defineNotice('lot_called_off', lot),
  defineNotice('schedule_announced', {
    ...offer,
    /** Null for every day. */
    weekday: z.number().int().nullable(),
    startTime: z.string(),
  }),
  defineNotice('schedule_called_off', lot),

  // To staff. `refId` is the schedule.
  defineNotice('schedule_ended', { symbolCode: z.string() }),
  defineNotice('run_on_holiday', { ...lot, holidayName: z.string() }),
  defineNotice('run_reinstated', lot),

  // To staff. `refId` is the cooperative.
  defineNotice('cooperative_suspended', { reason: z.string() }),
  defineNotice('cooperative_reinstated', {}),
] as const;
export type OfferNotice = z.output<(typeof offerNoticeSchemas)[number]>;
