import type { Order } from '@kwian/core/contract/orders/orders';
import { canMove } from '@kwian/core/rules/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ScreenFooter } from '../../../components/layout/Screen';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useSide } from '../../../hooks/orders/useSide';
import { ReceiveSheet } from './ReceiveSheet';

function SellerAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answers = order.state === 'disputed';
  return (
    <Button
      label={t(answers ? 'orders.task.answer' : 'orders.delivery.mark')}
      disabled={!useOnline()}
      onPress={() =>
        navigation.navigate(answers ? 'AnswerDispute' : 'MarkDelivered', {
          orderId: order.id,
        })
      }
    />
  );
}

function BuyerActions({
  order,
  onReceive,
}: {
  order: Order;
  onReceive: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <>
      {canMove(order.state, 'received') && (
        <Button
          label={t('orders.receive.action')}
          disabled={!online}
          onPress={onReceive}
        />
      )}
      <Button
        small
        variant="secondary"
        label={t('orders.dispute.raise')}
        disabled={!online}
        onPress={() =>
          navigation.navigate('RaiseDispute', { orderId: order.id })
        }
      />
    </>
  );
}

export function OrderActions({ order }: { order: Order }): ReactElement {
  const side = useSide();
  const [receiving, setReceiving] = useState(false);
  return (
    <>
      {order.waitsFor.includes(side) && (
        <ScreenFooter>
          {side === 'buyer' ? (
            <BuyerActions order={order} onReceive={() => setReceiving(true)} />
          ) : (
            <SellerAction order={order} />
          )}
        </ScreenFooter>
      )}
      {/* Closed by the order's state, which also covers a confirmation whose answer was lost. */}
      {receiving && order.state !== 'received' && (
        <ReceiveSheet order={order} onClose={() => setReceiving(false)} />
      )}
    </>
  );
}
