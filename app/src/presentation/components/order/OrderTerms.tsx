import type { Order } from '@kwian/core/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { PriceRow } from '../auction/PriceRow';
import { useLotFormat } from '../../i18n/useLotFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Divider } from '../common/Divider';
import { PricePill } from '../common/PricePill';
import { SymbolHeading } from '../symbol/SymbolHeading';

export function OrderTerms({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(order.symbol);
  return (
    <Card>
      <SymbolHeading symbol={order.symbol} />
      <Divider />
      <DetailRow
        label={t('orders.quantity')}
        value={lot.tonnes(order.qtyT)}
        hint={
          order.partial
            ? t('orders.askedFor', { tonnes: lot.tonnes(order.askedT) })
            : undefined
        }
      />
      <PriceRow
        label={t('orders.price')}
        symbol={order.symbol}
        priceTHB={order.priceTHB}
      />
      <DetailRow
        label={t('orders.deadline')}
        value={format.time(order.deliverBy, 'dateTime')}
      />
      <DetailRow
        label={t('orders.total')}
        value={<PricePill amountTHB={order.totalTHB} />}
      />
      <AppText variant="caption" color="muted">
        {t('orders.payment')}
      </AppText>
    </Card>
  );
}
