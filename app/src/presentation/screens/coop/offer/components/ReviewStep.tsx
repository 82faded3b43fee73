import { MINUTE_MS } from '@kwian/core/limits';
import { hasEvidence } from '@kwian/core/rules/offers/offers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPassing } from '../../../../../domain/api';
import { LotDetails } from '../../../../components/auction/LotDetails';
import { Button } from '../../../../components/controls/Button';
import { Callout } from '../../../../components/display/Callout';
import { Section } from '../../../../components/layout/Section';
import { PendingPhotosNotice } from '../../../../components/photo/PendingPhotosNotice';
import { usePendingPhotos } from '../../../../components/photo/usePendingPhotos';
import { SaleTermsRows } from '../../../../components/saleTerms/SaleTermsRows';
import { WizardStep } from '../../../../components/wizard/WizardStep';
import { newIdempotencyKey } from '../../../../hooks/api/newIdempotencyKey';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useServerNow } from '../../../../hooks/connection/useServerNow';
import { useLanguage } from '../../../../i18n/i18n';
import { repeats } from '../answers';
import { useRuns } from '../hooks/useRuns';
import {
  getEarlierPublicationId,
  useSendOffer,
  type Sent,
} from '../hooks/useSendOffer';
import { detourTo, getSteps, openInvalidStep } from '../moves';
import { isEdit } from '../offerDraft';
import { readOffer, type Offer, type OfferFault } from '../readOffer';
import { CancelledRunsWarning } from './CancelledRunsWarning';
import { CommitSheet } from './CommitSheet';
import { EarlierPublication } from './EarlierPublication';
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
  const { symbol, terms, lot, timing } = offer;
  const preview = useRuns(draft.purpose, timing, terms);
  const pendingPhotoUrls = usePendingPhotos(lot.photoUrls);
  const isSchedule = repeats(timing.when);
  const changesScheduleSymbol =
    draft.purpose.kind === 'schedule' &&
    draft.purpose.originalSymbolId !== symbol.id;

  function keepAsNewDraft(earlierPublicationId: string): void {
    setCommitting(false);
    onChange({
      earlierPublicationId,
      idempotencyKey: newIdempotencyKey(),
      isUnanswered: false,
    });
  }

  function removePhotos(urls: string[]): void {
    const photoUrls = lot.photoUrls.filter(url => !urls.includes(url));
    onChange({ lot: { ...draft.lot, photoUrls } });
  }

  async function commit(): Promise<void> {
    // Noted before sending, since the app may be closed before any answer comes.
    onChange({ isUnanswered: !isEdit(draft.purpose) });
    try {
      onSent(await send(offer));
    } catch (error) {
      const earlierPublicationId = getEarlierPublicationId(error);
      if (earlierPublicationId) return keepAsNewDraft(earlierPublicationId);
      if (!isPassing(error)) onChange({ isUnanswered: false });
      throw error;
    }
  }

  return (
    <WizardStep
      frame={frame}
      question={t('offer.review.question')}
      footer={
        <>
          <PendingPhotosNotice
            urls={pendingPhotoUrls}
            onRemove={removePhotos}
          />
          <Button
            label={t(
              isEdit(draft.purpose)
                ? 'offer.review.save'
                : 'offer.review.publish',
            )}
            disabled={!online || pendingPhotoUrls.length > 0}
            onPress={() => setCommitting(true)}
          />
        </>
      }
    >
      {draft.isUnanswered && !isCommitting && (
        <Callout tone="warning" message={t('offer.commit.unanswered')} />
      )}
      {draft.earlierPublicationId && (
        <EarlierPublication id={draft.earlierPublicationId} />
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
      <CancelledRunsWarning runs={preview.cancelledRuns} />
      <OfferPreview offer={offer} run={preview.runs[0]} />
      <OfferSummary
        offer={offer}
        steps={getSteps(draft.purpose)}
        onEdit={part => onChange(detourTo(part))}
      />
      {isSchedule && <NextRuns preview={preview} symbol={symbol} />}
      {isSchedule && hasEvidence(lot) && (
        <Callout message={t('offer.review.firstRunOnly')} />
      )}
      <Section title={t('offer.saleTerms.title')} gap="sm">
        <SaleTermsRows terms={terms} definition={symbol} />
      </Section>
      <LotDetails
        definition={symbol}
        lot={lot}
        deliveryRadiusKm={terms.deliveryRadiusKm}
        moistureDeductionKgPerT={terms.moistureDeductionKgPerT}
      />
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
