import type { Order } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { loads, weighedT, deliveredAt, deliveryPhotos, transportReference } =
    order;
  if (!deliveredAt && loads.length === 0 && deliveryPhotos.length === 0)
    return null;
  const otherPhotoUrls = deliveryPhotos.filter(
    url => !loads.some(load => load.photoUrls.includes(url)),
  );
  return (
    <Section title={t('orders.delivery.title')}>
      {weighedT === null ? (
        <AppText color="muted">{t('orders.delivery.unweighed')}</AppText>
      ) : (
        deliveredAt !== null && <WeightRows order={order} weighedT={weighedT} />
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
