import type { Order } from '@kwian/core/contract/orders/orders';
import { formatNumber } from '@kwian/core/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLotFormat } from '../../i18n/useLotFormat';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Stack } from '../layout/Stack';

/** "60.2 of 90 t" above a bar. */
export function DeliveryProgress({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lot = useLotFormat(order.symbol);
  const deliveredT = order.deliveredT ?? 0;
  const percent = Math.min(100, (100 * deliveredT) / order.qtyT);
  return (
    <Stack gap="xs">
      <AppText variant="strong">
        {t('orders.delivery.progress', {
          part: formatNumber(deliveredT),
          tonnes: lot.tonnes(order.qtyT),
        })}
      </AppText>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  fill: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
