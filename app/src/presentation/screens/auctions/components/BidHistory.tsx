import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BidLadder } from '../../../components/auction/BidLadder';
import { AppText } from '../../../components/display/AppText';
import { Section } from '../../../components/layout/Section';
import { OwnAttempts } from './OwnAttempts';

export function BidHistory({
  auction,
}: {
  auction: AuctionDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  // The ladder is the costly part of a redraw, so it gives way to typing and taps.
  const deferredAuction = useDeferredValue(auction);
  if (auction.status === 'scheduled' || auction.status === 'cancelled')
    return null;
  return (
    <Section
      title={t('auctions.ladder.title')}
      action={
        <AppText variant="caption" color="muted">
          {t('auctions.bidCount', { count: auction.bidCount })}
        </AppText>
      }
    >
      <BidLadder auction={deferredAuction} />
      <OwnAttempts auctionId={auction.id} goods={auction.symbol} />
    </Section>
  );
}
