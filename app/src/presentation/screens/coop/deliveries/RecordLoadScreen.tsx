import type { LoadInput } from '@kwian/core/contract/orders/loads';
import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderScreen } from '../../../components/order/OrderScreen';
import { useWeighingForm } from '../../../components/order/weighing/useWeighingForm';
import { WeighingEditor } from '../../../components/order/weighing/WeighingEditor';
import { useOrderCommand } from '../../../hooks/orders/useOrderCommand';
import { LoadFields } from './components/LoadFields';

function LoadForm({
  order,
  loadId,
}: {
  order: OrderDetail;
  loadId?: string;
}): ReactElement {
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

  const saveLoad = (body: LoadInput): Promise<OrderDetail> =>
    loadId
      ? correct.mutateAsync({
          params: { id, loadId },
          body: { ...body, revision: order.revision },
        })
      : add.mutateAsync({ params: { id }, body });
  const removeLoad =
    loadId && !load?.reading
      ? () => remove.mutateAsync({ params: { id, loadId } })
      : undefined;

  return (
    <WeighingEditor
      kind="load"
      form={form}
      saved={load}
      onSave={saveLoad}
      onRemove={removeLoad}
    >
      <LoadFields order={order} form={form} />
    </WeighingEditor>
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
