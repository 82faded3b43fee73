import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../../limits';
import { typedNumber } from './amounts';
import { optional } from './fields';

export const pageQuery = z.object({
  cursor: optional(z.string().max(400)),
  limit: optional(
    typedNumber({ decimals: 0, min: 1, max: MAX_PAGE_SIZE }),
  ).transform(limit => limit ?? DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** A switch in a query string: `?followed=true`. */
export const flag = optional(z.union([z.boolean(), z.stringbool()]));
