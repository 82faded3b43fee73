import type { Order } from '@kwian/core/contract/orders/orders';
import { formatShortLotName, toLotFacts } from '@kwian/core/format/lotName';
import { formatOrderOutcome } from '@kwian/core/format/orderStates';
import {
  isDeliveryDue,
  isFinished,
} from '@kwian/core/rules/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { useUser } from '../../hooks/session/useUser';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../display/AppText';
import { CommodityIcon } from '../display/CommodityIcon';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { Row, Stack } from '../layout/Stack';
import { Deadline } from './Deadline';
import { DeliveryProgress } from './DeliveryProgress';
import { OrderStateBadge } from './OrderStateBadge';
import { useOtherParties } from './useOtherParties';

function NextStep({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  if (isDeliveryDue(order.state)) {
    return <Deadline deliverBy={order.deliverBy} variant="label" />;
  }
  return order.waitsFor.some(side => side === role) ? (
    <AppText variant="label" color="primary">
      {t(
        order.state === 'disputed'
          ? 'orders.task.answer'
          : 'orders.task.confirm',
      )}
    </AppText>
  ) : (
    <AppText variant="caption" color="muted">
      {format.time(order.createdAt, 'date')}
    </AppText>
  );
}

export const OrderCard = memo(function OrderCard({
  order,
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useQuoteFormat(order.symbol);
  const { role } = useUser();
  const otherParties = useOtherParties(order);
  const outcome = formatOrderOutcome(order, format.language);
  return (
    <Card
      onPress={() =>
        navigation.navigate(role === 'admin' ? 'AdminOrder' : 'OrderDetail', {
          orderId: order.id,
        })
      }
    >
      <Row justify="space-between">
        <AppText variant="strong" color="label">
          {order.reference}
        </AppText>
        <OrderStateBadge {...order} />
      </Row>
      <Row gap="md">
        <CommodityIcon commodity={order.symbol.commodity} />
        <Stack gap="none" fill>
          <AppText variant="strong">
            {formatShortLotName(toLotFacts(order), format.language)}
          </AppText>
          <AppText variant="caption">
            {format.join(
              lot.formatFullTerms(order),
              order.partial ? t('orders.partial') : null,
            )}
          </AppText>
          <AppText variant="caption" color="muted">
            {otherParties}
          </AppText>
        </Stack>
      </Row>
      {order.loads.length > 0 && !isFinished(order.state) && (
        <DeliveryProgress order={order} />
      )}
      {outcome !== null && (
        <AppText variant="label" color="label">
          {outcome}
        </AppText>
      )}
      <Divider />
      <Row>
        <Stack fill>
          <NextStep order={order} />
        </Stack>
        <Stack gap="none" align="flex-end">
          <AppText variant="title">{format.baht(order.finalValueTHB)}</AppText>
          {order.finalValueTHB !== order.totalTHB && (
            <AppText variant="caption" color="muted">
              {t('orders.ofContract', { amount: format.baht(order.totalTHB) })}
            </AppText>
          )}
        </Stack>
      </Row>
    </Card>
  );
});
