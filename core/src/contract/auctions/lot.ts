import { z } from 'zod';
import { measurementSchema } from '../symbols/definition';

/** What a cooperative says about the goods of one auction, beyond their symbol. */
export const lotSchema = z.object({
  photoUrls: z.array(z.string()),
  measurements: z.array(measurementSchema),
  /** As the trade writes it, such as "2569/70". */
  cropYear: z.string().nullable(),
  note: z.string().nullable(),
});
export type Lot = z.output<typeof lotSchema>;
