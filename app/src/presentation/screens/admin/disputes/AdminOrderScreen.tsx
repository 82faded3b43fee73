import { adminOrderRoutes } from '@kwian/core/contract/orders/adminOrders';
import type { Dispute } from '@kwian/core/contract/orders/dispute';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { OrderRecord } from '../../../components/order/OrderRecord';
import { OrderStatus } from '../../../components/order/OrderStatus';
import { ShareConfirmation } from '../../../components/order/ShareConfirmation';
import { useApiQuery } from '../../../hooks/api/useApiQuery';

function DecideButton({ dispute }: { dispute: Dispute }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // An answer that arrives later may appear in a part of the page that was already read.
  const [isAnswerRead] = useState(dispute.answeredAt !== null);
  return (
    <Button
      label={t('orders.desk.decide')}
      onPress={() =>
        navigation.navigate('DecideDispute', {
          disputeId: dispute.id,
          isAnswerRead,
        })
      }
    />
  );
}

/** Any order, with its disputes first. */
export function AdminOrderScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(adminOrderRoutes.getAny, {
    params: { id: route.params.orderId },
  });
  const dispute = query.data?.dispute;
  return (
    <Screen
      scroll={false}
      title={query.data?.reference ?? t('orders.one')}
      actions={query.data && <ShareConfirmation orderId={query.data.id} />}
      footer={
        dispute?.outcome === 'open' && (
          <DecideButton key={dispute.id} dispute={dispute} />
        )
      }
    >
      <QueryView query={query}>
        {order => (
          <ScreenBody>
            <OrderStatus order={order} />
            <OrderRecord order={order} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
