import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { canMove } from '@kwian/core/rules/orders/orderStates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { Row, Stack } from '../../../components/layout/Stack';
import { Deadline } from '../../../components/order/Deadline';
import { OrderStateBadge } from '../../../components/order/OrderStateBadge';
import { useSide } from '../../../hooks/orders/useSide';
import { useFormat } from '../../../i18n/useFormat';

/** Where the order stands, and what happens next. */
export function OrderStatus({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const side = useSide();
  const { state, timeline, dispute } = order;
  const since =
    timeline.find(step => step.state === state)?.at ?? order.createdAt;
  return (
    <Card variant="filled" role="status" aria-label={t('orders.one')}>
      <Row>
        <OrderStateBadge state={state} />
        <Stack fill>
          {canMove(state, 'delivered') ? (
            <Deadline
              deliverBy={order.deliverBy}
              variant="strong"
              align="right"
            />
          ) : (
            <AppText variant="caption" color="muted" align="right">
              {format.time(since, 'dateTime')}
            </AppText>
          )}
        </Stack>
      </Row>
      {state !== 'received' && state !== 'resolved' && (
        <AppText>
          {t(
            dispute?.answeredAt
              ? 'orders.next.disputeAnswered'
              : `orders.next.${side}.${state}`,
          )}
        </AppText>
      )}
      {dispute && dispute.outcome !== 'open' && (
        <AppText variant="strong">
          {t(`orders.dispute.decided.${dispute.outcome}`)}
        </AppText>
      )}
    </Card>
  );
}
