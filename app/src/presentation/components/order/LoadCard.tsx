import type { Load } from '@kwian/core/contract/orders/loads';
import type { Order } from '@kwian/core/contract/orders/orders';
import { formatWeighing } from '@kwian/core/format/weighing';
import { canEditLoads } from '@kwian/core/rules/orders/orderActions';
import type { Weighing } from '@kwian/core/rules/orders/weighing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session/useUser';
import { useFormat } from '../../i18n/useFormat';
import { useLotFormat } from '../../i18n/useLotFormat';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { DetailRow } from '../display/DetailRow';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { PhotoGrid } from '../photo/PhotoGrid';

interface LoadCardProps {
  order: Order;
  load: Load;
}

export function WeighingRow({
  label,
  weighing,
}: {
  label: string;
  weighing: Weighing | Load;
}): ReactElement {
  const format = useFormat();
  return (
    <DetailRow
      label={label}
      value={format.join(...formatWeighing(weighing, format.language))}
    />
  );
}

export function LoadCard({ order, load }: LoadCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useLotFormat(order.symbol);
  const { role } = useUser();
  const editor = canEditLoads(order) ? role : null;
  const name = t('orders.delivery.load.named', { number: String(load.number) });
  const readingLabel = t(
    `orders.delivery.reading.${load.reading ? 'correct' : 'add'}`,
  );
  const params = { orderId: order.id, loadId: load.id };
  return (
    <Card role="group" aria-label={name}>
      <Row>
        <Stack gap="none" fill>
          <AppText variant="strong" color="label">
            {format.join(name, load.transportReference)}
          </AppText>
          <AppText variant="caption" color="muted">
            {format.time(load.createdAt, 'dateTime')}
          </AppText>
        </Stack>
        {editor === 'seller' && (
          <Button
            variant="link"
            label={t('orders.delivery.load.correct')}
            aria-label={`${t('orders.delivery.load.correct')}: ${name}`}
            onPress={() => navigation.navigate('RecordLoad', params)}
          />
        )}
      </Row>
      <WeighingRow label={t('orders.delivery.load.bySeller')} weighing={load} />
      {load.reading && (
        <WeighingRow
          label={t('orders.delivery.load.byBuyer')}
          weighing={load.reading}
        />
      )}
      {(load.reading !== null || load.countedT !== load.netT) && (
        <DetailRow
          label={t('orders.delivery.load.countsAs')}
          value={lot.tonnes(load.countedT)}
          hint={
            load.reading ? t('orders.delivery.load.byBuyersReading') : undefined
          }
        />
      )}
      {load.photoUrls.length > 0 && <PhotoGrid urls={load.photoUrls} />}
      {editor === 'buyer' && (
        <Button
          small
          variant="secondary"
          label={readingLabel}
          aria-label={`${readingLabel}: ${name}`}
          onPress={() => navigation.navigate('WeighLoad', params)}
        />
      )}
    </Card>
  );
}
