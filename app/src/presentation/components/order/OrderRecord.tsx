import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { LotDetails } from '../auction/LotDetails';
import { DeliverySection } from './DeliverySection';
import { DisputeSection } from './DisputeSection';
import { HandoverSection } from './HandoverSection';
import { OrderTerms } from './OrderTerms';
import { OrderTimeline } from './OrderTimeline';

/** All that is known of an order, as its buyer, its cooperative and an admin read it. */
export function OrderRecord({ order }: { order: OrderDetail }): ReactElement {
  return (
    <>
      {[...order.disputes].reverse().map(dispute => (
        <DisputeSection key={dispute.id} dispute={dispute} />
      ))}
      <OrderTerms order={order} />
      <DeliverySection order={order} />
      <HandoverSection order={order} />
      <OrderTimeline order={order} />
      <LotDetails definition={order.definition} lot={order.lot} />
    </>
  );
}
