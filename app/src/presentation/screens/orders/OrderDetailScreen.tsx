import { orderRoutes, type Order } from '@kwian/core/contract/orders/orders';
import { getDisputeRefusal } from '@kwian/core/rules/orders/orderActions';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { QueryView } from '../../components/data/QueryView';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { OrderRecord } from '../../components/order/OrderRecord';
import { OrderStatus } from '../../components/order/OrderStatus';
import { ShareConfirmation } from '../../components/order/ShareConfirmation';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useServerTime } from '../../hooks/connection/useServerNow';
import { useSide } from '../../hooks/orders/useSide';
import { DeclineNotice } from './components/DeclineNotice';
import { OrderActions } from './components/OrderActions';

/** Seldom needed, so it leaves the footer to deliveries. */
function SellerDisputeButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canDispute = useServerTime(
    nowMs => !getDisputeRefusal(order, 'seller', nowMs),
  );
  if (!canDispute) return null;
  return (
    <Button
      small
      variant="secondary"
      label={t('orders.dispute.raise')}
      onPress={() => navigation.navigate('RaiseDispute', { orderId: order.id })}
    />
  );
}

export function OrderDetailScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const side = useSide();
  const { orderId } = route.params;
  const query = useApiQuery(orderRoutes.get, { params: { id: orderId } });
  return (
    <Screen
      scroll={false}
      title={query.data?.reference ?? t('orders.one')}
      actions={query.data && <ShareConfirmation orderId={orderId} />}
    >
      <QueryView query={query}>
        {order => (
          <>
            {/* Keyed, so that a new state starts at the top, where its status is. */}
            <ScreenBody key={order.state}>
              <OrderStatus order={order} />
              <DeclineNotice order={order} />
              <OrderRecord order={order}>
                {side === 'seller' && <SellerDisputeButton order={order} />}
              </OrderRecord>
              <Button
                variant="link"
                label={t('orders.seeAuction')}
                onPress={() =>
                  navigation.navigate(
                    side === 'buyer' ? 'AuctionDetail' : 'Lot',
                    { auctionId: order.auctionId },
                  )
                }
              />
            </ScreenBody>
            <OrderActions order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
