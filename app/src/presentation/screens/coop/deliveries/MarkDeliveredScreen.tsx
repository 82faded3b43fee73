import type { DeliveryInput } from '@kwian/core/contract/orders/loads';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBody, ScreenFooter } from '../../../components/layout/Screen';
import { OrderScreen } from '../../../components/order/OrderScreen';
import { useWeighingForm } from '../../../components/order/weighing/useWeighingForm';
import { WeighingSubmitButton } from '../../../components/order/weighing/WeighingSubmitButton';
import { DeliverySheet } from './components/DeliverySheet';
import { LoadFields } from './components/LoadFields';

function DeliveryForm({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const [checked, setChecked] = useState<DeliveryInput | null>(null);
  const form = useWeighingForm({
    order,
    draftKey: `delivery:${order.id}`,
    isWeightOptional: true,
  });

  function keepEditing(): void {
    setChecked(null);
    // Nothing was sent, so the form counts as unsaved again.
    form.reset(undefined, { keepValues: true, keepDirty: true });
  }

  return (
    <>
      <ScreenBody>
        <LoadFields
          order={order}
          form={form}
          hint={
            order.loads.length > 0
              ? t('orders.delivery.lastLoadHint')
              : undefined
          }
        />
      </ScreenBody>
      <ScreenFooter>
        <WeighingSubmitButton
          form={form}
          label={t('orders.delivery.send')}
          onPress={form.submit(delivery => setChecked(delivery))}
        />
      </ScreenFooter>
      {checked && (
        <DeliverySheet
          order={order}
          delivery={checked}
          draftKey={form.options.draftKey}
          onSaved={form.close}
          onClose={keepEditing}
        />
      )}
    </>
  );
}

export function MarkDeliveredScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderScreen
      orderId={route.params.orderId}
      title={t('orders.delivery.mark')}
    >
      {order => <DeliveryForm order={order} />}
    </OrderScreen>
  );
}
