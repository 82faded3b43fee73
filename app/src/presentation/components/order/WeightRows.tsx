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

function DifferenceRow({ order, weighedT }: WeightRowsProps): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(order.symbol);
  const label = t('orders.delivery.difference');
  const extraKg = tonnesToKg(weighedT) - tonnesToKg(order.qtyT);
  if (extraKg === 0)
    return <DetailRow label={label} value={t('orders.delivery.exact')} />;
  const tonnes = lot.tonnes(kgToTonnes(Math.abs(extraKg)));
  return (
    <DetailRow
      label={label}
      value={t(extraKg < 0 ? 'orders.delivery.short' : 'orders.delivery.over', {
        tonnes,
      })}
      tone={extraKg < 0 ? 'danger' : 'warning'}
    />
  );
}

export function WeightRows({ order, weighedT }: WeightRowsProps): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(order.symbol);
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
      <DifferenceRow order={order} weighedT={weighedT} />
    </>
  );
}
