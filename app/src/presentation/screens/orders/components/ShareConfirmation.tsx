import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { formatSpecs } from '@kwian/core/format/definition';
import { handoverPlace } from '@kwian/core/rules/orders/handover';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { buyerName } from '../../../components/order/buyerName';
import { useServices } from '../../../hooks/app/useServices';
import { useFormat } from '../../../i18n/useFormat';
import { useLotFormat } from '../../../i18n/useLotFormat';

/** Shares the trade as plain text, which reads the same in LINE, mail and print. */
export function ShareConfirmation({
  order,
}: {
  order: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const format = useFormat();
  const lot = useLotFormat(order.symbol);

  function share(): void {
    const { symbol, definition } = order;
    const title = t('orders.confirmation.title', {
      reference: order.reference,
    });
    const terms = `symbols.deliveryTerms.${definition.deliveryTerms}` as const;
    const version = t('orders.confirmation.version', {
      code: symbol.code,
      version: String(symbol.version),
    });
    const facts = [
      [t('orders.handover.cooperative'), order.cooperative.name],
      [t('orders.handover.buyer'), buyerName(order, t)],
      [
        t('orders.confirmation.goods'),
        `${format.localized(symbol.name)} (${version})`,
      ],
      [
        t('orders.confirmation.quality'),
        formatSpecs(definition, format.language),
      ],
      [t('orders.quantity'), lot.tonnes(order.qtyT)],
      [t('orders.price'), lot.priceInFull(order.priceTHB)],
      [t('orders.total'), format.baht(order.totalTHB)],
      [
        t('orders.timeline.awaiting_delivery'),
        format.time(order.createdAt, 'dateTime'),
      ],
      [t('orders.deadline'), format.time(order.deliverBy, 'dateTime')],
      [
        t(`${terms}.name`),
        format.join(handoverPlace(order).address, t(`${terms}.meaning`)),
      ],
    ];
    const lines = [
      title,
      '',
      ...facts.map(fact => fact.join(': ')),
      '',
      t('orders.payment'),
      t('orders.confirmation.bangkokTime'),
    ];
    void device.sharing.shareText(title, lines.join('\n'));
  }

  return (
    <IconButton
      icon={Share2}
      label={t('orders.confirmation.share')}
      onPress={share}
    />
  );
}
