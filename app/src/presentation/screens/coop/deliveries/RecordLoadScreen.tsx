import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { ScreenBody, ScreenFooter } from '../../../components/layout/Screen';
import { OrderScreen } from '../../../components/order/OrderScreen';
import {
  toLoadInput,
  useWeighingForm,
} from '../../../components/order/weighing/useWeighingForm';
import { WeighingMerger } from '../../../components/order/weighing/WeighingMerger';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useOrderCommand } from '../../../hooks/orders/useOrderCommand';
import { LoadFields } from './components/LoadFields';

function LoadForm({
  order,
  loadId,
}: {
  order: OrderDetail;
  loadId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { id } = order;
  const draftKey = `load:${id}:${loadId ?? 'new'}`;
  const add = useOrderCommand(orderRoutes.addLoad, draftKey);
  const correct = useOrderCommand(orderRoutes.correctLoad);
  const remove = useOrderCommand(orderRoutes.removeLoad);
  const load = order.loads.find(each => each.id === loadId);
  const form = useWeighingForm({
    order,
    loadId,
    draftKey,
    saved: load,
  });

  const save = form.submit(async values => {
    const body = toLoadInput(values);
    await (loadId
      ? correct.mutateAsync({
          params: { id, loadId },
          body: { ...body, revision: order.revision },
        })
      : add.mutateAsync({ params: { id }, body }));
    form.close();
  });

  return (
    <>
      <ScreenBody>
        <LoadFields order={order} form={form} />
        {loadId !== undefined && !load?.reading && (
          <ConfirmButton
            small
            label={t('orders.delivery.load.remove')}
            question={t('orders.delivery.load.removeQuestion')}
            message={t('orders.delivery.load.removeMessage')}
            onConfirm={() =>
              remove.mutateAsync({ params: { id, loadId } }).then(form.close)
            }
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton
          control={form.control}
          label={t('orders.delivery.load.save')}
          disabled={!online}
          onPress={save}
        />
      </ScreenFooter>
      {load && <WeighingMerger form={form} saved={load} />}
    </>
  );
}

/** Records a truckload or, with `loadId`, corrects one. */
export function RecordLoadScreen({
  route,
}: StaticScreenProps<{ orderId: string; loadId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { orderId, loadId } = route.params;
  return (
    <OrderScreen
      orderId={orderId}
      title={t(`orders.delivery.load.${loadId ? 'correctTitle' : 'add'}`)}
    >
      {order => <LoadForm order={order} loadId={loadId} />}
    </OrderScreen>
  );
}
