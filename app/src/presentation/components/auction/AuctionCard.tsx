import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useIsLinked } from '../../hooks/connection/useIsLinked';
import { useFormat } from '../../i18n/useFormat';
import { useLotFormat } from '../../i18n/useLotFormat';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { CommodityIcon } from '../display/CommodityIcon';
import { PricePill } from '../display/PricePill';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { Row, Stack } from '../layout/Stack';
import { asLastKnown, describePosition } from './describePosition';
import { PhaseBadge } from './PhaseBadge';
import { useHours } from './useHours';

function Term({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Row align="baseline">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="strong" style={styles.shrinking}>
        {value}
      </AppText>
    </Row>
  );
}

function PerKg({
  auction,
  priceTHB,
}: {
  auction: Auction;
  priceTHB: number;
}): ReactElement | null {
  const perKg = useLotFormat(auction.symbol).perKg(priceTHB);
  return perKg ? (
    <AppText variant="caption" color="muted" align="right">
      {perKg}
    </AppText>
  ) : null;
}

function HighBid({
  auction,
  mayBeOld,
}: {
  auction: Auction;
  mayBeOld: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { status, highBidTHB } = auction;
  if (status === 'scheduled' || status === 'cancelled') return null;
  return (
    <Stack gap="none" align="flex-end" style={styles.highBid}>
      <AppText variant="caption" color="muted">
        {t('auctions.highBid')}
      </AppText>
      {highBidTHB === null ? (
        <AppText variant="strong" color="muted">
          {t(status === 'live' ? 'auctions.noBids' : 'auctions.unsold')}
        </AppText>
      ) : (
        <>
          <PricePill amountTHB={highBidTHB} faded={mayBeOld} />
          <PerKg auction={auction} priceTHB={highBidTHB} />
        </>
      )}
    </Stack>
  );
}

interface AuctionCardProps {
  auction: Auction;
  /** Keep it stable, so that a quote redraws only its own card. */
  onOpen?: (auctionId: string) => void;
}

function AuctionSummary({ auction, onOpen }: AuctionCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { symbol, cooperative, myPosition } = auction;
  const lot = useLotFormat(symbol);
  const hours = useHours(auction);
  const mayBeOld = !useIsLinked() && auction.status === 'live';
  const position =
    myPosition && describePosition(myPosition, auction.status, lot);
  return (
    <Card onPress={onOpen && (() => onOpen(auction.id))}>
      <Row gap="md" align="flex-start">
        <CommodityIcon commodity={symbol.commodity} />
        <Stack gap="none" fill>
          <Row justify="space-between" gap="xs" wrap>
            <AppText variant="title">{symbol.code}</AppText>
            <PhaseBadge auction={auction} />
          </Row>
          <AppText variant="label" numberOfLines={2}>
            {format.localized(symbol.name)}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {cooperative.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {hours}
          </AppText>
        </Stack>
      </Row>
      <Divider />
      <Row justify="space-between" wrap>
        <Stack gap="none" style={styles.shrinking}>
          <Term
            label={t('auctions.volume')}
            value={lot.tonnes(auction.volumeT)}
          />
          <Term
            label={t('auctions.minimum')}
            value={lot.price(auction.minPriceTHB)}
          />
          <PerKg auction={auction} priceTHB={auction.minPriceTHB} />
        </Stack>
        <HighBid auction={auction} mayBeOld={mayBeOld} />
      </Row>
      {position && <Badge {...(mayBeOld ? asLastKnown(position) : position)} />}
    </Card>
  );
}

export const AuctionCard = memo(
  AuctionSummary,
  (before, after) =>
    before.onOpen === after.onOpen && shallow(before.auction, after.auction),
);

const styles = StyleSheet.create({
  highBid: { marginLeft: 'auto' },
  shrinking: { flexShrink: 1 },
});
