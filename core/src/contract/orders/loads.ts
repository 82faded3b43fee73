import { z } from 'zod';
import { UNITS } from '../../rules/common/units';
import { tonnes, typedNumber } from '../common/amounts';
import {
  baseRevision,
  id,
  instant,
  optional,
  photoUrls,
  text,
} from '../common/fields';

export const MAX_LOADS = 100;
/** Entries, corrections and removals together, which bounds an order's timeline. */
export const MAX_LOAD_CHANGES_PER_SIDE = 3 * MAX_LOADS;

const weighingSchema = z.object({
  netT: z.number(),
  drcPercent: z.number().nullable(),
  moisturePercent: z.number().nullable(),
});

/** Emptied once the buyer's data has been deleted. */
const evidence = {
  /** A number plate or a weighbridge ticket. */
  transportReference: z.string().nullable(),
  photoUrls: z.array(z.string()),
};

/** One truckload, with the cooperative's figures. */
export const loadSchema = weighingSchema.extend({
  id,
  /** From 1 in each order. That of a removed load is not reused. */
  number: z.number().int(),
  createdAt: instant,
  /** Null where only the buyer weighed a delivery. */
  netT: z.number().nullable(),
  ...evidence,
  /** The buyer's own weighing. */
  reading: weighingSchema.nullable(),
  /** Against the contract, by the buyer's reading if there is one. */
  countedT: z.number(),
});
export type Load = z.output<typeof loadSchema>;

/** A load or a reading as one timeline entry recorded or removed it. */
export const loadEntrySchema = weighingSchema.extend({
  number: z.number().int(),
  ...evidence,
});
export type LoadEntry = z.output<typeof loadEntrySchema>;

const createPercentSchema = (min: number): z.ZodType<number, number | string> =>
  typedNumber({ decimals: 2, min, max: 100, unit: UNITS.percent });

const qualityFields = {
  // From 1, which refuses a fraction such as 0.31.
  drcPercent: optional(createPercentSchema(1)),
  moisturePercent: optional(createPercentSchema(0)),
};

const transportReference = optional(text(1, 80));

export const readingInput = z.object({ netT: tonnes, ...qualityFields });
export type ReadingInput = z.output<typeof readingInput>;

/** With the order's `revision`, changes made to other fields on another phone are kept. */
export const readingEditInput = readingInput.extend({ revision: baseRevision });
export type ReadingEditInput = z.output<typeof readingEditInput>;

export const loadInput = readingInput.extend({
  transportReference,
  photoUrls: photoUrls.default([]),
});
export type LoadInput = z.output<typeof loadInput>;

/** With the order's `revision`, a colleague's changes to other fields are kept. */
export const loadEditInput = loadInput.extend({ revision: baseRevision });
export type LoadEditInput = z.output<typeof loadEditInput>;

export const deliveryInput = loadInput.omit({ netT: true }).extend({
  /** The net weight of a last or only load, which the other fields then describe. */
  weighedT: optional(tonnes),
});
export type DeliveryInput = z.output<typeof deliveryInput>;
