import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { LotDetails } from '../../../components/auction/LotDetails';
import { PriceCard } from '../../../components/auction/PriceCard';
import {
  CARD_OVERLAP,
  StatusStrip,
} from '../../../components/auction/StatusStrip';
import { ScreenBody } from '../../../components/layout/Screen';
import { Stack } from '../../../components/layout/Stack';
import { makeStyles } from '../../../theme/theme';
import { BidActivity } from './BidActivity';
import { CooperativeSection } from './CooperativeSection';
import { ResultCard } from './ResultCard';
import { TermsSection } from './TermsSection';

interface AuctionBodyProps {
  auction: AuctionDetail;
  isLive: boolean;
}

export function AuctionBody({
  auction,
  isLive,
}: AuctionBodyProps): ReactElement {
  const styles = useStyles();
  const isOver = isFinished(auction.status);

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (isOver) scroller.current?.scrollTo({ y: 0 });
  }, [isOver]);

  const { symbol, status, startsAt, endsAt } = auction;
  return (
    <ScreenBody ref={scroller} padded={false}>
      <StatusStrip
        status={status}
        startsAt={startsAt}
        endsAt={endsAt}
        extensions={auction.extensions}
        isLive={isLive}
      />
      <Stack gap="xl" style={styles.sections}>
        {isOver ? (
          <ResultCard auction={auction} />
        ) : (
          <PriceCard auction={auction} isLive={isLive} />
        )}
        <BidActivity auction={auction} isLive={isLive} />
        <TermsSection
          symbol={symbol}
          startsAt={startsAt}
          endsAt={endsAt}
          deliverBy={auction.deliverBy}
          minBidT={auction.minBidT}
          lastClearingPrice={auction.lastClearingPrice}
        />
        <LotDetails definition={auction.definition} lot={auction.lot} />
        <CooperativeSection
          cooperative={auction.cooperative}
          record={auction.deliveryRecord}
        />
      </Stack>
    </ScreenBody>
  );
}

const useStyles = makeStyles(({ space }) => ({
  sections: {
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
}));
