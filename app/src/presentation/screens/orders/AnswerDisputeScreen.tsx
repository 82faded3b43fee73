import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { getOtherSide } from '@kwian/core/rules/orders/orderStates';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Complaint } from '../../components/order/DisputeSection';
import {
  getStatementDraftKey,
  StatementForm,
} from '../../components/order/StatementForm';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useSide } from '../../hooks/orders/useSide';

export function AnswerDisputeScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const side = useSide();
  const { orderId } = route.params;
  const dispute = useApiQuery(orderRoutes.get, { params: { id: orderId } }).data
    ?.dispute;
  return (
    <StatementForm
      route={
        side === 'buyer' ? orderRoutes.answerAsBuyer : orderRoutes.answerDispute
      }
      draftKey={getStatementDraftKey(orderId, getOtherSide(side))}
      orderId={orderId}
      title={t('orders.task.answer')}
      intro={t('orders.dispute.answerIntro')}
      textLabel={t('orders.dispute.answer')}
      sendLabel={t('orders.dispute.sendAnswer')}
    >
      {dispute && <Complaint dispute={dispute} />}
    </StatementForm>
  );
}
