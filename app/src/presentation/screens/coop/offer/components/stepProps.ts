import type { SymbolDetail } from '@kwian/core/contract/symbols/symbols';
import type { StepFrame } from '../../../../components/wizard/WizardStep';
import type { DraftChange } from '../moves';
import type { OfferDraft } from '../offerDraft';

export interface StepProps {
  frame: StepFrame;
  draft: OfferDraft;
  onChange: (change: DraftChange) => void;
}

/** For the steps after the symbol has been chosen. */
export interface TermsStepProps extends StepProps {
  /** As the market has it now, which may be newer than the draft's. */
  symbol: SymbolDetail;
}
