import { z } from 'zod';
import { instant } from '../common/fields';
import { remedySchema, side } from '../orders/dispute';
import { defineNotice, lotFactsSchema } from './defineNotice';

const order = { ...lotFactsSchema.shape, reference: z.string() };

const progress = {
  ...order,
  loadNumber: z.number().int(),
  deliveredT: z.number(),
  qtyT: z.number(),
};

/** `refId` is the order. */
export const orderNoticeSchemas = [
  defineNotice('won', { ...order, qtyT: z.number(), priceTHB: z.number() }),
  defineNotice('delivery_due', { ...order, deliverBy: instant }),
  defineNotice('load_recorded', progress),
  defineNotice('load_changed', progress),
  defineNotice('load_weighed', progress),
  defineNotice('delivered', order),
  defineNotice('receipt_due', order),
  defineNotice('order_declined', order),
  defineNotice('late', order),
  defineNotice('received', order),
  defineNotice('disputed', order),
  defineNotice('dispute_answered', order),
  defineNotice('dispute_resolved', {
    ...order,
    outcome: side,
    remedy: remedySchema.optional(),
  }),
] as const;
export type OrderNotice = z.output<(typeof orderNoticeSchemas)[number]>;
