import { z } from 'zod';
import { commodity, id, localized } from '../common/fields';
import { weightBasis } from '../symbols/definition';

/** Names a lot, and gives the units of its volumes and prices. */
export const lotFactsSchema = z.object({
  lotNumber: z.number().int(),
  goodsName: localized,
  cooperativeName: z.string(),
  symbolCode: z.string(),
  commodity,
  weightBasis,
});
export type LotFacts = z.output<typeof lotFactsSchema>;

/** A number in `facts` is shown as tonnes if its name ends in T, and as a price if in THB. */
export const defineNotice = <
  const Type extends string,
  Facts extends z.ZodRawShape,
>(
  type: Type,
  facts: Facts,
): z.ZodObject<{
  type: z.ZodLiteral<Type>;
  refId: typeof id;
  facts: z.ZodObject<Facts>;
}> => z.object({ type: z.literal(type), refId: id, facts: z.object(facts) });
