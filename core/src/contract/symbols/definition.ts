import { z } from 'zod';
import { DELIVERY_DAYS } from '../../limits';
import { UNITS } from '../../rules/common/units';
import { typedNumber } from '../common/amounts';
import { commodity, id, instant, localized, text } from '../common/fields';

export const MAX_LIMITS = 12;
export const MAX_PARAMETER_LENGTH = 40;
const MAX_QUALITY_FIGURE = 1_000_000;

export const goodsForm = z.enum([
  'paddy',
  'brown',
  'milled',
  'parboiled',
  'smoked_sheet',
  'unsmoked_sheet',
  'block',
  'concentrated_latex',
  'field_latex',
  'cup_lump',
  'fresh',
  'dried',
  'processed',
]);
export type GoodsForm = z.output<typeof goodsForm>;

export const packKind = z.enum([
  'bulk',
  'bag',
  'loose_sheets',
  'bale',
  'drum',
  'flexibag',
  'tanker',
  'crate',
]);
export type PackKind = z.output<typeof packKind>;

export const weightBasis = z.enum(['as_weighed', 'dry']);
export type WeightBasis = z.output<typeof weightBasis>;

export const deliveryTerms = z.enum(['collected', 'delivered']);

const qualityLimitSchema = z.object({
  /** A key of PARAMETERS or, for other commodities, the cooperative's own name for it. */
  parameter: z.string(),
  unit: z.string(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  /** The value that the price assumes, as paddy is priced at 15% moisture. It binds no lot. */
  pricedAt: z.number().nullable(),
  /** No figure is promised: the value is measured lot by lot. */
  perLot: z.boolean(),
});
export type QualityLimit = z.output<typeof qualityLimitSchema>;

const packSchema = z.object({
  kind: packKind,
  kg: z.number().nullable(),
  perPallet: z.number().nullable(),
});
export type Pack = z.output<typeof packSchema>;

const definitionSchema = z.object({
  commodity,
  form: goodsForm,
  grade: z.string(),
  /** How Thai traders say the grade, where that differs. */
  gradeInThai: z.string().nullable(),
  name: localized,
  limits: z.array(qualityLimitSchema),
  standard: localized.nullable(),
  /** What a grader checks by eye. */
  appearance: localized.nullable(),
  /** The goods come in any one of these. */
  packaging: z.array(packSchema),
  weightBasis,
  deliveryTerms,
});
export type Definition = z.output<typeof definitionSchema>;

/** A definition as it stood in one version, which never changes. `id` is the symbol's. */
export const symbolVersionSchema = definitionSchema.extend({
  id,
  code: z.string(),
  version: z.number().int(),
  unit: z.literal('tonne'),
  deliveryDays: z.literal(DELIVERY_DAYS),
  definedAt: instant,
});
export type SymbolVersion = z.output<typeof symbolVersionSchema>;

export const symbolSummarySchema = symbolVersionSchema.pick({
  id: true,
  code: true,
  version: true,
  commodity: true,
  grade: true,
  name: true,
  weightBasis: true,
});
export type SymbolSummary = z.output<typeof symbolSummarySchema>;

/** What one lot measured for a parameter of its symbol, in that limit's unit. */
export const measurementSchema = z.object({
  parameter: z.string(),
  value: z.number(),
});
export type Measurement = z.output<typeof measurementSchema>;

/** A limit or a measured value, as typed. */
export const qualityFigure = typedNumber({
  decimals: 3,
  min: 0,
  max: MAX_QUALITY_FIGURE,
  unit: UNITS.quality,
});

/** Measurements in a request. `measurementRefusal` holds them to a symbol's limits. */
export const measurementsInput = z
  .array(
    z.object({
      parameter: text(1, MAX_PARAMETER_LENGTH),
      value: qualityFigure,
    }),
  )
  .max(MAX_LIMITS);
