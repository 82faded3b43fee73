import {
  mergeChanges,
  pickFields,
  type FieldName,
} from '@kwian/core/rules/common/merge';
import {
  lotFields,
  priceFields,
  timingFields,
  type LotAnswers,
  type PriceAnswers,
  type TimingAnswers,
} from './answers';
import type { OfferDraft } from './offerDraft';

/** A draft's answers as one flat object, which is what merges field by field. */
export type Answers = Pick<OfferDraft, 'commodity' | 'symbol'> &
  LotAnswers &
  PriceAnswers &
  Partial<TimingAnswers>;

export const OPENING_FIELDS = ['when', 'day', 'weekday', 'startTime'] as const;

const getFieldNames = (schema: { shape: object }): FieldName<Answers>[] =>
  Object.keys(schema.shape) as FieldName<Answers>[];

export const ALL_FIELDS: FieldName<Answers>[] = [
  'commodity',
  'symbol',
  ...[lotFields, priceFields, timingFields].flatMap(getFieldNames),
];

/** Figures are parsed where they can be, so that a typed "30" equals a saved 30. */
export function toAnswers({
  commodity,
  symbol,
  lot,
  price,
  timing,
}: OfferDraft): Answers {
  const parsedLot = lotFields.safeParse(lot).data ?? lot;
  return {
    commodity,
    symbol,
    ...parsedLot,
    measured: parsedLot.measured.filter(({ value }) => value !== undefined),
    ...(priceFields.safeParse(price).data ?? price),
    ...timing,
  };
}

export const applyAnswers = (
  draft: OfferDraft,
  answers: Answers,
): OfferDraft => ({
  ...draft,
  commodity: answers.commodity,
  symbol: answers.symbol,
  lot: { ...draft.lot, ...pickFields(answers, getFieldNames(lotFields)) },
  price: { ...draft.price, ...pickFields(answers, getFieldNames(priceFields)) },
  timing: pickFields(answers, getFieldNames(timingFields)),
});

export const haveSameSymbol = (mine: Answers, theirs: Answers): boolean =>
  mine.symbol?.id === theirs.symbol?.id;

/** Answers about two different symbols never mix: one side's stand as a whole. */
export const mergeAnswers = (
  base: Answers,
  mine: Answers,
  theirs: Answers,
): ReturnType<typeof mergeChanges<Answers>> =>
  mergeChanges({
    base,
    mine,
    theirs,
    groups: [haveSameSymbol(mine, theirs) ? OPENING_FIELDS : ALL_FIELDS],
  });
