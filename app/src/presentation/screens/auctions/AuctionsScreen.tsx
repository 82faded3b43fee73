import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionCard } from '../../components/auction/AuctionCard';
import { PagedList } from '../../components/data/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useApiList } from '../../hooks/api/useApiList';
import { useMarketQuotes } from '../../hooks/auctions/useMarketQuotes';
import { makeStyles } from '../../theme/theme';
import { BidNews } from './bidding/BidNews';
import { AuctionFilters, NO_FILTER } from './components/AuctionFilters';
import { NoAuctions } from './components/NoAuctions';
import { WinningTotals } from './components/WinningTotals';

const GROUPS = {
  live: 'live',
  scheduled: 'upcoming',
  closed: 'closed',
  cancelled: 'closed',
} as const;

export function AuctionsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const list = useApiList(auctionRoutes.list, {
    query: { ...filter, closedToday: true },
  });
  const { items } = list;
  useMarketQuotes();
  const open = useCallback(
    (auctionId: string) => navigation.navigate('AuctionDetail', { auctionId }),
    [navigation],
  );
  return (
    <Screen title={t('auctions.title')} scroll={false}>
      <AuctionFilters filter={filter} onChange={setFilter} />
      <BidNews style={styles.news} />
      {filter.mine && <WinningTotals />}
      <PagedList
        list={{ ...list, items }}
        keyOf={auction => auction.id}
        bandOf={auction => t(`auctions.group.${GROUPS[auction.status]}`)}
        renderItem={auction => <AuctionCard auction={auction} onOpen={open} />}
        empty={
          <NoAuctions filter={filter} onClear={() => setFilter(NO_FILTER)} />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  news: { paddingHorizontal: space.gutter, paddingBottom: space.md },
}));
