import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { useUser } from '../../hooks/session/useUser';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { PricePill } from '../display/PricePill';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Figure } from './Figure';
import { MyPosition } from './MyPosition';

interface PriceCardProps {
  auction: Auction;
  isLive: boolean;
}

/** The high bid may be for one tonne, so the lowest winning price leads. */
function Headline({ auction, isLive }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const lot = useQuoteFormat(auction.symbol);
  const { lowestWinningTHB, minPriceTHB } = auction;
  const label = t(
    lowestWinningTHB === null
      ? 'auctions.startingPrice'
      : 'auctions.lowestWinning',
  );
  return (
    <Row role="group" aria-label={label}>
      <Stack gap="none" fill>
        <AppText variant="title">{label}</AppText>
        <AppText variant="caption" color="muted" style={styles.units}>
          {format.join(auction.symbol.code, lot.formatPriceUnit())}
        </AppText>
      </Stack>
      <PricePill
        label={lot.amount(lowestWinningTHB ?? minPriceTHB)}
        large
        faded={!isLive}
      />
    </Row>
  );
}

/** What a bidder needs without scrolling. A list row is enough to draw it. */
export function PriceCard({ auction, isLive }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lot = useQuoteFormat(auction.symbol);
  const isBuyer = useUser().role === 'buyer';
  const { highBidTHB } = auction;
  const highBidLabel = t(
    isLive ? 'auctions.highBid' : 'auctions.lastKnownHighBid',
  );
  return (
    <Card variant="raised" style={styles.card}>
      <Headline auction={auction} isLive={isLive} />
      <Row justify="space-between" align="flex-start" wrap>
        <Figure
          label={t('auctions.volume')}
          value={lot.tonnes(auction.volumeT)}
        />
        <Figure
          label={t('auctions.minimum')}
          value={lot.amount(auction.minPriceTHB)}
        />
        <View role="group" aria-label={highBidLabel}>
          <Figure
            label={highBidLabel}
            value={
              highBidTHB === null
                ? t('auctions.noBids')
                : lot.amount(highBidTHB)
            }
          />
        </View>
      </Row>
      {isBuyer && <MyPosition auction={auction} isLive={isLive} />}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 10 },
  units: { marginTop: -space.xs },
}));
