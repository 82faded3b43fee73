import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { OrderRecord } from '../../../components/order/OrderRecord';
import { useApiQuery } from '../../../hooks/api/useApiQuery';

export function DisputeScreen({
  route,
}: StaticScreenProps<{ disputeId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(disputeRoutes.get, {
    params: { id: route.params.disputeId },
  });
  return (
    <Screen
      scroll={false}
      title={t('orders.dispute.title')}
      subtitle={query.data?.order.reference}
      footer={
        query.data?.outcome === 'open' && (
          <Button
            label={t('orders.desk.decide')}
            onPress={() => navigation.navigate('DecideDispute', route.params)}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ order }) => (
          <ScreenBody>
            <OrderRecord order={order} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
