import type { Order } from '@kwian/core/contract/orders/orders';
import { kgToTonnes, tonnesToKg } from '@kwian/core/rules/common/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotFormat } from '../../i18n/useLotFormat';
import { DetailRow } from '../display/DetailRow';

interface WeightRowsProps {
  order: Order;
  weighedT: number;
}

export function WeightRows({ order, weighedT }: WeightRowsProps): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(order.symbol);
  const extraKg = tonnesToKg(weighedT) - tonnesToKg(order.qtyT);
  const tonnes = lot.tonnes(kgToTonnes(Math.abs(extraKg)));
  return (
    <>
      <DetailRow
        label={t('orders.delivery.contracted')}
        value={lot.tonnes(order.qtyT)}
      />
      <DetailRow
        label={t('orders.delivery.weighed')}
        value={lot.tonnes(weighedT)}
      />
      {extraKg === 0 ? (
        <DetailRow
          label={t('orders.delivery.difference')}
          value={t('orders.delivery.exact')}
        />
      ) : (
        <DetailRow
          label={t('orders.delivery.difference')}
          value={t(
            extraKg < 0 ? 'orders.delivery.short' : 'orders.delivery.over',
            { tonnes },
          )}
          tone={extraKg < 0 ? 'danger' : 'warning'}
          hint={t('orders.delivery.totalStands')}
        />
      )}
    </>
  );
}
