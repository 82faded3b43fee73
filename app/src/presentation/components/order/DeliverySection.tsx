import type { Order } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../display/AppText';
import { DetailRow } from '../display/DetailRow';
import { Card } from '../layout/Card';
import { Section } from '../layout/Section';
import { PhotoGrid } from '../photo/PhotoGrid';
import { WeightRows } from './WeightRows';

export function DeliverySection({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!order.deliveredAt) return null;
  return (
    <Section title={t('orders.delivery.title')}>
      <Card>
        {order.weighedT !== null && (
          <WeightRows order={order} weighedT={order.weighedT} />
        )}
        {order.transportReference !== null && (
          <DetailRow
            label={t('orders.delivery.transport')}
            value={order.transportReference}
          />
        )}
        {order.deliveryPhotos.length > 0 ? (
          <PhotoGrid urls={order.deliveryPhotos} />
        ) : (
          <AppText color="muted">{t('orders.delivery.noPhotos')}</AppText>
        )}
      </Card>
    </Section>
  );
}
