import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { formatBaht } from '@kwian/core/format/numbers';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session/useUser';
import { useLotFormat } from '../../i18n/useLotFormat';
import { AppText } from '../display/AppText';
import { PricePill } from '../display/PricePill';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Figure } from './Figure';
import { MyPosition } from './MyPosition';

interface PriceCardProps {
  auction: AuctionDetail;
  isLive: boolean;
}

function HighBid({ auction, isLive }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(auction.symbol);
  const { highBidTHB } = auction;
  const label = t(isLive ? 'auctions.highBid' : 'auctions.lastKnownHighBid');
  return (
    <Row role="group" aria-label={label}>
      <Stack gap="none" fill>
        <AppText variant="title">{label}</AppText>
        <AppText variant="caption" color="muted">
          {(highBidTHB !== null && lot.perKg(highBidTHB)) ||
            t(`auctions.perTonne.${auction.symbol.weightBasis}`)}
        </AppText>
      </Stack>
      {highBidTHB === null ? (
        <AppText variant="title" color="muted">
          {t('auctions.noBids')}
        </AppText>
      ) : (
        <PricePill amountTHB={highBidTHB} large faded={!isLive} />
      )}
    </Row>
  );
}

const LotFigures = memo(function LotFigures({
  symbol,
  volumeT,
  minPriceTHB,
  tickTHB,
}: Pick<
  AuctionDetail,
  'symbol' | 'volumeT' | 'minPriceTHB' | 'tickTHB'
>): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(symbol);
  return (
    <Row justify="space-between" align="flex-start" wrap>
      <Figure label={t('auctions.volume')} value={lot.tonnes(volumeT)} />
      <Figure
        label={t('auctions.minimum')}
        value={lot.price(minPriceTHB)}
        hint={lot.perKg(minPriceTHB)}
      />
      <Figure label={t('auctions.tick')} value={formatBaht(tickTHB)} />
    </Row>
  );
});

/** What a bidder needs without scrolling: the price to beat, where they stand, and the lot. */
export function PriceCard({ auction, isLive }: PriceCardProps): ReactElement {
  const isBuyer = useUser().role === 'buyer';
  const hasOpened = auction.status === 'live';
  return (
    <Card variant="raised">
      {hasOpened && <HighBid auction={auction} isLive={isLive} />}
      {hasOpened && isBuyer && (
        <MyPosition
          symbol={auction.symbol}
          myPosition={auction.myPosition}
          isLive={isLive}
        />
      )}
      <LotFigures
        symbol={auction.symbol}
        volumeT={auction.volumeT}
        minPriceTHB={auction.minPriceTHB}
        tickTHB={auction.tickTHB}
      />
    </Card>
  );
}
