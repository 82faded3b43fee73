import { z } from 'zod';
import type { Localized } from '../../language';
import { plainDigits } from '../../rules/common/typedInput';
import {
  definitionFaults,
  qualityFaults,
  type Fault,
} from '../../rules/symbols/definitionFaults';
import { knownParameter } from '../../rules/symbols/parameters';
import { KG_UNITS, typedNumber } from '../common/amounts';
import { commodity, optional, text } from '../common/fields';
import { saying } from '../common/issues';
import {
  deliveryTerms,
  goodsForm,
  MAX_LIMITS,
  MAX_PARAMETER_LENGTH,
  packKind,
  qualityFigure,
  weightBasis,
  type Pack,
  type QualityLimit,
} from './definition';

export const MAX_CODE_LENGTH = 24;
const MAX_GRADE_LENGTH = 40;
const MAX_NAME_LENGTH = 80;
const MAX_UNIT_LENGTH = 12;
const MAX_APPEARANCE_LENGTH = 300;
const MAX_PACK_KG = 30_000;
const MAX_PER_PALLET = 1000;

/** Letters, digits and hyphens; " rice hm a" reads as RICE-HM-A. */
export const symbolCode = text(3, MAX_CODE_LENGTH)
  .overwrite(typed =>
    plainDigits(typed)
      .toUpperCase()
      .replace(/[\s_–-]+/g, '-'),
  )
  .refine(
    code => /^[A-Z\d]+(?:-[A-Z\d]+)*$/.test(code),
    saying({
      en: 'Use English letters, digits and hyphens, as in RICE-HM-A',
      th: 'ใช้ได้เฉพาะอักษรอังกฤษ ตัวเลข และขีดกลาง เช่น RICE-HM-A',
    }),
  );

const limitInput = z
  .object({
    parameter: text(1, MAX_PARAMETER_LENGTH),
    unit: optional(text(1, MAX_UNIT_LENGTH)),
    min: optional(qualityFigure),
    max: optional(qualityFigure),
    pricedAt: optional(qualityFigure),
    perLot: optional(z.boolean()),
  })
  .transform((limit): QualityLimit => ({
    parameter: limit.parameter,
    unit: limit.unit ?? knownParameter(limit.parameter)?.unit ?? '',
    min: limit.min ?? null,
    max: limit.max ?? null,
    pricedAt: limit.pricedAt ?? null,
    perLot: limit.perLot ?? false,
  }));

const packInput = z
  .object({
    kind: packKind,
    kg: optional(
      typedNumber({
        decimals: 2,
        min: 0.01,
        max: MAX_PACK_KG,
        ...KG_UNITS,
      }),
    ),
    perPallet: optional(
      typedNumber({ decimals: 0, min: 1, max: MAX_PER_PALLET }),
    ),
  })
  .transform(({ kind, kg, perPallet }): Pack => ({
    kind,
    kg: kg ?? null,
    perPallet: perPallet ?? null,
  }));

/** An optional text. Given in one language only, it serves for both. */
const eitherLanguage = (
  max: number,
): z.ZodType<
  Localized | null,
  Partial<Record<keyof Localized, string | null>> | '' | null | undefined
> =>
  optional(
    z.object({ th: optional(text(1, max)), en: optional(text(1, max)) }),
  ).transform(typed => {
    const any = typed?.th ?? typed?.en;
    return any === undefined ? null : { th: any, en: typed?.en ?? any };
  });

const definitionFields = z.object({
  commodity,
  form: goodsForm,
  grade: text(1, MAX_GRADE_LENGTH),
  gradeInThai: optional(text(1, MAX_GRADE_LENGTH)).transform(
    grade => grade ?? null,
  ),
  // A clerk who writes only Thai may leave the English name out.
  name: z
    .object({
      th: text(2, MAX_NAME_LENGTH),
      en: optional(text(2, MAX_NAME_LENGTH)),
    })
    .transform(({ th, en }) => ({ th, en: en ?? th })),
  limits: z.array(limitInput).max(MAX_LIMITS),
  standard: eitherLanguage(MAX_NAME_LENGTH).prefault(null),
  appearance: eitherLanguage(MAX_APPEARANCE_LENGTH).prefault(null),
  packaging: z.array(packInput).max(packKind.options.length),
  weightBasis,
  deliveryTerms,
});

export type DefinitionInput = z.input<typeof definitionFields>;

/** Checks fields as a whole, once each is sound by itself. */
const together = <Fields>(
  faultsOf: (fields: Fields) => Fault[],
): z.core.$ZodCheck<Fields> =>
  z.superRefine<Fields>(
    (fields, context) => {
      for (const fault of faultsOf(fields))
        context.addIssue(saying(fault.text, fault.path));
    },
    { when: ({ issues }) => issues.length === 0 },
  );

// The guided form asks for the goods, then their quality, then the rest.
export const goodsInput = definitionFields.pick({
  form: true,
  grade: true,
  gradeInThai: true,
  name: true,
});

export const qualityInput = definitionFields
  .pick({
    commodity: true,
    form: true,
    limits: true,
    standard: true,
    appearance: true,
  })
  .check(together(qualityFaults));

export const definitionInput = definitionFields.check(
  together(definitionFaults),
);

/** Without a code, the symbol takes the suggested one. */
export const newSymbolInput = definitionInput.safeExtend({
  code: optional(symbolCode),
});

/** With `version`, a revision is refused if the symbol has moved on from it. */
export const revisionInput = definitionInput.safeExtend({
  version: optional(z.number().int().min(1)),
});
