import { z } from 'zod';
import { defineNotice } from './defineNotice';

/** `refId` is the buyer. */
export const buyerNoticeSchemas = [
  defineNotice('verified', {}),
  defineNotice('rejected', {}),
  defineNotice('suspended', {}),
  defineNotice('reinstated', {}),
  defineNotice('licence_expiring', { expiresOn: z.iso.date() }),
] as const;
export type BuyerNotice = z.output<(typeof buyerNoticeSchemas)[number]>;
