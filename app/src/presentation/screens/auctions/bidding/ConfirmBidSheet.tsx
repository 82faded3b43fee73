import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { BidRequest } from '@kwian/core/contract/auctions/bids';
import {
  previewBid,
  SECOND_LOOK_PERCENT,
} from '@kwian/core/rules/auctions/bidPreview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhaseBadge } from '../../../components/auction/PhaseBadge';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { Callout } from '../../../components/display/Callout';
import { Sheet } from '../../../components/overlays/Sheet';
import { useLanguage } from '../../../i18n/i18n';
import { useLotFormat } from '../../../i18n/useLotFormat';
import { BidRefusal } from './BidRefusal';
import { BidSummary } from './BidSummary';
import type { BidBarrier } from './useBidBarrier';
import type { Confirmation } from './usePlaceBid';

interface CommitProps {
  price: string;
  /** Present when the price is far enough above it to need a second look. */
  goingPrice: string | undefined;
  disabled: boolean;
  isSending: boolean;
  onConfirm: () => void;
}

function Commit({
  price,
  goingPrice,
  disabled,
  isSending,
  onConfirm,
}: CommitProps): ReactElement {
  const { t } = useTranslation();
  const [isMeant, setMeant] = useState(false);
  const needsSecondLook = goingPrice !== undefined;
  return (
    <>
      {needsSecondLook && (
        <Callout
          tone="warning"
          message={t('bidding.confirm.secondLook', {
            percent: SECOND_LOOK_PERCENT,
            price: goingPrice,
          })}
        >
          <Checkbox
            label={t('bidding.confirm.meantIt', { price })}
            checked={isMeant}
            onChange={setMeant}
          />
        </Callout>
      )}
      <Button
        label={t('bidding.confirm.submit', { price })}
        disabled={disabled || (needsSecondLook && !isMeant)}
        loading={isSending}
        onPress={onConfirm}
      />
    </>
  );
}

/** The auction as it stood at the tap, since the bid's own event may overtake its answer. */
function useHeldWhile(isHeld: boolean, auction: AuctionDetail): AuctionDetail {
  const [held, setHeld] = useState<AuctionDetail>();
  if (isHeld !== (held !== undefined)) setHeld(isHeld ? auction : undefined);
  return held ?? auction;
}

function kindOf(
  auction: AuctionDetail,
  request: BidRequest,
): 'bid' | 'raise' | 'additional' {
  if (request.replacesBidId !== undefined) return 'raise';
  return auction.myPosition ? 'additional' : 'bid';
}

interface ConfirmBidSheetProps {
  auction: AuctionDetail;
  progress: Confirmation;
  barrier: BidBarrier | undefined;
  isLive: boolean;
  thbPerUsd: number | null;
  onRevise: (request: BidRequest) => void;
  onConfirm: () => void;
  onClose: () => void;
}

/** What the bid would win follows the market. Its price changes only by the buyer's own tap. */
export function ConfirmBidSheet({
  auction: latest,
  progress,
  barrier,
  isLive,
  thbPerUsd,
  onRevise,
  onConfirm,
  onClose,
}: ConfirmBidSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSending = progress.step === 'sending';
  const auction = useHeldWhile(isSending, latest);
  const lot = useLotFormat(auction.symbol);
  const { request, idempotencyKey } = progress.attempt;
  const preview = previewBid(auction, request);
  // The book on screen is the newer word, if it has one.
  const refusal =
    preview.refusal?.toBody(language) ??
    (isSending ? undefined : progress.refusal?.body);
  const neededTHB = refusal?.details?.neededTHB;

  function notice(): ReactElement | null {
    if (isSending) return null;
    if (barrier && !(barrier.isPassing && progress.refusal))
      return <Callout tone={barrier.tone} message={barrier.message} />;
    if (refusal)
      return (
        <BidRefusal
          message={refusal.message}
          winningPriceTHB={
            typeof neededTHB === 'number' ? neededTHB : undefined
          }
          lot={lot}
          onChangePrice={priceTHB => onRevise({ ...request, priceTHB })}
        />
      );
    return isLive ? null : (
      <Callout tone="neutral" message={t('bidding.confirm.notLive')} />
    );
  }

  return (
    <Sheet
      title={t(`bidding.confirm.${kindOf(auction, request)}`)}
      aside={<PhaseBadge auction={latest} />}
      busy={isSending}
      onClose={onClose}
      footer={
        <>
          {notice()}
          <Commit
            key={idempotencyKey}
            price={lot.price(request.priceTHB)}
            goingPrice={
              preview.farAboveGoing
                ? lot.price(preview.goingPriceTHB)
                : undefined
            }
            disabled={
              !isSending && Boolean(barrier ?? preview.refusal ?? neededTHB)
            }
            isSending={isSending}
            onConfirm={onConfirm}
          />
        </>
      }
    >
      <BidSummary
        auction={auction}
        request={request}
        preview={preview}
        thbPerUsd={thbPerUsd}
      />
    </Sheet>
  );
}
