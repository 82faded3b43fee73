import { readingInput } from '@kwian/core/contract/orders/loads';
import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { Callout } from '../../components/display/Callout';
import { ConfirmButton } from '../../components/form/ConfirmButton';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Card } from '../../components/layout/Card';
import { ScreenBody, ScreenFooter } from '../../components/layout/Screen';
import { WeighingRow } from '../../components/order/LoadCard';
import { OrderScreen } from '../../components/order/OrderScreen';
import {
  toLoadInput,
  useWeighingForm,
} from '../../components/order/weighing/useWeighingForm';
import { WeighingFields } from '../../components/order/weighing/WeighingFields';
import { WeighingMerger } from '../../components/order/weighing/WeighingMerger';
import { useOnline } from '../../hooks/connection/useOnline';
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
  const online = useOnline();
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

  const save = form.submit(async values => {
    const body = readingInput.parse(toLoadInput(values));
    await (loadId
      ? saveReading.mutateAsync({
          params: { id, loadId },
          body: { ...body, revision: order.revision },
        })
      : weighDelivery.mutateAsync({ params: { id }, body }));
    form.close();
  });

  return (
    <>
      <ScreenBody>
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
        {load?.reading && (
          <ConfirmButton
            small
            label={t('orders.delivery.reading.remove')}
            question={t('orders.delivery.reading.removeQuestion')}
            message={t('orders.delivery.reading.removeMessage')}
            onConfirm={() =>
              removeReading
                .mutateAsync({ params: { id, loadId: load.id } })
                .then(form.close)
            }
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton
          control={form.control}
          label={t('orders.delivery.reading.save')}
          disabled={!online}
          onPress={save}
        />
      </ScreenFooter>
      <WeighingMerger form={form} saved={load?.reading ?? form.options.saved} />
    </>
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
