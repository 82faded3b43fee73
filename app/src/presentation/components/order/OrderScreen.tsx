import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { QueryView } from '../data/QueryView';
import { Screen } from '../layout/Screen';

interface OrderScreenProps {
  orderId: string;
  title: string;
  children: (order: OrderDetail) => ReactElement;
}

/** The frame of a form that needs its order before it can open. */
export function OrderScreen({
  orderId,
  title,
  children,
}: OrderScreenProps): ReactElement {
  const query = useApiQuery(orderRoutes.get, { params: { id: orderId } });
  return (
    <Screen scroll={false} title={title} subtitle={query.data?.reference}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
