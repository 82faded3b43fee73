import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { bidRoutes, type Bid } from '@kwian/core/contract/auctions/bids';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { getActiveAutoBid } from '@kwian/core/rules/auctions/bidPreview';
import {
  suggestAutoBid,
  suggestQuantity,
} from '@kwian/core/rules/auctions/bidSuggestions';
import type { BidTerms } from '@kwian/core/rules/auctions/priceWarning';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { ScreenFooter } from '../../../components/layout/Screen';
import { Row } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useObservable } from '../../../hooks/app/useObservable';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { useUsdRate } from '../../../hooks/auctions/useUsdRate';
import type { Freshness } from '../../../store/AuctionFeed';
import { isUnsettled } from '../../../store/SentBids';
import { AutoBidButton } from './AutoBidButton';
import { BeatenNotice } from './BeatenNotice';
import { BidBox } from './BidBox';
import { BidNews, useBidNews } from './BidNews';
import { BidSheet } from './BidSheet';
import { useButtonRowStyles } from './buttonRowStyles';
import { useBidBarrier } from './useBidBarrier';
import { useBidSheet } from './useBidSheet';
import type { BidTarget } from './useBidTarget';

const hasReached = ({ seq, myBids }: AuctionDetail, bid: Bid): boolean =>
  seq >= bid.seq && myBids.some(own => own.seq >= bid.seq);

export interface BidBarProps {
  auction: AuctionDetail;
  freshness: Freshness;
  target: BidTarget;
  /** Opens the automatic bid's sheet as soon as the prices are current. */
  opensAutoBid: boolean;
  onAutoBidOpened: () => void;
}

/** The sticky bar under an auction, and the sheet that it opens. */
export function BidBar({
  auction,
  freshness,
  target,
  opensAutoBid,
  onAutoBidOpened,
}: BidBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useButtonRowStyles();
  const barriers = useBidBarrier(auction, freshness);
  const sheet = useBidSheet(auction);
  const news = useBidNews(auction.id);
  const placed = useObservable(useSentBids().state).lastPlaced[auction.id];
  // Mounting a new bid box is slow, so the sheet closes first.
  const deferredPlacedId = useDeferredValue(placed?.id);
  // These two are requested here, so that the sheet opens complete.
  const thbPerUsd = useUsdRate();
  const totals = useApiQuery(bidRoutes.totals, {}).data;

  const { lastQtyT } = sheet;
  const isRunning = !isFinished(auction.status);
  const isUnresolved = news.some(
    bid => bid.auctionId === auction.id && isUnsettled(bid),
  );
  // A running automatic bid can be stopped even where it cannot be changed.
  const canOpenAutoBid =
    isRunning &&
    !isUnresolved &&
    (!barriers.auto_bid || getActiveAutoBid(auction) !== undefined);

  function openAutoBid(
    draft: BidTerms = {
      priceTHB: auction.minPriceTHB,
      qtyT: suggestQuantity(auction, { raised: target.raised, lastQtyT }),
    },
  ): void {
    sheet.open({ kind: 'auto_bid', request: suggestAutoBid(auction, draft) });
  }

  const openRequestedSheet = useEffectEvent(() => {
    if (canOpenAutoBid) openAutoBid();
    onAutoBidOpened();
  });
  const isSheetDue =
    opensAutoBid && freshness !== 'saved' && !barriers.auto_bid?.isPassing;
  useEffect(() => {
    if (isSheetDue) openRequestedSheet();
  }, [isSheetDue]);

  const renderAutoBidButton = (draft?: BidTerms): ReactElement => (
    <AutoBidButton
      auction={auction}
      disabled={!canOpenAutoBid}
      onPress={() => openAutoBid(draft)}
    />
  );

  const barrier = barriers.bid;
  const controls =
    barrier && !barrier.isPassing ? (
      <Row align="stretch">
        {renderAutoBidButton()}
        <Button
          label={t('bidding.bid')}
          disabled
          style={auction.status === 'scheduled' ? styles.side : styles.main}
        />
      </Row>
    ) : (
      // The box starts afresh after each of its bids, and for each choice of what to raise.
      <BidBox
        key={`${deferredPlacedId} ${target.chosenId}`}
        auction={auction}
        target={target}
        lastQtyT={lastQtyT}
        disabled={barrier !== undefined || isUnresolved}
        isCatchingUp={
          placed !== undefined &&
          (placed.id !== deferredPlacedId || !hasReached(auction, placed))
        }
        onReview={request => sheet.open({ kind: 'bid', request })}
        renderAutoBidButton={renderAutoBidButton}
      />
    );

  return (
    <>
      {(isRunning || news.length > 0) && (
        <ScreenFooter>
          {!sheet.sendingKind && <BidNews auctionId={auction.id} />}
          {sheet.beatenBid && (
            <BeatenNotice
              bid={sheet.beatenBid}
              goods={auction.symbol}
              onDismiss={sheet.close}
            />
          )}
          {isRunning &&
            barrier &&
            !isUnresolved &&
            !barrier.isShownElsewhere && <Callout {...barrier} />}
          {isRunning && controls}
        </ScreenFooter>
      )}
      {sheet.content && (
        <BidSheet
          auction={auction}
          content={sheet.content}
          sheet={sheet}
          barrier={barriers[sheet.content.kind]}
          isLive={freshness === 'live'}
          thbPerUsd={thbPerUsd}
          totals={totals}
        />
      )}
    </>
  );
}
