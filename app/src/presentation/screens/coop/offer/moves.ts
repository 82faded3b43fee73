import type { Commodity } from '@kwian/core/contract/common/fields';
import {
  symbolSummarySchema,
  type SymbolSummary,
} from '@kwian/core/contract/symbols/definition';
import {
  createBlankDraft,
  isEdit,
  type OfferDraft,
  type OfferStep,
  type Purpose,
} from './offerDraft';

export type DraftChange = Partial<OfferDraft>;

// 50 baht a tonne is the tick of the RSS 3 futures.
const USUAL_TICK_THB: Record<Commodity, number> = {
  rice: 100,
  rubber: 50,
  other: 50,
};

const TERMS_STEPS: OfferStep[] = ['lot', 'price', 'timing', 'review'];

/** A run and unsold tonnes keep their symbol. */
export function getSteps(purpose: Purpose): OfferStep[] {
  const { kind } = purpose;
  const keepsSymbol =
    kind === 'run' ||
    kind === 'unsold' ||
    (kind === 'auction' && purpose.isReoffer);
  return keepsSymbol ? TERMS_STEPS : ['commodity', 'symbol', ...TERMS_STEPS];
}

function moveBySteps(
  { purpose, step, isDetour }: OfferDraft,
  distance: 1 | -1,
): DraftChange | undefined {
  const steps = getSteps(purpose);
  const next = isDetour ? 'review' : steps[steps.indexOf(step) + distance];
  return next && { step: next, isDetour: false };
}

export const moveForward = (draft: OfferDraft): DraftChange =>
  moveBySteps(draft, 1) ?? {};

/** Undefined where going back leaves the wizard. An edit or a repeat begins at its review. */
export const moveBack = (draft: OfferDraft): DraftChange | undefined =>
  (isEdit(draft.purpose) || draft.isRepeat) && draft.step === 'review'
    ? undefined
    : moveBySteps(draft, -1);

/** Tonnes, measurements and prices that were typed for one symbol say nothing about another. */
const clearFigures = ({
  lot,
  price,
}: OfferDraft): Pick<OfferDraft, 'lot' | 'price' | 'volumeLimit'> => ({
  lot: { ...lot, volumeT: '', minBidT: '', measured: [] },
  price: {
    ...price,
    minPriceTHB: '',
    confirmedTHB: null,
    confirmedTickTHB: null,
  },
  volumeLimit: undefined,
});

export function chooseCommodity(
  draft: OfferDraft,
  commodity: Commodity,
): DraftChange {
  if (commodity === draft.commodity) return moveForward(draft);
  return {
    step: 'symbol',
    commodity,
    symbol: null,
    definition: null,
    lot: createBlankDraft().lot,
    price: { ...clearFigures(draft).price, tickTHB: USUAL_TICK_THB[commodity] },
  };
}

/** Another symbol has other limits, prices and perhaps other tonnes, so every later step is asked again. */
export function chooseSymbol(
  draft: OfferDraft,
  symbol: SymbolSummary,
): DraftChange {
  const chosen = {
    symbol: symbolSummarySchema.parse(symbol),
    definition: null,
    isDefining: false,
  };
  if (symbol.id === draft.symbol?.id)
    return { ...chosen, ...moveForward(draft) };
  return { ...chosen, ...clearFigures(draft), step: 'lot', isDetour: false };
}

export const detourTo = (step: OfferStep): DraftChange => ({
  step,
  isDetour: true,
});

/** Unsold tonnes cannot change symbol, so choosing another makes the draft a new offer. */
export const openInvalidStep = (
  { purpose }: OfferDraft,
  step: OfferStep,
): DraftChange =>
  purpose.kind === 'unsold' && step === 'symbol'
    ? { ...detourTo(step), purpose: { kind: 'new' } }
    : detourTo(step);
