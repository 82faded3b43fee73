import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { ValueRows } from '../../../components/order/ValueRows';
import { WeightRows } from '../../../components/order/WeightRows';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useOrderCommand } from '../../../hooks/orders/useOrderCommand';

interface ReceiveSheetProps {
  order: OrderDetail;
  onClose: () => void;
}

/** Its figures change only at the buyer's request, so a tap never confirms unseen ones. */
export function ReceiveSheet({
  order,
  onClose,
}: ReceiveSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const receive = useOrderCommand(orderRoutes.receive);
  const [shown, setShown] = useState(order);
  const isOutdated = shown.revision !== order.revision;

  function showLatest(): void {
    receive.reset();
    setShown(order);
  }

  return (
    <ConfirmSheet
      title={t('orders.receive.title')}
      confirmLabel={t('orders.receive.action')}
      disabled={!online || isOutdated}
      busy={receive.isPending}
      error={isOutdated ? null : receive.error}
      onConfirm={() =>
        receive.mutate({
          params: { id: order.id },
          body: { revision: shown.revision },
        })
      }
      onClose={onClose}
    >
      {isOutdated ? (
        <Callout
          tone="danger"
          message={t('orders.receive.changed')}
          action={{
            label: t('orders.receive.showChanged'),
            onPress: showLatest,
          }}
        />
      ) : (
        <Callout tone="warning" message={t('orders.receive.warning')} />
      )}
      {shown.weighedT !== null && (
        <WeightRows order={shown} weighedT={shown.weighedT} />
      )}
      <ValueRows order={shown} />
    </ConfirmSheet>
  );
}
