import type { Commodity } from '@kwian/core/contract/common/fields';
import type {
  Definition,
  GoodsForm,
} from '@kwian/core/contract/symbols/definition';
import type { DefinitionInput } from '@kwian/core/contract/symbols/definitionInput';
import { GOODS_FORMS } from '@kwian/core/rules/symbols/goodsForms';
import {
  knownParameter,
  tellsWaterContent,
} from '@kwian/core/rules/symbols/parameters';
import type { StepFrame } from '../../../components/wizard/WizardStep';

export const DEFINITION_STEPS = [
  'goods',
  'quality',
  'terms',
  'review',
] as const;

/** A definition as typed so far. */
export type DefinitionAnswers = Partial<DefinitionInput> &
  Pick<DefinitionInput, 'commodity' | 'limits' | 'packaging'>;

export interface DefinitionDraft {
  step: (typeof DEFINITION_STEPS)[number];
  answers: DefinitionAnswers;
}

export interface DefinitionStepProps {
  frame: StepFrame;
  answers: DefinitionAnswers;
  /** A revision keeps the form of the goods and the weight basis. */
  isRevision: boolean;
  /** The grade, and the name of another crop, cannot be edited. */
  areGoodsLocked: boolean;
  onChange: (answers: Partial<DefinitionAnswers>) => void;
  onNext: (answers?: Partial<DefinitionAnswers>) => void;
}

export const blankDefinition = (commodity: Commodity): DefinitionDraft => ({
  step: 'goods',
  answers: {
    commodity,
    grade: '',
    name: { th: '' },
    limits: [],
    packaging: [],
    weightBasis: commodity === 'rice' ? 'as_weighed' : undefined,
  },
});

// English that only repeats the Thai was left blank, and should follow the Thai when that changes.
const asTyped = ({ th, en }: Definition['name']): DefinitionInput['name'] => ({
  th,
  en: en === th ? '' : en,
});

export const revisionOf = (definition: Definition): DefinitionDraft => ({
  step: 'goods',
  answers: {
    ...definition,
    name: asTyped(definition.name),
    standard: definition.standard && asTyped(definition.standard),
    appearance: definition.appearance && asTyped(definition.appearance),
  },
});

export type LimitAnswer = DefinitionInput['limits'][number];
type LimitRule = 'max' | 'min' | 'range' | 'perLot' | 'pricedAt';

const LIMIT_RULES: LimitRule[] = ['max', 'min', 'range', 'perLot'];

/** A figure that the rule asks for is text, if only blank; the others are null. */
export function ruleOf({ min, max, pricedAt, perLot }: LimitAnswer): LimitRule {
  if (perLot) return 'perLot';
  if (pricedAt !== null) return 'pricedAt';
  if (min === null) return 'max';
  return max === null ? 'min' : 'range';
}

/** Prices are set at a given water content, or at what another crop is bought for, such as starch. */
export function rulesFor(limit: LimitAnswer): LimitRule[] {
  const canSetPrice =
    tellsWaterContent(limit) ||
    !knownParameter(limit.parameter) ||
    ruleOf(limit) === 'pricedAt';
  return canSetPrice ? [...LIMIT_RULES, 'pricedAt'] : LIMIT_RULES;
}

export const withRule = (limit: LimitAnswer, rule: LimitRule): LimitAnswer => ({
  parameter: limit.parameter,
  unit: limit.unit,
  min: rule === 'min' || rule === 'range' ? (limit.min ?? '') : null,
  max: rule === 'max' || rule === 'range' ? (limit.max ?? '') : null,
  pricedAt: rule === 'pricedAt' ? (limit.pricedAt ?? '') : null,
  perLot: rule === 'perLot',
});

export function blankLimit(parameter: string): LimitAnswer {
  const { unit = '%', usualBound = 'min' } = knownParameter(parameter) ?? {};
  return withRule({ parameter, unit }, usualBound);
}

/** Drops the limits and packs that this form of goods cannot have, and adds the limit that it needs. */
export function fitToForm(
  { limits, packaging }: DefinitionAnswers,
  form: GoodsForm,
): Pick<DefinitionAnswers, 'limits' | 'packaging'> {
  const { parameters, required, packs } = GOODS_FORMS[form];
  const kept = limits.filter(
    ({ parameter }) =>
      !knownParameter(parameter) || parameters.some(key => key === parameter),
  );
  const isMissing =
    required && !kept.some(({ parameter }) => parameter === required);
  return {
    limits: isMissing ? [blankLimit(required), ...kept] : kept,
    packaging: packaging.filter(({ kind }) => packs.includes(kind)),
  };
}
