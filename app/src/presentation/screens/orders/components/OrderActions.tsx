import type { Order, OrderDetail } from '@kwian/core/contract/orders/orders';
import { isCompleteDelivery } from '@kwian/core/rules/orders/deliveryResult';
import { canEditLoads } from '@kwian/core/rules/orders/orderActions';
import { isDeliveryDue, type Side } from '@kwian/core/rules/orders/orderStates';
import { sumCountedKg } from '@kwian/core/rules/orders/weighing';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useSide } from '../../../hooks/orders/useSide';
import { ReceiveSheet } from './ReceiveSheet';

const ACTION_LABELS = {
  AnswerDispute: 'orders.task.answer',
  MarkDelivered: 'orders.delivery.mark',
  RecordLoad: 'orders.delivery.load.add',
  RaiseDispute: 'orders.dispute.raise',
  receive: 'orders.receive.action',
} as const;

/** Each but `receive` is the name of a screen. */
type OrderAction = keyof typeof ACTION_LABELS;

/** The likeliest action comes first. */
function getActions(order: Order, side: Side): OrderAction[] {
  const { state, loads, qtyT } = order;
  const answer: OrderAction[] =
    state === 'disputed' && order.waitsFor.includes(side)
      ? ['AnswerDispute']
      : [];
  if (side === 'buyer') {
    if (state === 'delivered') return ['receive', 'RaiseDispute'];
    return state === 'late' ? ['RaiseDispute'] : answer;
  }
  if (!isDeliveryDue(state))
    return canEditLoads(order) ? [...answer, 'RecordLoad'] : answer;
  const hasMoreToCome =
    loads.length > 0 && !isCompleteDelivery(sumCountedKg(loads), qtyT);
  return hasMoreToCome
    ? ['RecordLoad', 'MarkDelivered']
    : ['MarkDelivered', 'RecordLoad'];
}

export function OrderActions({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const side = useSide();
  const online = useOnline();
  const [isReceiving, setReceiving] = useState(false);
  const actions = getActions(order, side);
  const mainAction =
    order.waitsFor.includes(side) && actions[0] !== 'RaiseDispute'
      ? actions[0]
      : undefined;
  return (
    <>
      {actions.length > 0 && (
        <ScreenFooter>
          {actions.map(action => (
            <Button
              key={action}
              small={action !== mainAction}
              variant={action === mainAction ? 'primary' : 'secondary'}
              label={t(ACTION_LABELS[action])}
              // A form can be filled in without a signal, as it keeps a draft.
              disabled={action === 'receive' && !online}
              onPress={() =>
                action === 'receive'
                  ? setReceiving(true)
                  : navigation.navigate(action, { orderId: order.id })
              }
            />
          ))}
        </ScreenFooter>
      )}
      {/* Only this buyer can confirm, so the order also settles a confirmation whose answer was lost. */}
      {isReceiving && !order.receivedAt && (
        <ReceiveSheet order={order} onClose={() => setReceiving(false)} />
      )}
    </>
  );
}
