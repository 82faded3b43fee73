import { orderRoutes } from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getStatementDraftKey,
  StatementForm,
} from '../../components/order/StatementForm';
import { useSide } from '../../hooks/orders/useSide';

export function RaiseDisputeScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const side = useSide();
  const { orderId } = route.params;
  return (
    <StatementForm
      route={
        side === 'buyer' ? orderRoutes.dispute : orderRoutes.disputeAsSeller
      }
      draftKey={getStatementDraftKey(orderId, side)}
      orderId={orderId}
      title={t('orders.dispute.raise')}
      intro={t(`orders.dispute.raiseIntro.${side}`)}
      textLabel={t('orders.dispute.reason')}
      sendLabel={t('orders.dispute.send')}
    />
  );
}
