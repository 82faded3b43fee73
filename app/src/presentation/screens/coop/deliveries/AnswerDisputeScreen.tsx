import { orderRoutes } from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Statement } from '../../../components/order/DisputeSection';
import { StatementForm } from '../../../components/order/StatementForm';
import { useApiQuery } from '../../../hooks/api/useApiQuery';

export function AnswerDisputeScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const dispute = useApiQuery(orderRoutes.get, { params: { id: orderId } }).data
    ?.dispute;
  return (
    <StatementForm
      route={orderRoutes.answerDispute}
      orderId={orderId}
      title={t('orders.task.answer')}
      intro={t('orders.dispute.answerIntro')}
      textLabel={t('orders.dispute.answer')}
      sendLabel={t('orders.dispute.sendAnswer')}
    >
      {dispute && (
        <Statement
          title={t('orders.dispute.buyerSays')}
          at={dispute.createdAt}
          text={dispute.reason}
          photoUrls={dispute.photoUrls}
        />
      )}
    </StatementForm>
  );
}
