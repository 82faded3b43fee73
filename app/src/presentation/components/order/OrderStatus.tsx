import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { formatShortLotName, toLotFacts } from '@kwian/core/format/lotName';
import { formatOrderOutcome } from '@kwian/core/format/orderStates';
import { isDeliveryDue, type Side } from '@kwian/core/rules/orders/orderStates';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session/useUser';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Deadline } from './Deadline';
import { DeliveryProgress } from './DeliveryProgress';
import { OrderStateBadge } from './OrderStateBadge';
import { useOtherParties } from './useOtherParties';

function describeNextStep(
  { state, dispute, haulage }: OrderDetail,
  side: Side,
  t: TFunction,
): string | null {
  if (state === 'received' || state === 'resolved') return null;
  if (state === 'disputed') {
    if (dispute?.answeredAt) return t('orders.next.disputeAnswered');
    return t(
      dispute?.raisedBy === side
        ? 'orders.next.disputeRaised'
        : 'orders.next.disputeToAnswer',
    );
  }
  const mustCollect = state === 'awaiting_delivery' && side === haulage.hauler;
  return t(
    mustCollect ? 'orders.next.collect' : `orders.next.${side}.${state}`,
  );
}

/** Where the order stands, and what happens next. */
export function OrderStatus({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const otherParties = useOtherParties(order);
  const lastMove = order.timeline.filter(entry => !entry.event).pop();
  const nextStep = role === 'admin' ? null : describeNextStep(order, role, t);
  const outcome =
    order.state === 'resolved'
      ? formatOrderOutcome(order, format.language)
      : null;
  return (
    <Card variant="filled" role="status" aria-label={t('orders.one')}>
      <Row>
        <OrderStateBadge {...order} />
        <Stack fill>
          {isDeliveryDue(order.state) ? (
            <Deadline
              deliverBy={order.deliverBy}
              variant="strong"
              align="right"
            />
          ) : (
            <AppText variant="caption" color="muted" align="right">
              {format.time(lastMove?.at ?? order.createdAt, 'dateTime')}
            </AppText>
          )}
        </Stack>
      </Row>
      <Stack gap="none">
        <AppText variant="label" color="label">
          {formatShortLotName(toLotFacts(order), format.language)}
        </AppText>
        <AppText variant="caption" color="muted">
          {otherParties}
        </AppText>
      </Stack>
      {order.loads.length > 0 && !order.cancelledBy && (
        <DeliveryProgress order={order} />
      )}
      {nextStep !== null && <AppText>{nextStep}</AppText>}
      {outcome !== null && <AppText variant="strong">{outcome}</AppText>}
    </Card>
  );
}
