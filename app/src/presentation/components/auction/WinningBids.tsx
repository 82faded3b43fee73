import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles } from '../../theme/theme';
import { Button } from '../controls/Button';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { Row } from '../layout/Stack';

const FOLDED_ROW_COUNT = 6;

const CELL = {
  role: 'cell',
  variant: 'label',
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
} as const;

const HOLDER_COLORS = { own: 'primary', rival: 'text', free: 'muted' } as const;

interface WinningRowProps {
  holder: keyof typeof HOLDER_COLORS;
  name: string;
  tonnes: string;
  price: string;
  percentOfLot: number;
}

const WinningRow = memo(function WinningRow({
  holder,
  name,
  tonnes,
  price,
  percentOfLot,
}: WinningRowProps): ReactElement {
  const styles = useStyles();
  const color = HOLDER_COLORS[holder];
  return (
    <View accessible role="row" style={styles.row}>
      <View
        aria-hidden
        style={[styles.bar, styles[holder], { width: `${percentOfLot}%` }]}
      />
      <AppText {...CELL} color={color} numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText {...CELL} variant="caption" color={color}>
        {tonnes}
      </AppText>
      <AppText {...CELL} color={color} style={styles.price}>
        {price}
      </AppText>
    </View>
  );
});

/** Who would get what if the lot closed now. The last row is outbid first. */
export function WinningBids({
  auction,
  isLive,
}: {
  auction: AuctionDetail;
  isLive: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(auction.symbol);
  const [isExpanded, setExpanded] = useState(false);
  const { status, book, myBidderCode, volumeT, coveredT } = auction;
  const shownBids = book.filter(
    (bid, index) =>
      isExpanded || index < FOLDED_ROW_COUNT || bid.bidderCode === myBidderCode,
  );
  const runningTitle = isLive ? 'title' : 'lastKnownTitle';
  const title = t(
    `auctions.winners.${status === 'closed' ? 'closedTitle' : runningTitle}`,
  );
  const getFigures = (
    qtyT: number,
    priceTHB: number,
  ): Omit<WinningRowProps, 'holder' | 'name'> => ({
    tonnes: lot.tonnes(qtyT),
    price: lot.amount(priceTHB),
    percentOfLot: (100 * qtyT) / volumeT,
  });
  return (
    <View>
      <Row justify="space-between" gap="none" wrap>
        <AppText variant="strong" weight="heavy" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('auctions.result.soldOf', {
            part: format.number(coveredT),
            tonnes: lot.tonnes(volumeT),
          })}
        </AppText>
      </Row>
      <View role="table" aria-label={title}>
        {shownBids.map(({ seq, bidderCode, filledT, priceTHB }) => (
          <WinningRow
            key={seq}
            holder={bidderCode === myBidderCode ? 'own' : 'rival'}
            name={
              bidderCode === myBidderCode
                ? t('auctions.ladder.you')
                : bidderCode
            }
            {...getFigures(filledT, priceTHB)}
          />
        ))}
        {status === 'live' && coveredT < volumeT && (
          <WinningRow
            holder="free"
            name={t('auctions.winners.free')}
            {...getFigures(volumeT - coveredT, auction.minPriceTHB)}
          />
        )}
      </View>
      {shownBids.length < book.length && (
        <Button
          variant="link"
          label={t('auctions.winners.showMore', {
            hiddenCount: book.length - shownBids.length,
          })}
          onPress={() => setExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: 6 },
  own: { backgroundColor: colors.tint },
  rival: { backgroundColor: colors.border, opacity: 0.5 },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  name: { flex: 1 },
  price: { minWidth: 80, textAlign: 'right' },
}));
