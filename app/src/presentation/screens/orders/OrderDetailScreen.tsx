import { orderRoutes } from '@kwian/core/contract/orders/orders';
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
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useSide } from '../../hooks/orders/useSide';
import { OrderActions } from './components/OrderActions';
import { OrderStatus } from './components/OrderStatus';
import { ShareConfirmation } from './components/ShareConfirmation';

export function OrderDetailScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const auctionScreen = useSide() === 'buyer' ? 'AuctionDetail' : 'Lot';
  const query = useApiQuery(orderRoutes.get, {
    params: { id: route.params.orderId },
  });
  return (
    <Screen
      scroll={false}
      title={
        query.data
          ? t('orders.named', { reference: query.data.reference })
          : t('orders.one')
      }
      actions={query.data && <ShareConfirmation order={query.data} />}
    >
      <QueryView query={query}>
        {order => (
          <>
            <ScreenBody>
              <OrderStatus order={order} />
              <OrderRecord order={order} />
              <Button
                variant="link"
                label={t('orders.seeAuction')}
                onPress={() =>
                  navigation.navigate(auctionScreen, {
                    auctionId: order.auctionId,
                  })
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
