import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Callout } from '../../../components/display/Callout';
import { Stack } from '../../../components/layout/Stack';
import { useIsInFront } from '../../../hooks/app/useIsInFront';
import { useObservable } from '../../../hooks/app/useObservable';
import { usePriceUnit } from '../../../hooks/auctions/useQuoteFormat';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { useFormat } from '../../../i18n/useFormat';
import { isUnsettled, type SentBid } from '../../../store/SentBids';
import type { Tone } from '../../../theme/colors';
import { useAutoDismiss } from './useAutoDismiss';
import { wordSentBid } from './wordSentBid';

/** Most urgent first. */
const STATUSES: SentBid['status'][] = [
  'not_placed',
  'unknown',
  'sending',
  'placed',
];

// A placed bid may have been outbid since, so it is never green.
const TONES: Record<SentBid['status'], Tone> = {
  sending: 'neutral',
  unknown: 'warning',
  placed: 'info',
  not_placed: 'danger',
};

interface SentBidNoticeProps {
  bid: SentBid;
  noticeCount: number;
  omitsLot: boolean;
}

function SentBidNotice({
  bid,
  noticeCount,
  omitsLot,
}: SentBidNoticeProps): ReactElement {
  const { t } = useTranslation();
  const sentBids = useSentBids();
  const { priceUnit } = usePriceUnit(bid.symbol);
  const { title, body } = wordSentBid(bid, useFormat(), {
    priceUnit,
    omitsLot,
  });

  const dismissBid = useCallback(() => sentBids.dismiss(bid), [bid, sentBids]);
  useAutoDismiss(dismissBid, bid.status === 'placed');

  return (
    <Callout
      tone={TONES[bid.status]}
      title={
        noticeCount > 1
          ? t('bidding.outcome.oneOfSeveral', { title, total: noticeCount })
          : title
      }
      message={body}
      onDismiss={isUnsettled(bid) ? undefined : dismissBid}
    />
  );
}

/** On an auction's screen its own bid comes first, and the chips speak for bids placed elsewhere. */
export function useBidNews(auctionId?: string): SentBid[] {
  const getPriority = (bid: SentBid): number =>
    bid.auctionId === auctionId ? -1 : STATUSES.indexOf(bid.status);
  return useObservable(useSentBids().state)
    .unacknowledgedBids.filter(
      bid =>
        !auctionId || bid.auctionId === auctionId || bid.status !== 'placed',
    )
    .sort((a, b) => getPriority(a) - getPriority(b));
}

interface BidNewsProps {
  /** The auction whose screen this is. */
  auctionId?: string;
  style?: StyleProp<ViewStyle>;
}

/** The outcomes of requests that were not answered while the buyer waited, one at a time. */
export const BidNews = memo(function BidNews({
  auctionId,
  style,
}: BidNewsProps): ReactElement | null {
  const bids = useBidNews(auctionId);
  const [bid] = bids;
  // A covered screen would announce it twice, and dismiss it unseen.
  const isInFront = useIsInFront();
  if (!isInFront || !bid) return null;
  return (
    <Stack aria-live="polite" style={style}>
      <SentBidNotice
        bid={bid}
        noticeCount={bids.length}
        omitsLot={bid.auctionId === auctionId}
      />
    </Stack>
  );
});
