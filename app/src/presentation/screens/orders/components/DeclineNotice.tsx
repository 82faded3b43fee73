import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import {
  getDeclineDeadlineMs,
  getDeclineRefusal,
} from '@kwian/core/rules/orders/orderActions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { Stack } from '../../../components/layout/Stack';
import { useServerTime } from '../../../hooks/connection/useServerNow';
import { useOrderCommand } from '../../../hooks/orders/useOrderCommand';
import { useFormat } from '../../../i18n/useFormat';
import { useLotFormat } from '../../../i18n/useLotFormat';

/** Shows only while a fill under the lot's smallest bid can be declined. */
export function DeclineNotice({
  order,
}: {
  order: OrderDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(order.symbol);
  const decline = useOrderCommand(orderRoutes.decline);
  const canDecline = useServerTime(nowMs => !getDeclineRefusal(order, nowMs));
  if (!canDecline) return null;
  return (
    <Stack gap="sm">
      <Callout
        tone="warning"
        message={t('orders.decline.notice', {
          tonnes: lot.tonnes(order.minBidT),
          time: format.time(getDeclineDeadlineMs(order), 'dayTime'),
        })}
      />
      <ConfirmButton
        small
        label={t('orders.decline.action')}
        question={t('orders.decline.question')}
        message={t('orders.decline.message')}
        onConfirm={() => decline.mutateAsync({ params: { id: order.id } })}
      />
    </Stack>
  );
}
