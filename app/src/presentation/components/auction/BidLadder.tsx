import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { FilledBid } from '@kwian/core/contract/auctions/bids';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { i18n } from '../../i18n/i18n';
import { useFormat, type Format } from '../../i18n/useFormat';
import type { LotFormat } from '../../i18n/useLotFormat';
import type { ColorName } from '../../theme/colors';
import { makeStyles } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';

const CELL = {
  role: 'cell',
  variant: 'caption',
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
} as const;

const HEADING = { ...CELL, role: 'columnheader', color: 'muted' } as const;

function fillColor({ filledT, qtyT }: FilledBid): ColorName {
  if (filledT === 0) return 'muted';
  return filledT < qtyT ? 'warning' : 'success';
}

interface LadderRowProps {
  bid: FilledBid;
  /** What to call the bidder, if it is the reader. */
  ownName: string | undefined;
  lot: LotFormat;
  format: Format;
}

const LadderRow = memo(function LadderRow({
  bid,
  ownName,
  lot,
  format,
}: LadderRowProps): ReactElement {
  const styles = useStyles();
  const color = bid.filledT === 0 ? 'muted' : 'text';
  return (
    <View
      accessible
      role="row"
      style={[styles.row, ownName !== undefined && styles.own]}
    >
      <AppText {...CELL} color="muted" style={styles.time}>
        {format.time(bid.createdAt, 'timeWithSeconds')}
      </AppText>
      <AppText
        {...CELL}
        variant="label"
        color={ownName ? 'primary' : color}
        style={styles.bidder}
      >
        {ownName ?? bid.bidderCode}
      </AppText>
      <AppText {...CELL} color={fillColor(bid)} style={styles.fill}>
        {bid.isVoided
          ? i18n.t('auctions.position.voided')
          : `${format.number(bid.filledT)} / ${format.number(bid.qtyT)}`}
      </AppText>
      <AppText
        {...CELL}
        variant="label"
        color={color}
        style={[styles.price, bid.isVoided && styles.voided]}
      >
        {lot.amount(bid.priceTHB)}
      </AppText>
    </View>
  );
});

/** The latest bids, newest first, each with the tonnes that it gets as things stand. */
export const BidLadder = memo(function BidLadder({
  auction,
}: {
  auction: AuctionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const lot = useQuoteFormat(auction.symbol);
  if (auction.ladder.length === 0)
    return <AppText color="muted">{t('auctions.ladder.empty')}</AppText>;

  const you = t('auctions.ladder.you');
  return (
    <View role="table" aria-label={t('auctions.ladder.title')}>
      <View role="row" style={styles.row}>
        <AppText {...HEADING} style={styles.time}>
          {t('auctions.ladder.time')}
        </AppText>
        <AppText {...HEADING} style={styles.bidder}>
          {t('auctions.ladder.bidder')}
        </AppText>
        <AppText {...HEADING} style={styles.fill}>
          {t('auctions.ladder.fill', { unit: lot.unit })}
        </AppText>
        <AppText {...HEADING} style={styles.price}>
          {lot.formatPriceUnit()}
        </AppText>
      </View>
      {/* Keyed by index: in a burst, updating the rows costs less than remounting them. */}
      {auction.ladder.map((bid, index) => (
        <LadderRow
          key={index}
          bid={bid}
          ownName={bid.bidderCode === auction.myBidderCode ? you : undefined}
          lot={lot}
          format={format}
        />
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 5,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  own: { backgroundColor: colors.surface },
  // Minimum widths let large text widen a column, so that only `fill` wraps.
  time: { minWidth: 62, paddingRight: space.xs },
  bidder: { minWidth: 44 },
  fill: { flex: 1, textAlign: 'right' },
  price: { minWidth: 80, paddingLeft: space.xs, textAlign: 'right' },
  voided: { textDecorationLine: 'line-through' },
}));
