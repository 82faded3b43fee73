import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { PagedList } from '../../../components/data/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { ScheduleCard } from '../schedules/components/ScheduleCard';
import { LotCard } from './components/LotCard';
import { NewOfferButton } from './components/NewOfferButton';

const VIEWS = ['all', 'closed', 'schedules', 'cancelled'] as const;
type LotsView = (typeof VIEWS)[number];

const BANDS = {
  live: 'auctions.group.live',
  scheduled: 'auctions.group.upcoming',
  closed: 'coop.lots.view.closed',
  cancelled: 'coop.lots.view.cancelled',
} as const;

function Lots({
  view,
}: {
  view: Exclude<LotsView, 'schedules'>;
}): ReactElement {
  const { t } = useTranslation();
  const status = view === 'all' ? undefined : view;
  const list = useApiList(auctionRoutes.list, { query: { status } });
  return (
    <PagedList
      list={list}
      keyOf={auction => auction.id}
      bandOf={status ? undefined : auction => t(BANDS[auction.status])}
      renderItem={auction => <LotCard auction={auction} />}
      empty={
        <EmptyState icon={Package} message={t(`coop.lots.empty.${view}`)} />
      }
    />
  );
}

function Schedules(): ReactElement {
  const { t } = useTranslation();
  const list = useApiList(scheduleRoutes.list, {});
  return (
    <PagedList
      list={list}
      keyOf={schedule => schedule.id}
      renderItem={schedule => <ScheduleCard schedule={schedule} />}
      empty={
        <EmptyState icon={Repeat} message={t('coop.lots.empty.schedules')} />
      }
    />
  );
}

export function LotsScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<LotsView>('all');
  return (
    <Screen
      title={t('coop.lots.title')}
      scroll={false}
      footer={<NewOfferButton />}
    >
      <ChipRow>
        {VIEWS.map(each => (
          <Chip
            key={each}
            label={t(`coop.lots.view.${each}`)}
            selected={each === view}
            onPress={() => setView(each)}
          />
        ))}
      </ChipRow>
      {view === 'schedules' ? <Schedules /> : <Lots key={view} view={view} />}
    </Screen>
  );
}
