import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { FormTextField } from '../../../../components/form/fields';
import { Card } from '../../../../components/layout/Card';
import { Stack } from '../../../../components/layout/Stack';
import { buyerName } from '../../../../components/order/buyerName';
import { DeliveryProgress } from '../../../../components/order/DeliveryProgress';
import type { WeighingForm } from '../../../../components/order/weighing/useWeighingForm';
import { WeighingFields } from '../../../../components/order/weighing/WeighingFields';
import { FormPhotoField } from '../../../../components/photo/PhotoField';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';

interface LoadFieldsProps {
  order: OrderDetail;
  form: WeighingForm;
  hint?: string;
}

/** Whose order it is, then one truck's weight and evidence. */
export function LoadFields({
  order,
  form,
  hint,
}: LoadFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(order.symbol);
  return (
    <>
      <Card variant="filled">
        <Stack gap="none">
          <AppText variant="strong">{buyerName(order, t)}</AppText>
          <AppText variant="caption" color="muted">
            {format.join(
              format.localized(order.symbol.name),
              lot.tonnes(order.qtyT),
            )}
          </AppText>
        </Stack>
        {order.loads.length > 0 && <DeliveryProgress order={order} />}
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </Card>
      <WeighingFields form={form} />
      <FormTextField
        control={form.control}
        name="transportReference"
        optional
        label={t('orders.delivery.transport')}
      />
      <FormPhotoField
        control={form.control}
        name="photoUrls"
        label={t('orders.delivery.photos')}
        hint={t('orders.delivery.photosHint')}
      />
    </>
  );
}
