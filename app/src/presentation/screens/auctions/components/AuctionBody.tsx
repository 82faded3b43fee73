import type {
  Auction,
  AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import {
  HoldNotice,
  IncidentList,
} from '../../../components/auction/Incidents';
import { LotDetails } from '../../../components/auction/LotDetails';
import { PriceCard } from '../../../components/auction/PriceCard';
import {
  CARD_OVERLAP,
  StatusStrip,
} from '../../../components/auction/StatusStrip';
import { WinningBids } from '../../../components/auction/WinningBids';
import { ScreenBody } from '../../../components/layout/Screen';
import { Stack } from '../../../components/layout/Stack';
import { makeStyles } from '../../../theme/theme';
import type { BidTarget } from '../bidding/useBidTarget';
import { BidHistory } from './BidHistory';
import { CooperativeSection } from './CooperativeSection';
import { MyBids } from './MyBids';
import { ResultCard } from './ResultCard';
import { TermsSection } from './TermsSection';

/** The top of the screen from a list row, marked as not live, while the auction loads. */
export function AuctionPreview({
  auction,
}: {
  auction: Auction;
}): ReactElement | null {
  const styles = useStyles();
  if (isFinished(auction.status)) return null;
  return (
    <>
      <StatusStrip auction={auction} isLive={false} />
      <View style={styles.overlapping}>
        <PriceCard auction={auction} isLive={false} />
      </View>
    </>
  );
}

interface AuctionBodyProps {
  auction: AuctionDetail;
  /** `auction`, or a newer list row while that is being refetched. */
  newest: Auction;
  isLive: boolean;
  target: BidTarget;
}

export function AuctionBody({
  auction,
  newest,
  isLive,
  target,
}: AuctionBodyProps): ReactElement {
  const styles = useStyles();
  const { status } = auction;
  const isOver = isFinished(status);
  const hasWinners =
    status === 'live' || (status === 'closed' && auction.coveredT > 0);

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (isOver) scroller.current?.scrollTo({ y: 0 });
  }, [isOver]);

  return (
    <ScreenBody ref={scroller} padded={false}>
      <StatusStrip auction={newest} isLive={isLive} />
      <Stack gap="xl" style={[styles.overlapping, styles.sections]}>
        <Stack gap="sm">
          {isOver ? (
            <ResultCard auction={auction} />
          ) : (
            <PriceCard auction={newest} isLive={isLive} />
          )}
          <HoldNotice auction={auction} />
          {hasWinners && <WinningBids auction={auction} isLive={isLive} />}
        </Stack>
        <IncidentList auction={auction} />
        <MyBids auction={auction} isLive={isLive} target={target} />
        <BidHistory auction={auction} />
        <TermsSection auction={auction} />
        <LotDetails
          definition={auction.definition}
          lot={auction.lot}
          deliveryRadiusKm={auction.deliveryRadiusKm}
          moistureDeductionKgPerT={auction.moistureDeductionKgPerT}
        />
        <CooperativeSection
          cooperative={auction.cooperative}
          record={auction.deliveryRecord}
        />
      </Stack>
    </ScreenBody>
  );
}

const useStyles = makeStyles(({ space }) => ({
  overlapping: { marginTop: -CARD_OVERLAP, paddingHorizontal: space.gutter },
  sections: { paddingBottom: space.xl },
}));
