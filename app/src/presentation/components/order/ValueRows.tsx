import type { Order } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { DetailRow } from '../display/DetailRow';
import { PricePill } from '../display/PricePill';

type ValueName = 'total' | 'deliveredValue' | 'reduction' | 'finalValue';

function getValues(order: Order): [name: ValueName, amountTHB: number][] {
  const { totalTHB, deliveredValueTHB, reductionTHB, finalValueTHB } = order;
  const values: [ValueName, number][] = [['total', totalTHB]];
  if (order.loads.length > 0)
    values.push(['deliveredValue', deliveredValueTHB ?? 0]);
  if (reductionTHB > 0) values.push(['reduction', -reductionTHB]);
  if (reductionTHB > 0 || finalValueTHB === 0)
    values.push(['finalValue', finalValueTHB]);
  return values;
}

/** From the contract's total to what the order is worth now, which gets the pill. */
export function ValueRows({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const values = getValues(order);
  const pillIndex = values
    .map(([, amountTHB]) => amountTHB)
    .lastIndexOf(order.finalValueTHB);
  return (
    <>
      {values.map(([name, amountTHB], index) => (
        <DetailRow
          key={name}
          label={t(`orders.${name}`)}
          value={
            index === pillIndex ? (
              <PricePill amountTHB={amountTHB} />
            ) : (
              format.baht(amountTHB)
            )
          }
        />
      ))}
    </>
  );
}
