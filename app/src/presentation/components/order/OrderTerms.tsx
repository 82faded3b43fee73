import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../display/AppText';
import { DetailRow } from '../display/DetailRow';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { SaleTermsRows } from '../saleTerms/SaleTermsRows';
import { SymbolHeading } from '../symbol/SymbolHeading';
import { ValueRows } from './ValueRows';

export function OrderTerms({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(order.symbol);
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
      <DetailRow
        label={t('orders.price')}
        value={lot.price(order.priceTHB)}
        hint={lot.otherPrice(order.priceTHB)}
      />
      <DetailRow
        label={t('orders.deadline')}
        value={format.time(order.deliverBy, 'dateTime')}
      />
      <SaleTermsRows terms={order} definition={order.definition} />
      <Divider />
      <ValueRows order={order} />
      <AppText variant="caption" color="muted">
        {t('orders.payment')}
      </AppText>
    </Card>
  );
}
