import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BidLadder } from '../../../components/auction/BidLadder';
import { CoverageBar } from '../../../components/auction/CoverageBar';
import {
  asLastKnown,
  describePosition,
} from '../../../components/auction/describePosition';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { Section } from '../../../components/layout/Section';
import { Row, Stack } from '../../../components/layout/Stack';
import { useLotFormat } from '../../../i18n/useLotFormat';

interface BidActivityProps {
  auction: AuctionDetail;
  isLive: boolean;
}

function MyBids({ auction, isLive }: BidActivityProps): ReactElement | null {
  const { t } = useTranslation();
  const lot = useLotFormat(auction.symbol);
  const bids = auction.myBids.filter(bid => bid.state !== 'replaced');
  if (bids.length === 0) return null;

  function badgeOf({ state, qtyT, filledT }: Bid): ReactElement {
    if (state === 'withdrawn')
      return <Badge label={t('auctions.position.withdrawn')} />;
    const holding = { askedT: qtyT, winningT: filledT };
    const known = describePosition(holding, auction.status, lot);
    const mayBeOld = auction.status === 'live' && !isLive;
    return <Badge {...(mayBeOld ? asLastKnown(known) : known)} />;
  }

  return (
    <Section title={t('auctions.myBids.title')}>
      <Stack gap="sm" role="list" aria-label={t('auctions.myBids.title')}>
        {bids.map(bid => (
          <Row key={bid.id} role="listitem" justify="space-between" wrap>
            <AppText variant="strong">{lot.formatFullTerms(bid)}</AppText>
            {badgeOf(bid)}
          </Row>
        ))}
      </Stack>
    </Section>
  );
}

/** The sections that every bid changes. */
export function BidActivity({
  auction,
  isLive,
}: BidActivityProps): ReactElement | null {
  const { t } = useTranslation();
  // The ladder is the costly part of a redraw, so it gives way to typing and taps.
  const unhurried = useDeferredValue(auction);
  if (auction.status === 'scheduled') return null;
  if (auction.status === 'cancelled')
    return <MyBids auction={auction} isLive={isLive} />;
  return (
    <>
      <Section title={t('auctions.coverage.title')}>
        <CoverageBar auction={auction} />
      </Section>
      <MyBids auction={auction} isLive={isLive} />
      <Section
        title={t('auctions.ladder.title')}
        action={
          <AppText variant="caption" color="muted">
            {t('auctions.bidCount', { count: auction.bidCount })}
          </AppText>
        }
      >
        <BidLadder auction={unhurried} />
      </Section>
    </>
  );
}
