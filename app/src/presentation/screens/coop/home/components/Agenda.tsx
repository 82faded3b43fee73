import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { Page } from '@kwian/core/contract/common/paging';
import {
  MAX_SCHEDULES_PER_COOPERATIVE,
  scheduleRoutes,
} from '@kwian/core/contract/offers/schedules';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { QueryView } from '../../../../components/data/QueryView';
import { ScreenBody } from '../../../../components/layout/Screen';
import { Section } from '../../../../components/layout/Section';
import { OrderCard } from '../../../../components/order/OrderCard';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useFormat } from '../../../../i18n/useFormat';
import { LotCard } from '../../lots/components/LotCard';
import { RunRow } from '../../schedules/components/RunRow';
import { ScheduleCard } from '../../schedules/components/ScheduleCard';

const ITEMS_PER_TOPIC = 3;

interface TopicProps<Item> {
  title: string;
  page: Page<Item> | undefined;
  /** Where the rest are. */
  tab: 'Lots' | 'Orders';
  /** Rows sit closer than cards. */
  gap?: 'none';
  children: (item: Item) => ReactElement;
}

function Topic<Item>({
  title,
  page,
  tab,
  gap,
  children,
}: TopicProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!page?.items.length) return null;
  const seeAll = page.nextCursor !== null && (
    <Button
      variant="link"
      label={t('coop.seeAll')}
      aria-label={t('coop.seeAllOf', { title })}
      onPress={() => navigation.navigate('Tabs', { screen: tab })}
    />
  );
  return (
    <Section title={title} action={seeAll} gap={gap}>
      {page.items.map(children)}
    </Section>
  );
}

/** What needs attention today, the most pressing first. */
export function Agenda(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const limit = ITEMS_PER_TOPIC;
  const live = useApiQuery(auctionRoutes.list, {
    query: { status: 'live', limit },
  });
  const deliveries = useApiQuery(orderRoutes.list, {
    query: { filter: 'to_do', limit },
  });
  const closed = useApiQuery(auctionRoutes.list, {
    query: { status: 'closed', closedToday: true, limit },
  });
  const next = useApiQuery(auctionRoutes.list, {
    query: { status: 'scheduled', limit },
  });
  const paused = useApiQuery(scheduleRoutes.list, {
    query: { state: 'paused', limit: MAX_SCHEDULES_PER_COOPERATIVE },
  });

  // A topic that failed to load must not pass for one with nothing to do.
  const topics: UseQueryResult<Page<unknown>>[] = [
    live,
    deliveries,
    closed,
    next,
    paused,
  ];
  const slowest = topics.find(topic => !topic.data) ?? live;
  const isIdle = topics.every(topic => topic.data?.items.length === 0);

  return (
    <QueryView query={slowest}>
      {() => (
        <ScreenBody>
          {isIdle && (
            <EmptyState
              icon={Sprout}
              title={t('coop.home.emptyTitle')}
              message={t('coop.home.emptyMessage')}
            />
          )}
          <Topic title={t('auctions.group.live')} page={live.data} tab="Lots">
            {auction => <LotCard key={auction.id} auction={auction} />}
          </Topic>
          <Topic
            title={t('coop.home.deliveries')}
            page={deliveries.data}
            tab="Orders"
          >
            {order => <OrderCard key={order.id} order={order} />}
          </Topic>
          <Topic
            title={t('auctions.group.closed')}
            page={closed.data}
            tab="Lots"
          >
            {auction => <LotCard key={auction.id} auction={auction} />}
          </Topic>
          <Topic
            title={t('coop.home.next')}
            page={next.data}
            tab="Lots"
            gap="none"
          >
            {run => (
              <RunRow
                key={run.id}
                run={run}
                goods={format.localized(run.symbol.name)}
              />
            )}
          </Topic>
          <Topic title={t('coop.home.paused')} page={paused.data} tab="Lots">
            {schedule => <ScheduleCard key={schedule.id} schedule={schedule} />}
          </Topic>
        </ScreenBody>
      )}
    </QueryView>
  );
}
