import type { Order } from '@kwian/core/contract/orders/orders';
import { canMove } from '@kwian/core/rules/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSide } from '../../hooks/orders/useSide';
import { useFormat } from '../../i18n/useFormat';
import { useLotFormat } from '../../i18n/useLotFormat';
import { AppText } from '../display/AppText';
import { CommodityIcon } from '../display/CommodityIcon';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { Row, Stack } from '../layout/Stack';
import { buyerName } from './buyerName';
import { Deadline } from './Deadline';
import { OrderStateBadge } from './OrderStateBadge';

function NextStep({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const side = useSide();
  if (canMove(order.state, 'delivered')) {
    return <Deadline deliverBy={order.deliverBy} variant="label" />;
  }
  return order.waitsFor.includes(side) ? (
    <AppText variant="label" color="primary">
      {t(side === 'buyer' ? 'orders.task.confirm' : 'orders.task.answer')}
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
  const lot = useLotFormat(order.symbol);
  const otherSide =
    useSide() === 'buyer' ? order.cooperative.name : buyerName(order, t);
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row justify="space-between">
        <AppText variant="strong" color="label">
          {order.reference}
        </AppText>
        <OrderStateBadge state={order.state} />
      </Row>
      <Row gap="md">
        <CommodityIcon commodity={order.symbol.commodity} />
        <Stack gap="none" fill>
          <AppText variant="strong">
            {format.localized(order.symbol.name)}
          </AppText>
          <AppText variant="caption">
            {format.join(
              lot.formatFullTerms(order),
              order.partial ? t('orders.partial') : null,
            )}
          </AppText>
          <AppText variant="caption" color="muted">
            {otherSide}
          </AppText>
        </Stack>
      </Row>
      <Divider />
      <Row>
        <Stack fill>
          <NextStep order={order} />
        </Stack>
        <AppText variant="title">{format.baht(order.totalTHB)}</AppText>
      </Row>
    </Card>
  );
});
