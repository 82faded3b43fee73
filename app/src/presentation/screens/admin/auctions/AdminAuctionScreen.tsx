import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionHeader } from '../../../components/auction/AuctionHeader';
import {
  findCurrentHold,
  IncidentList,
} from '../../../components/auction/Incidents';
import { LotDetails } from '../../../components/auction/LotDetails';
import { PriceCard } from '../../../components/auction/PriceCard';
import { ShareResultSheet } from '../../../components/auction/ShareResultSheet';
import {
  CARD_OVERLAP,
  StatusStrip,
} from '../../../components/auction/StatusStrip';
import { ListRow } from '../../../components/controls/ListRow';
import { QueryView } from '../../../components/data/QueryView';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { Stack } from '../../../components/layout/Stack';
import { useLiveAuction } from '../../../hooks/auctions/useLiveAuction';
import { useFormat } from '../../../i18n/useFormat';
import { makeStyles } from '../../../theme/theme';
import { ResultCard } from '../../auctions/components/ResultCard';
import { TermsSection } from '../../auctions/components/TermsSection';
import { FlagCallouts } from './components/FlagCallouts';
import { HoldCallout } from './components/HoldCallout';
import { LiveBids } from './components/LiveBids';
import { LotControls } from './components/LotControls';
import { useBidders } from './hooks/useBidders';

function LotLinks({ auction }: { auction: AuctionDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: auctionId, cooperativeId, cooperative } = auction;
  return (
    <Stack gap="none">
      <ListRow
        flush
        icon={Gavel}
        title={t('adminAuctions.bids.all')}
        value={format.number(auction.bidCount)}
        onPress={() => navigation.navigate('AdminBids', { auctionId })}
      />
      <ListRow
        flush
        icon={ScrollText}
        title={t('adminAuctions.attempts.title')}
        subtitle={t('adminAuctions.attempts.hint')}
        onPress={() => navigation.navigate('AdminAttempts', { auctionId })}
      />
      <ListRow
        flush
        icon={Warehouse}
        title={cooperative.name}
        subtitle={cooperative.province}
        onPress={() =>
          navigation.navigate('AdminCooperative', { cooperativeId })
        }
      />
    </Stack>
  );
}

function AdminLot({
  auction,
  isLive,
}: {
  auction: AuctionDetail;
  isLive: boolean;
}): ReactElement {
  const styles = useStyles();
  const bidders = useBidders(auction);
  const { status } = auction;
  const hold = findCurrentHold(auction);
  const showsBids =
    status === 'live' ? auction.bidCount > 0 : auction.book.length > 0;
  return (
    <>
      <ScreenBody padded={false}>
        <StatusStrip auction={auction} isLive={isLive} />
        <Stack gap="field" style={styles.sections}>
          <Stack gap="sm">
            {isFinished(status) ? (
              <ResultCard auction={auction} />
            ) : (
              <PriceCard auction={auction} isLive={isLive} />
            )}
            {status === 'closed' && <ShareResultSheet auctionId={auction.id} />}
            {hold && <HoldCallout hold={hold} />}
            <FlagCallouts auction={auction} bidders={bidders} />
          </Stack>
          {showsBids && <LiveBids auction={auction} bidders={bidders} />}
          <LotLinks auction={auction} />
          <IncidentList auction={auction} />
          <TermsSection auction={auction} />
          <LotDetails
            definition={auction.definition}
            lot={auction.lot}
            deliveryRadiusKm={auction.deliveryRadiusKm}
            moistureDeductionKgPerT={auction.moistureDeductionKgPerT}
          />
        </Stack>
      </ScreenBody>
      {!isFinished(status) && (
        <LotControls
          auction={auction}
          needsRepair={hold?.holdCause === 'totals_mismatch'}
        />
      )}
    </>
  );
}

export function AdminAuctionScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { query, freshness } = useLiveAuction(route.params.auctionId);
  return (
    <Screen
      brand
      scroll={false}
      header={!query.data}
      title={t('auctions.auction')}
    >
      {query.data && <AuctionHeader auction={query.data} />}
      <QueryView query={query}>
        {auction => (
          <AdminLot
            key={auction.id}
            auction={auction}
            isLive={freshness === 'live'}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  sections: {
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
}));
