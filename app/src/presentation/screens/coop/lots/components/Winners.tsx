import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { orderRoutes, type Order } from '@kwian/core/contract/orders/orders';
import { formatPhone } from '@kwian/core/format/identity';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../../components/auction/Figure';
import { Button } from '../../../../components/controls/Button';
import { QueryView } from '../../../../components/data/QueryView';
import { AppText } from '../../../../components/display/AppText';
import { Card } from '../../../../components/layout/Card';
import { Divider } from '../../../../components/layout/Divider';
import { Section } from '../../../../components/layout/Section';
import { Row, Stack } from '../../../../components/layout/Stack';
import { buyerName } from '../../../../components/order/buyerName';
import { OrderStateBadge } from '../../../../components/order/OrderStateBadge';
import { useApiList } from '../../../../hooks/api/useApiList';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';

function WinnerCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useLotFormat(order.symbol);
  const { contactName, phone, address } = order.buyer ?? {};
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Stack gap="none">
        <AppText variant="title">{buyerName(order, t)}</AppText>
        <Row justify="space-between" gap="xs" wrap>
          <AppText>{lot.formatFullTerms(order)}</AppText>
          <AppText variant="strong">{format.baht(order.totalTHB)}</AppText>
        </Row>
      </Stack>
      <Divider />
      {contactName && phone ? (
        <Figure
          label={t('coop.result.contact')}
          value={`${contactName}\n${formatPhone(phone)}`}
        />
      ) : null}
      {address ? (
        <Figure
          label={t(`coop.result.address.${order.haulage.hauler}`)}
          value={address}
        />
      ) : null}
      <Row justify="space-between" wrap>
        <OrderStateBadge {...order} />
        <AppText variant="label" color="primary">
          {t('coop.result.openOrder')}
        </AppText>
      </Row>
    </Card>
  );
}

export function Winners({ auction }: { auction: AuctionDetail }): ReactElement {
  const { t } = useTranslation();
  const orders = useApiList(orderRoutes.list, {
    query: { auctionId: auction.id },
  });
  return (
    <Section title={t('coop.result.winners')}>
      <QueryView query={orders}>
        {() =>
          orders.items.map(order => <WinnerCard key={order.id} order={order} />)
        }
      </QueryView>
      {orders.hasNextPage && (
        <Button
          variant="link"
          label={t('coop.result.moreWinners')}
          loading={orders.isFetchingNextPage}
          onPress={() => void orders.fetchNextPage()}
        />
      )}
    </Section>
  );
}
