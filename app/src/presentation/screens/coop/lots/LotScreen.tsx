import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BidLadder } from '../../../components/auction/BidLadder';
import { CoverageBar } from '../../../components/auction/CoverageBar';
import { HeaderClock } from '../../../components/auction/HeaderClock';
import { LotDetails } from '../../../components/auction/LotDetails';
import {
  CARD_OVERLAP,
  StatusStrip,
} from '../../../components/auction/StatusStrip';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useLiveAuction } from '../../../hooks/auctions/useLiveAuction';
import { useFormat } from '../../../i18n/useFormat';
import { makeStyles } from '../../../theme/theme';
import { LotActions } from './components/LotActions';
import { LotAdvice } from './components/LotAdvice';
import { LotTerms } from './components/LotTerms';
import { SalesCard } from './components/SalesCard';
import { Winners } from './components/Winners';

interface LotViewProps {
  auction: AuctionDetail;
  isLive: boolean;
}

function LotView({ auction, isLive }: LotViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { id, status } = auction;
  const record = useApiQuery(offerRoutes.get, { params: { id } }).data;
  const isSold = status === 'closed' && auction.coveredT > 0;
  return (
    <>
      <ScreenBody padded={false}>
        <StatusStrip
          status={status}
          startsAt={auction.startsAt}
          endsAt={auction.endsAt}
          extensions={auction.extensions}
          isLive={isLive}
        />
        <Stack gap="xl" style={styles.sections}>
          <Stack>
            <SalesCard auction={auction} stale={!isLive} />
            <LotAdvice auction={auction} record={record} />
          </Stack>
          {isSold && <Winners auction={auction} />}
          {status === 'live' && (
            <Section title={t('auctions.coverage.title')}>
              <CoverageBar auction={auction} />
            </Section>
          )}
          {(status === 'live' || isSold) && (
            <Section
              title={t('auctions.ladder.title')}
              hint={isSold ? undefined : t('coop.lot.anonymous')}
            >
              <BidLadder auction={auction} />
            </Section>
          )}
          <LotTerms auction={auction} commitment={record?.commitment} />
          <LotDetails definition={auction.definition} lot={auction.lot} />
          <Button
            variant="secondary"
            icon={Copy}
            label={t('coop.lot.repeat')}
            onPress={() =>
              navigation.navigate('OfferWizard', { repeatAuctionId: id })
            }
          />
        </Stack>
      </ScreenBody>
      <LotActions auction={auction} record={record} />
    </>
  );
}

export function LotScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, freshness } = useLiveAuction(route.params.auctionId);
  const symbol = query.data?.symbol;
  return (
    <Screen
      brand
      scroll={false}
      title={symbol?.code ?? t('coop.lot.title')}
      subtitle={symbol && format.localized(symbol.name)}
      actions={query.data && <HeaderClock auction={query.data} />}
    >
      <QueryView query={query}>
        {auction => (
          <LotView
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
