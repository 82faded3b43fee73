import { z } from 'zod';
import { defineNotice } from './defineNotice';

/** `refId` is the schedule. */
export const offerNoticeSchemas = [
  defineNotice('schedule_ended', { symbolCode: z.string() }),
] as const;
export type OfferNotice = z.output<(typeof offerNoticeSchemas)[number]>;
