import { orderRoutes } from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatementForm } from '../../components/order/StatementForm';

export function RaiseDisputeScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatementForm
      route={orderRoutes.dispute}
      orderId={route.params.orderId}
      title={t('orders.dispute.raise')}
      intro={t('orders.dispute.raiseIntro')}
      textLabel={t('orders.dispute.reason')}
      sendLabel={t('orders.dispute.send')}
    />
  );
}
