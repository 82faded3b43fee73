import { orderRoutes } from '@kwian/core/contract/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatementForm } from '../../../components/order/StatementForm';

export function AnswerDisputeScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatementForm
      route={orderRoutes.answerDispute}
      orderId={route.params.orderId}
      title={t('orders.task.answer')}
      intro={t('orders.dispute.answerIntro')}
      textLabel={t('orders.dispute.answer')}
      sendLabel={t('orders.dispute.sendAnswer')}
    />
  );
}
