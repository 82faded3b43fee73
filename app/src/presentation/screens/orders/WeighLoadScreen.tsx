import {
  readingInput,
  type LoadInput,
} from '@kwian/core/contract/orders/loads';
import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { Callout } from '../../components/display/Callout';
import { Card } from '../../components/layout/Card';
import { WeighingRow } from '../../components/order/LoadCard';
import { OrderScreen } from '../../components/order/OrderScreen';
import { useWeighingForm } from '../../components/order/weighing/useWeighingForm';
import { WeighingEditor } from '../../components/order/weighing/WeighingEditor';
import { WeighingFields } from '../../components/order/weighing/WeighingFields';
import { useOrderCommand } from '../../hooks/orders/useOrderCommand';
import { useFormat } from '../../i18n/useFormat';

function ReadingForm({
  order,
  loadId,
}: {
  order: OrderDetail;
  loadId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const weighDelivery = useOrderCommand(orderRoutes.weighDelivery);
  const saveReading = useOrderCommand(orderRoutes.saveReading);
  const removeReading = useOrderCommand(orderRoutes.removeReading);
  const { id } = order;
  const load = order.loads.find(each => each.id === loadId);
  const form = useWeighingForm({
    order,
    loadId,
    draftKey: `reading:${loadId ?? id}`,
    // Many buyers only weigh. Without the cooperative's DRC, their wet weight would count as dry.
    saved: load?.reading ?? {
      drcPercent: load?.drcPercent,
      moisturePercent: load?.moisturePercent,
    },
  });

  function saveWeighing(input: LoadInput): Promise<OrderDetail> {
    const body = readingInput.parse(input);
    return loadId
      ? saveReading.mutateAsync({
          params: { id, loadId },
          body: { ...body, revision: order.revision },
        })
      : weighDelivery.mutateAsync({ params: { id }, body });
  }
  const removeWeighing = load?.reading
    ? () => removeReading.mutateAsync({ params: { id, loadId: load.id } })
    : undefined;

  return (
    <WeighingEditor
      kind="reading"
      form={form}
      saved={load?.reading ?? form.options.saved}
      onSave={saveWeighing}
      onRemove={removeWeighing}
    >
      {loadId === undefined && (
        <Callout message={t('orders.delivery.reading.wholeDelivery')} />
      )}
      {load && (
        <Card variant="filled">
          <AppText variant="strong" color="label">
            {format.join(
              t('orders.delivery.load.named', {
                number: String(load.number),
              }),
              load.transportReference,
            )}
          </AppText>
          <WeighingRow
            label={t('orders.delivery.load.bySeller')}
            weighing={load}
          />
          <AppText variant="caption">
            {t('orders.delivery.reading.intro')}
          </AppText>
        </Card>
      )}
      <WeighingFields form={form} />
    </WeighingEditor>
  );
}

/** The buyer's own weighing of one load or, without `loadId`, of a delivery that has no weight. */
export function WeighLoadScreen({
  route,
}: StaticScreenProps<{ orderId: string; loadId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { orderId, loadId } = route.params;
  return (
    <OrderScreen orderId={orderId} title={t('orders.delivery.reading.title')}>
      {order => <ReadingForm order={order} loadId={loadId} />}
    </OrderScreen>
  );
}
