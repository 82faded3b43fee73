import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BidLadder } from '../../../../components/auction/BidLadder';
import { CoverageBar } from '../../../../components/auction/CoverageBar';
import { Figure } from '../../../../components/auction/Figure';
import { Card } from '../../../../components/layout/Card';
import { Divider } from '../../../../components/layout/Divider';
import { Row } from '../../../../components/layout/Stack';
import { useLiveAuction } from '../../../../hooks/auctions/useLiveAuction';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { LotHeading } from './LotHeading';
import { Proceeds } from './Proceeds';

const BIDS_ON_A_CARD = 3;

interface LotCardProps {
  auction: Auction;
}

function Frame({
  auction,
  children,
}: LotCardProps & { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Lot', { auctionId: auction.id })}>
      <LotHeading auction={auction} />
      <Divider />
      {children}
    </Card>
  );
}

function LiveLotCard({ auction: listed }: LotCardProps): ReactElement {
  const { query, freshness } = useLiveAuction(listed.id);
  // A copy saved on an earlier visit can be older than the list's row.
  const detail =
    query.data && query.data.seq >= listed.seq ? query.data : undefined;
  const auction = detail ?? listed;
  return (
    <Frame auction={auction}>
      <Proceeds auction={auction} stale={freshness !== 'live'} />
      {detail && <CoverageBar auction={detail} />}
      {detail && detail.ladder.length > 0 && (
        <BidLadder
          auction={{
            ...detail,
            ladder: detail.ladder.slice(0, BIDS_ON_A_CARD),
          }}
        />
      )}
    </Frame>
  );
}

export function LotCard({ auction }: LotCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  if (auction.status === 'live') return <LiveLotCard auction={auction} />;

  const { result } = auction;
  const volume = lot.tonnes(auction.volumeT);
  const averageTHB = result?.clearingPriceTHB;
  const priceTHB = averageTHB ?? auction.minPriceTHB;
  return (
    <Frame auction={auction}>
      <Row align="flex-start" justify="space-between" wrap>
        <Figure
          label={t(result ? 'auctions.result.sold' : 'auctions.volume')}
          value={
            result
              ? t('auctions.result.soldOf', {
                  part: format.number(result.soldT),
                  tonnes: volume,
                })
              : volume
          }
        />
        <Figure
          label={t(
            averageTHB ? 'coop.result.averagePrice' : 'auctions.minimum',
          )}
          value={lot.price(priceTHB)}
          hint={lot.perKg(priceTHB)}
        />
      </Row>
      {auction.coveredT > 0 && <Proceeds auction={auction} />}
    </Frame>
  );
}
