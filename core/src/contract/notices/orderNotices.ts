import { z } from 'zod';
import { instant } from '../common/fields';
import { defineNotice, lotFactsSchema } from './defineNotice';

const order = { ...lotFactsSchema.shape, reference: z.string() };

/** `refId` is the order. */
export const orderNoticeSchemas = [
  defineNotice('won', { ...order, qtyT: z.number(), priceTHB: z.number() }),
  defineNotice('delivery_due', { ...order, deliverBy: instant }),
  defineNotice('delivered', order),
  defineNotice('late', order),
  defineNotice('received', order),
  defineNotice('disputed', order),
  defineNotice('dispute_answered', order),
  defineNotice('dispute_resolved', {
    ...order,
    outcome: z.enum(['buyer', 'seller']),
  }),
] as const;
export type OrderNotice = z.output<(typeof orderNoticeSchemas)[number]>;
