import { z } from 'zod';
import { id, instant } from '../common/fields';

/** What a closed auction that sold something fetched. */
export const clearingPriceSchema = z.object({
  auctionId: id,
  symbolVersion: z.number().int(),
  closedAt: instant,
  /** The average of the fills, weighted by tonnes, to the satang. */
  priceTHB: z.number(),
  lowTHB: z.number().int(),
  highTHB: z.number().int(),
  soldT: z.number(),
});
export type ClearingPrice = z.output<typeof clearingPriceSchema>;
