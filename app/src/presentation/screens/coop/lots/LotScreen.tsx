import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { formatLotNumber } from '@kwian/core/format/lotName';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BidLadder } from '../../../components/auction/BidLadder';
import { CoverageBar } from '../../../components/auction/CoverageBar';
import { HeaderClock } from '../../../components/auction/HeaderClock';
import {
  HoldNotice,
  IncidentList,
} from '../../../components/auction/Incidents';
import { LotDetails } from '../../../components/auction/LotDetails';
import { ShareResultSheet } from '../../../components/auction/ShareResultSheet';
import {
  CARD_OVERLAP,
  StatusStrip,
} from '../../../components/auction/StatusStrip';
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
import { RepeatButton } from './components/RepeatButton';
import { SalesCard } from './components/SalesCard';
import { Winners } from './components/Winners';
import { useSuspension } from './hooks/useSuspension';

interface LotViewProps {
  auction: AuctionDetail;
  isLive: boolean;
}

function LotView({ auction, isLive }: LotViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, status } = auction;
  const record = useApiQuery(offerRoutes.get, { params: { id } }).data;
  const suspension = useSuspension();
  const canOfferAgain = record?.isSymbolRetired === false && !suspension;
  const isSold = status === 'closed' && auction.coveredT > 0;
  return (
    <>
      <ScreenBody padded={false}>
        <StatusStrip auction={auction} isLive={isLive} />
        <Stack gap="xl" style={styles.sections}>
          <Stack>
            <SalesCard auction={auction} stale={!isLive} />
            <HoldNotice auction={auction} />
            <LotAdvice auction={auction} record={record} />
          </Stack>
          {isSold && <Winners auction={auction} />}
          {status === 'closed' && <ShareResultSheet auctionId={id} />}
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
          <IncidentList auction={auction} />
          <LotTerms auction={auction} commitment={record?.commitment} />
          <LotDetails
            definition={auction.definition}
            lot={auction.lot}
            deliveryRadiusKm={auction.deliveryRadiusKm}
            moistureDeductionKgPerT={auction.moistureDeductionKgPerT}
          />
          {canOfferAgain && !isFinished(status) && (
            <RepeatButton auctionId={id} variant="secondary" />
          )}
        </Stack>
      </ScreenBody>
      <LotActions
        auction={auction}
        record={record}
        canOfferAgain={canOfferAgain}
      />
    </>
  );
}

export function LotScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, freshness } = useLiveAuction(route.params.auctionId);
  const lot = query.data;
  return (
    <Screen
      brand
      scroll={false}
      title={
        lot
          ? formatLotNumber(lot.lotNumber, format.language)
          : t('coop.lot.title')
      }
      subtitle={lot && format.localized(lot.symbol.name)}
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
