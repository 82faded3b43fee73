import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { bidToRaise } from '@kwian/core/rules/auctions/bidPreview';
import { isStanding } from '@kwian/core/rules/auctions/ownBids';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useObservable } from '../../../hooks/app/useObservable';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { useUsdRate } from '../../../hooks/auctions/useUsdRate';
import { useLotFormat } from '../../../i18n/useLotFormat';
import type { Freshness } from '../../../store/AuctionFeed';
import { isUnsettled } from '../../../store/SentBids';
import { BidBox } from './BidBox';
import { BidModeChips } from './BidModeChips';
import { BidNews } from './BidNews';
import { ConfirmBidSheet } from './ConfirmBidSheet';
import { useBidBarrier } from './useBidBarrier';
import { usePlaceBid } from './usePlaceBid';

interface RaiseOrAddProps {
  auction: AuctionDetail;
  disabled: boolean;
  onReview: (request: BidRequest) => void;
}

/** Raises a standing bid unless the buyer chooses to add one, so that nobody buys twice by accident. */
function RaiseOrAdd({ auction, ...box }: RaiseOrAddProps): ReactElement {
  const [chosenId, setChosenId] = useState<string | null>();
  const standing = auction.myBids.filter(isStanding);
  const raised =
    chosenId === null
      ? undefined
      : (standing.find(({ id }) => id === chosenId) ?? bidToRaise(auction));
  return (
    <BidBox key={raised?.id} {...box} auction={auction} raised={raised}>
      {standing.length > 0 && (
        <BidModeChips
          standing={standing}
          raised={raised}
          onChoose={setChosenId}
        />
      )}
    </BidBox>
  );
}

const hasReached = ({ seq, myBids }: AuctionDetail, bid: Bid): boolean =>
  seq >= bid.seq && myBids.some(own => own.seq >= bid.seq);

interface BidBarProps {
  auction: AuctionDetail;
  freshness: Freshness;
}

/** The sticky bar under an auction, and the sheet that confirms its bids. */
export function BidBar({ auction, freshness }: BidBarProps): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(auction.symbol);
  const barrier = useBidBarrier(auction, freshness);
  const { progress, review, confirm, dismiss } = usePlaceBid(auction);
  const { untold, lastPlaced } = useObservable(useSentBids().state);
  // Asked for here, so that the sheet opens complete.
  const thbPerUsd = useUsdRate();

  const isRunning = !isFinished(auction.status);
  const confirmation = 'attempt' in progress ? progress : undefined;
  const isInDoubt = untold.some(
    bid => bid.auctionId === auction.id && isUnsettled(bid),
  );
  const placed = lastPlaced[auction.id];
  // Until the auction shows the new bid, a further one would not know to replace it.
  const isCatchingUp = placed !== undefined && !hasReached(auction, placed);

  const controls =
    barrier && !barrier.isPassing ? (
      <Button label={t('bidding.bid')} disabled />
    ) : (
      // Each new bid of the buyer's starts the box afresh, set to raise.
      <RaiseOrAdd
        key={auction.myBids[0]?.id}
        auction={auction}
        disabled={barrier !== undefined || isInDoubt || isCatchingUp}
        onReview={request => {
          Keyboard.dismiss();
          review(request);
        }}
      />
    );

  return (
    <>
      {(isRunning || untold.length > 0) && (
        <ScreenFooter>
          <BidNews exceptKey={confirmation?.attempt.idempotencyKey} />
          {progress.step === 'placed' && (
            <Callout
              tone="success"
              message={t('bidding.receipt', { terms: lot.terms(progress.bid) })}
            />
          )}
          {isRunning && barrier && !isInDoubt && <Callout {...barrier} />}
          {isRunning && controls}
        </ScreenFooter>
      )}
      {confirmation && (
        <ConfirmBidSheet
          auction={auction}
          progress={confirmation}
          barrier={barrier}
          isLive={freshness === 'live'}
          thbPerUsd={thbPerUsd}
          onRevise={review}
          onConfirm={confirm}
          onClose={dismiss}
        />
      )}
    </>
  );
}
