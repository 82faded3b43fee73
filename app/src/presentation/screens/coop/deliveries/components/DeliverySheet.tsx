import type { DeliveryInput } from '@kwian/core/contract/orders/loads';
import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { kgToTonnes, tonnesToKg } from '@kwian/core/rules/common/money';
import { isCompleteDelivery } from '@kwian/core/rules/orders/deliveryResult';
import { canEditLoads } from '@kwian/core/rules/orders/orderActions';
import { isDeliveryDue } from '@kwian/core/rules/orders/orderStates';
import { previewDeliveredKg } from '@kwian/core/rules/orders/weighing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusedWith } from '../../../../../domain/api';
import { Button } from '../../../../components/controls/Button';
import { Callout } from '../../../../components/display/Callout';
import { toLoadInput } from '../../../../components/order/weighing/useWeighingForm';
import { WeightRows } from '../../../../components/order/WeightRows';
import { ConfirmSheet } from '../../../../components/overlays/ConfirmSheet';
import { useWasDraftSent } from '../../../../hooks/api/useSendCommand';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useOrderCommand } from '../../../../hooks/orders/useOrderCommand';

interface DeliverySheetProps {
  order: OrderDetail;
  delivery: DeliveryInput;
  draftKey: string;
  onSaved: () => void;
  onClose: () => void;
}

const getTotalT = (
  order: OrderDetail,
  delivery: DeliveryInput,
): number | null =>
  delivery.weighedT === undefined || !isDeliveryDue(order.state)
    ? order.weighedT
    : kgToTonnes(previewDeliveredKg(order, toLoadInput(delivery)));

/** A second look, which also keeps the first of several trucks from ending the delivery. */
export function DeliverySheet({
  order,
  delivery,
  draftKey,
  onSaved,
  onClose,
}: DeliverySheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const deliver = useOrderCommand(orderRoutes.deliver, draftKey);
  const addLoad = useOrderCommand(orderRoutes.addLoad, draftKey);
  const wasDeliverySent = useWasDraftSent(draftKey, orderRoutes.deliver);
  const hasLoad = delivery.weighedT !== undefined;
  const isLoadUnanswered =
    useWasDraftSent(draftKey, orderRoutes.addLoad) && hasLoad;
  // Fixed, or a load whose answer was lost would be counted twice.
  const [totalT] = useState(() =>
    isLoadUnanswered ? null : getTotalT(order, delivery),
  );
  const params = { id: order.id };

  const isShort =
    totalT !== null && !isCompleteDelivery(tonnesToKg(totalT), order.qtyT);
  const wasOvertaken = isRefusedWith(deliver.error, 409) && canEditLoads(order);
  // After a lost answer only the same command is safe, as the other would add the load again.
  const canSaveAsLoad =
    hasLoad &&
    (isLoadUnanswered ||
      wasOvertaken ||
      (isShort && !wasDeliverySent && isDeliveryDue(order.state)));
  const loadPrompt = isShort ? 'moreToCome' : 'maybeSaved';

  return (
    <ConfirmSheet
      title={t('orders.delivery.sureTitle')}
      message={t('orders.delivery.sureMessage')}
      confirmLabel={t('orders.delivery.sure')}
      disabled={!online || isLoadUnanswered}
      busy={deliver.isPending || addLoad.isPending}
      error={addLoad.error ?? deliver.error}
      onConfirm={() =>
        deliver.mutate({ params, body: delivery }, { onSuccess: onSaved })
      }
      onClose={onClose}
    >
      {canSaveAsLoad && (
        <Callout
          tone="warning"
          message={t(
            `orders.delivery.${wasOvertaken ? 'notSaved' : loadPrompt}`,
          )}
        >
          <Button
            small
            variant="secondary"
            label={t('orders.delivery.saveAsLoad')}
            disabled={!online || deliver.isPending}
            onPress={() =>
              addLoad.mutate(
                { params, body: toLoadInput(delivery) },
                { onSuccess: onSaved },
              )
            }
          />
        </Callout>
      )}
      {totalT !== null && <WeightRows order={order} weighedT={totalT} />}
      {delivery.photoUrls.length + order.deliveryPhotos.length === 0 && (
        <Callout
          tone="warning"
          title={t('orders.delivery.noPhotos')}
          message={t('orders.delivery.photosHint')}
        />
      )}
    </ConfirmSheet>
  );
}
