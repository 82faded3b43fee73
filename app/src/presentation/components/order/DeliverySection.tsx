import type { Order } from '@kwian/core/contract/orders/orders';
import { canEditLoads } from '@kwian/core/rules/orders/orderActions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session/useUser';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { DetailRow } from '../display/DetailRow';
import { Section } from '../layout/Section';
import { PhotoGrid } from '../photo/PhotoGrid';
import { LoadCard } from './LoadCard';
import { WeightRows } from './WeightRows';

export function DeliverySection({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const { loads, weighedT, deliveredAt, deliveryPhotos, transportReference } =
    order;
  if (!deliveredAt && loads.length === 0 && deliveryPhotos.length === 0)
    return null;
  const otherPhotoUrls = deliveryPhotos.filter(
    url => !loads.some(load => load.photoUrls.includes(url)),
  );
  const canWeighDelivery =
    role === 'buyer' && order.deliveredT === null && canEditLoads(order);
  return (
    <Section title={t('orders.delivery.title')}>
      {weighedT === null ? (
        <AppText color="muted">{t('orders.delivery.unweighed')}</AppText>
      ) : (
        deliveredAt !== null && <WeightRows order={order} weighedT={weighedT} />
      )}
      {canWeighDelivery && (
        <Button
          small
          variant="secondary"
          label={t('orders.delivery.reading.add')}
          onPress={() =>
            navigation.navigate('WeighLoad', { orderId: order.id })
          }
        />
      )}
      {loads.map(load => (
        <LoadCard key={load.id} order={order} load={load} />
      ))}
      {transportReference !== null &&
        loads.every(load => !load.transportReference) && (
          <DetailRow
            label={t('orders.delivery.transport')}
            value={transportReference}
          />
        )}
      {otherPhotoUrls.length > 0 && <PhotoGrid urls={otherPhotoUrls} />}
      {deliveryPhotos.length === 0 && (
        <AppText color="muted">
          {t(
            order.buyer
              ? 'orders.delivery.noPhotos'
              : 'orders.delivery.photosErased',
          )}
        </AppText>
      )}
    </Section>
  );
}
