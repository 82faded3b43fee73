import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { ReactElement, ReactNode } from 'react';
import { LotDetails } from '../auction/LotDetails';
import { DeliverySection } from './DeliverySection';
import { DisputeSection } from './DisputeSection';
import { HandoverSection } from './HandoverSection';
import { OrderTerms } from './OrderTerms';
import { OrderTimeline } from './OrderTimeline';

interface OrderRecordProps {
  order: OrderDetail;
  /** Follows the other side's contact. */
  children?: ReactNode;
}

/** All that is known of an order, as its buyer, its cooperative and an admin read it. */
export function OrderRecord({
  order,
  children,
}: OrderRecordProps): ReactElement {
  return (
    <>
      {[...order.disputes].reverse().map(dispute => (
        <DisputeSection key={dispute.id} dispute={dispute} />
      ))}
      <OrderTerms order={order} />
      <DeliverySection order={order} />
      <HandoverSection order={order} />
      {children}
      <LotDetails
        definition={order.definition}
        lot={order.lot}
        deliveryRadiusKm={order.deliveryRadiusKm}
        moistureDeductionKgPerT={order.moistureDeductionKgPerT}
      />
      <OrderTimeline order={order} />
    </>
  );
}
