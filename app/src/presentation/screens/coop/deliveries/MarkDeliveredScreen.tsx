import { saying } from '@kwian/core/contract/common/issues';
import {
  deliveryInput,
  orderRoutes,
  type DeliveryInput,
  type Order,
} from '@kwian/core/contract/orders/orders';
import { weightRefusal } from '@kwian/core/rules/orders/handover';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '../../../../domain/api';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { Callout } from '../../../components/display/Callout';
import { DetailRow } from '../../../components/display/DetailRow';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import { FormTextField } from '../../../components/form/fields';
import { useFormDraft } from '../../../components/form/useFormDraft';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Card } from '../../../components/layout/Card';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../../components/layout/Screen';
import { buyerName } from '../../../components/order/buyerName';
import { WeightRows } from '../../../components/order/WeightRows';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { FormPhotoField } from '../../../components/photo/PhotoField';
import { useIsUploadingPhoto } from '../../../components/photo/usePhotoPicker';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useOrderMove } from '../../../hooks/orders/useOrderMove';
import { useLanguage } from '../../../i18n/i18n';
import { useLotFormat } from '../../../i18n/useLotFormat';

const deliveryOf = (order: Order): typeof deliveryInput =>
  deliveryInput.superRefine(({ weighedT }, context) => {
    const refusal = weightRefusal(order, weighedT);
    if (refusal) context.addIssue(saying(refusal.reason, ['weighedT']));
  });

interface DeliverySheetProps {
  order: Order;
  delivery: DeliveryInput;
  onDelivered: () => void;
  onClose: () => void;
}

/** A second look, since a delivery cannot be changed once the buyer is told. */
function DeliverySheet({
  order,
  delivery,
  onDelivered,
  onClose,
}: DeliverySheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const deliver = useOrderMove(orderRoutes.deliver);

  // The answer may be lost although the delivery was recorded. The order then shows it.
  const hasArrived =
    deliver.error instanceof Unreachable && order.deliveredAt !== null;
  useEffect(() => {
    if (hasArrived) onDelivered();
  }, [hasArrived, onDelivered]);

  return (
    <ConfirmSheet
      title={t('orders.delivery.sureTitle')}
      message={t('orders.delivery.sureMessage')}
      confirmLabel={t('orders.delivery.sure')}
      disabled={!online}
      busy={deliver.isPending}
      error={deliver.error}
      onConfirm={() =>
        deliver.mutate(
          { params: { id: order.id }, body: delivery },
          { onSuccess: onDelivered },
        )
      }
      onClose={onClose}
    >
      {delivery.weighedT !== undefined && (
        <WeightRows order={order} weighedT={delivery.weighedT} />
      )}
      {delivery.photoUrls.length === 0 && (
        <Callout
          tone="warning"
          title={t('orders.delivery.noPhotos')}
          message={t('orders.delivery.photosHint')}
        />
      )}
    </ConfirmSheet>
  );
}

function DeliveryForm({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lot = useLotFormat(order.symbol);
  const language = useLanguage();
  const uploading = useIsUploadingPhoto();
  const [checked, setChecked] = useState<DeliveryInput | null>(null);
  const form = useSchemaForm(deliveryOf(order), {
    photoUrls: [],
    weighedT: '',
    transportReference: '',
  });
  const { control, submit, reset } = form;
  const discardDraft = useFormDraft(`delivery:${order.id}`, form);
  const closeForm = useCallback(() => {
    discardDraft();
    navigation.goBack();
  }, [discardDraft, navigation]);

  function keepEditing(): void {
    setChecked(null);
    // Nothing was sent, so the form counts as unsaved again.
    reset(undefined, { keepValues: true, keepDirty: true });
  }

  return (
    <>
      <ScreenBody>
        <Card variant="filled">
          <DetailRow
            label={t('orders.handover.buyer')}
            value={buyerName(order, t)}
          />
          <DetailRow
            label={t('orders.delivery.contracted')}
            value={lot.tonnes(order.qtyT)}
            hint={order.symbol.name[language]}
          />
        </Card>
        <FormTextField
          control={control}
          name="weighedT"
          optional
          inputMode="decimal"
          unit={lot.unit}
          label={t('orders.delivery.weighedField')}
          hint={
            order.symbol.weightBasis === 'dry'
              ? t('orders.delivery.dryHint')
              : undefined
          }
        />
        <FormTextField
          control={control}
          name="transportReference"
          optional
          label={t('orders.delivery.transport')}
        />
        <FormPhotoField
          control={control}
          name="photoUrls"
          label={t('orders.delivery.photos')}
          hint={t('orders.delivery.photosHint')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('orders.delivery.send')}
          disabled={uploading}
          onPress={submit(delivery => setChecked(delivery))}
        />
      </ScreenFooter>
      {checked ? (
        <DeliverySheet
          order={order}
          delivery={checked}
          onDelivered={closeForm}
          onClose={keepEditing}
        />
      ) : (
        <DiscardGuard control={control} onDiscard={discardDraft} />
      )}
    </>
  );
}

export function MarkDeliveredScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(orderRoutes.get, {
    params: { id: route.params.orderId },
  });
  return (
    <Screen
      scroll={false}
      title={t('orders.delivery.mark')}
      subtitle={query.data?.reference}
    >
      <QueryView query={query}>
        {order => <DeliveryForm order={order} />}
      </QueryView>
    </Screen>
  );
}
