import type { Auction } from '@kwian/core/contract/auctions';
import { SECOND_MS } from '@kwian/core/limits';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotFormat } from '../../../components/auction/useLotFormat';
import { Callout } from '../../../components/common/Callout';
import type { BidProgress } from './usePlaceBid';

const RECEIPT_SHOWN_MS = 4 * SECOND_MS;

/** Whether the last bid got no answer, so that what became of it must be spelt out. */
export const wasInDoubt = (progress: BidProgress): boolean =>
  progress.step === 'checking' ||
  progress.step === 'not_placed' ||
  (progress.step === 'placed' && progress.wasInDoubt);

interface BidOutcomeProps {
  symbol: Auction['symbol'];
  progress: BidProgress;
  onDismiss?: () => void;
}

export function BidOutcome({
  symbol,
  progress,
  onDismiss,
}: BidOutcomeProps): ReactElement | null {
  const { t } = useTranslation();
  const { terms } = useLotFormat(symbol);
  const isRoutine = progress.step === 'placed' && !progress.wasInDoubt;
  useEffect(() => {
    if (!isRoutine || !onDismiss) return;
    const timer = setTimeout(onDismiss, RECEIPT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isRoutine, onDismiss]);

  switch (progress.step) {
    case 'checking':
      return (
        <Callout
          tone="warning"
          title={t('bidding.outcome.checking')}
          message={t('bidding.outcome.checkingMessage', {
            terms: terms(progress.attempt.request),
          })}
        />
      );
    case 'placed':
      return (
        <Callout
          tone="success"
          message={t('bidding.outcome.placed', { terms: terms(progress.bid) })}
          onDismiss={onDismiss}
        />
      );
    case 'not_placed':
      return (
        <Callout
          tone="danger"
          message={t('bidding.outcome.notPlaced', {
            terms: terms(progress.attempt.request),
          })}
          onDismiss={onDismiss}
        />
      );
    default:
      return null;
  }
}
