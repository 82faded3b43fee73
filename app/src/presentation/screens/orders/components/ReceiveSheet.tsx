import { orderRoutes, type Order } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { DetailRow } from '../../../components/display/DetailRow';
import { WeightRows } from '../../../components/order/WeightRows';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useOrderMove } from '../../../hooks/orders/useOrderMove';
import { useFormat } from '../../../i18n/useFormat';

interface ReceiveSheetProps {
  order: Order;
  onClose: () => void;
}

export function ReceiveSheet({
  order,
  onClose,
}: ReceiveSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const receive = useOrderMove(orderRoutes.receive);
  return (
    <ConfirmSheet
      title={t('orders.receive.title')}
      confirmLabel={t('orders.receive.action')}
      disabled={!online}
      busy={receive.isPending}
      error={receive.error}
      onConfirm={() => receive.mutate({ params: { id: order.id } })}
      onClose={onClose}
    >
      <Callout tone="warning" message={t('orders.receive.warning')} />
      {order.weighedT !== null && (
        <WeightRows order={order} weighedT={order.weighedT} />
      )}
      <DetailRow
        strong
        label={t('orders.total')}
        value={format.baht(order.totalTHB)}
      />
    </ConfirmSheet>
  );
}
