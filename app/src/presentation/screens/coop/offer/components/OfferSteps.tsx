import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '../../../../components/form/DraftNotice';
import { StepLoader } from '../../../../components/wizard/StepLoader';
import type { StepFrame } from '../../../../components/wizard/WizardStep';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useDraft } from '../../../../hooks/session/useDraft';
import { useLanguage } from '../../../../i18n/i18n';
import type { DefinitionDraft } from '../../../symbols/definition/definitionDraft';
import { DefinitionWizard } from '../../../symbols/definition/DefinitionWizard';
import { NewSymbolReview } from '../../../symbols/definition/NewSymbolReview';
import type { Sent } from '../hooks/useSendOffer';
import { chooseSymbol, getSteps, moveBack } from '../moves';
import { CommodityStep } from './CommodityStep';
import { DraftActions } from './DraftActions';
import { LotStep } from './LotStep';
import { PriceStep } from './PriceStep';
import { ReviewStep } from './ReviewStep';
import type { StepProps } from './stepProps';
import { SymbolStep } from './SymbolStep';
import { TimingStep } from './TimingStep';

const TERMS_STEPS = {
  lot: LotStep,
  price: PriceStep,
  timing: TimingStep,
  review: ReviewStep,
};

interface OfferStepsProps extends Omit<StepProps, 'frame'> {
  /** Where the draft is stored. */
  draftKey: string;
  onDiscard: () => void;
  onSent: (sent: Sent) => void;
}

interface TermsProps extends StepProps, Pick<OfferStepsProps, 'onSent'> {
  step: keyof typeof TERMS_STEPS;
  symbolId: string;
}

function Terms({ step, symbolId, ...props }: TermsProps): ReactElement {
  const query = useApiQuery(symbolRoutes.get, { params: { id: symbolId } });
  const Step = TERMS_STEPS[step];
  return (
    <StepLoader frame={props.frame} query={query}>
      {/* A revision restarts the step, so that nobody commits to words that they have not seen. */}
      {symbol => <Step key={symbol.version} {...props} symbol={symbol} />}
    </StepLoader>
  );
}

function NewSymbol({
  frame,
  draft,
  typed,
  onChange,
}: StepProps & { typed: DefinitionDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <DefinitionWizard
      frame={{
        ...frame,
        title: t('symbols.define.newTitle'),
        subtitle: t(`common.commodity.${typed.answers.commodity}`),
        onBack: () => onChange({ isDefining: false }),
      }}
      draft={typed}
      onChange={definition => onChange({ definition })}
    >
      {(definition, lastFrame) => (
        <NewSymbolReview
          frame={lastFrame}
          definition={definition}
          onSymbol={symbol => onChange(chooseSymbol(draft, symbol))}
        />
      )}
    </DefinitionWizard>
  );
}

/** The step that a draft is at, whether it makes a new offer or edits one. */
export function OfferSteps({
  draft,
  draftKey,
  onChange,
  onDiscard,
  onSent,
}: OfferStepsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { purpose, step, commodity, symbol, definition } = draft;
  const isStored = useDraft(draftKey).draft !== undefined;
  // A restored draft says so until the seller moves on from the step that it opened at.
  const [restoredStep, setRestoredStep] = useState(isStored ? step : null);
  if (restoredStep && (step !== restoredStep || !isStored))
    setRestoredStep(null);
  const steps = getSteps(purpose);
  const back = moveBack(draft);
  const frame: StepFrame = {
    title: t(`offer.title.${purpose.kind}`),
    subtitle: symbol?.name[language],
    actions: isStored && <DraftActions onDiscard={onDiscard} />,
    notice: step === restoredStep && (
      <DraftNotice draftKey={draftKey} onDiscard={onDiscard} />
    ),
    position: steps.indexOf(step) + 1,
    count: steps.length,
    onBack: back && (() => onChange(back)),
  };
  const props = { frame, draft, onChange };

  if (step === 'commodity' || !commodity) return <CommodityStep {...props} />;
  if (draft.isDefining && definition)
    return <NewSymbol {...props} typed={definition} />;
  if (step === 'symbol' || !symbol)
    return <SymbolStep {...props} commodity={commodity} />;
  return <Terms {...props} step={step} symbolId={symbol.id} onSent={onSent} />;
}
