import { MINUTE_MS } from '@kwian/core/limits';
import { hasEvidence } from '@kwian/core/rules/offers/offers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPassing } from '../../../../../domain/api';
import { LotDetails } from '../../../../components/auction/LotDetails';
import { Button } from '../../../../components/controls/Button';
import { Callout } from '../../../../components/display/Callout';
import { WizardStep } from '../../../../components/wizard/WizardStep';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useServerNow } from '../../../../hooks/connection/useServerNow';
import { useLanguage } from '../../../../i18n/i18n';
import { repeats } from '../answers';
import { useSendOffer, type Sent } from '../hooks/useSendOffer';
import { detourTo, openInvalidStep, stepsOf } from '../moves';
import { isEdit } from '../offerDraft';
import { readOffer, type Offer, type OfferFault } from '../readOffer';
import { CommitSheet } from './CommitSheet';
import { NextRuns } from './NextRuns';
import { OfferPreview } from './OfferPreview';
import { OfferSummary } from './OfferSummary';
import type { StepProps, TermsStepProps } from './stepProps';

interface ReviewStepProps extends TermsStepProps {
  onSent: (sent: Sent) => void;
}

function FaultyReview({
  frame,
  draft,
  fault,
  onChange,
}: StepProps & { fault: OfferFault }): ReactElement {
  const { t } = useTranslation();
  const part = t(`offer.review.part.${fault.part}`);
  return (
    <WizardStep
      frame={frame}
      question={t('offer.review.needsWork')}
      footer={
        <Button
          label={t('offer.review.edit', { part })}
          onPress={() => onChange(openInvalidStep(draft, fault.part))}
        />
      }
    >
      {draft.isUnanswered && <Callout message={t('offer.commit.unanswered')} />}
      <Callout tone="warning" title={part} message={fault.message} />
    </WizardStep>
  );
}

function SoundReview({
  frame,
  draft,
  offer,
  onChange,
  onSent,
}: ReviewStepProps & { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const send = useSendOffer(draft);
  const [isCommitting, setCommitting] = useState(false);
  const { symbol, lot, timing } = offer;
  const isSchedule = repeats(timing.when);
  const changesScheduleSymbol =
    draft.purpose.kind === 'schedule' &&
    draft.purpose.originalSymbolId !== symbol.id;

  async function commit(): Promise<void> {
    // Noted before sending, since the app may be closed before any answer comes.
    onChange({ isUnanswered: !isEdit(draft.purpose) });
    try {
      onSent(await send(offer));
    } catch (error) {
      if (!isPassing(error)) onChange({ isUnanswered: false });
      throw error;
    }
  }

  return (
    <WizardStep
      frame={frame}
      question={t('offer.review.question')}
      footer={
        <Button
          label={t(
            isEdit(draft.purpose)
              ? 'offer.review.save'
              : 'offer.review.publish',
          )}
          disabled={!online}
          onPress={() => setCommitting(true)}
        />
      }
    >
      {draft.isUnanswered && !isCommitting && (
        <Callout tone="warning" message={t('offer.commit.unanswered')} />
      )}
      {symbol.version !== draft.symbol?.version && (
        <Callout
          tone="warning"
          message={t('offer.review.revised', {
            code: symbol.code,
            version: symbol.version,
          })}
        />
      )}
      {changesScheduleSymbol && (
        <Callout tone="warning" message={t('offer.review.clearsEvidence')} />
      )}
      <OfferPreview offer={offer} />
      <OfferSummary
        offer={offer}
        steps={stepsOf(draft.purpose)}
        onEdit={part => onChange(detourTo(part))}
      />
      {isSchedule && <NextRuns timing={timing} />}
      {isSchedule && hasEvidence(lot) && (
        <Callout message={t('offer.review.firstRunOnly')} />
      )}
      <LotDetails definition={symbol} lot={lot} />
      {isCommitting && (
        <CommitSheet
          draft={draft}
          offer={offer}
          onCommit={commit}
          onClose={() => setCommitting(false)}
        />
      )}
    </WizardStep>
  );
}

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const reading = readOffer(
    props.draft,
    props.symbol,
    useServerNow(MINUTE_MS),
    useLanguage(),
  );
  return 'part' in reading ? (
    <FaultyReview {...props} fault={reading} />
  ) : (
    <SoundReview {...props} offer={reading} />
  );
}
