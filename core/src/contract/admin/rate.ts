import { z } from 'zod';
import { UNITS } from '../../rules/common/units';
import { typedNumber } from '../common/amounts';
import { instant } from '../common/fields';
import { defineRoutes } from '../common/route';

const rateSchema = z.object({
  base: z.literal('USD'),
  thbPerUsd: z.number(),
  /** When the operator set it. */
  fetchedAt: instant,
});
export type Rate = z.output<typeof rateSchema>;

// The range catches a slipped decimal point, or dollars per baht.
export const rateInputSchema = z.object({
  thbPerUsd: typedNumber({
    decimals: 4,
    min: 10,
    max: 100,
    unit: UNITS.bahtPerUsd,
  }),
});

export const rateRoutes = defineRoutes('rate', {
  get: {
    method: 'GET',
    path: '/rate',
    summary: 'The reference rate for US dollars; 404 until one is set',
    access: 'public',
    response: rateSchema,
  },
  set: {
    method: 'PUT',
    path: '/admin/rate',
    summary: 'Set the reference rate',
    access: ['admin'],
    body: rateInputSchema,
    response: rateSchema,
  },
});
