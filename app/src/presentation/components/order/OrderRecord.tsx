import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../layout/Section';
import { DefinitionCard } from '../symbol/DefinitionCard';
import { DeliverySection } from './DeliverySection';
import { DisputeSection } from './DisputeSection';
import { HandoverSection } from './HandoverSection';
import { OrderTerms } from './OrderTerms';
import { OrderTimeline } from './OrderTimeline';

/** All that is known of an order, as its buyer, its cooperative and a deciding admin read it. */
export function OrderRecord({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OrderTerms order={order} />
      {order.dispute && <DisputeSection dispute={order.dispute} />}
      <DeliverySection order={order} />
      <HandoverSection order={order} />
      <OrderTimeline timeline={order.timeline} />
      <Section title={t('orders.goods')}>
        <DefinitionCard definition={order.definition} named={false} />
      </Section>
    </>
  );
}
