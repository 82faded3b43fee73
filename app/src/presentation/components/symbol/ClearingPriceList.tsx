import type { ClearingPrice } from '@kwian/core/contract/symbols/clearingPrice';
import type { SymbolDetail } from '@kwian/core/contract/symbols/symbols';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLotFormat } from '../../i18n/useLotFormat';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Row, Stack } from '../layout/Stack';

function Sale({
  symbol,
  price,
}: {
  symbol: SymbolDetail;
  price: ClearingPrice;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(symbol);
  const styles = useStyles();
  const { priceTHB, lowTHB, highTHB, symbolVersion: version } = price;
  const facts = format.join(
    t('symbols.prices.sold', { tonnes: lot.tonnes(price.soldT) }),
    lowTHB === highTHB
      ? null
      : `${format.baht(lowTHB)}–${format.number(highTHB)}`,
    version === symbol.version
      ? null
      : t('symbols.definition.version', { version }),
  );
  return (
    <View accessible role="listitem" style={styles.row}>
      <Row justify="space-between" wrap>
        <AppText>{format.time(price.closedAt, 'date')}</AppText>
        <AppText variant="strong">{lot.price(priceTHB)}</AppText>
      </Row>
      <Row align="flex-start">
        <Stack fill>
          <AppText variant="caption" color="muted">
            {facts}
          </AppText>
        </Stack>
        <AppText variant="caption" color="muted">
          {lot.perKg(priceTHB)}
        </AppText>
      </Row>
    </View>
  );
}

interface ClearingPriceListProps {
  symbol: SymbolDetail;
  /** Shows only this many of the latest. */
  count?: number;
}

export function ClearingPriceList({
  symbol,
  count,
}: ClearingPriceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t('symbols.prices.title')}>
      {symbol.clearingPrices.slice(0, count).map(price => (
        <Sale key={price.auctionId} symbol={symbol} price={price} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
