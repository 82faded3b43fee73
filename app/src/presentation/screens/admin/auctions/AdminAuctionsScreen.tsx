import { adminAuctionRoutes } from '@kwian/core/contract/admin/auctions';
import {
  auctionRoutes,
  MAX_AUCTION_SEARCH_LENGTH,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionRow } from '../../../components/auction/AuctionCard';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { PagedList } from '../../../components/data/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList, type ApiList } from '../../../hooks/api/useApiList';
import { useDebounced } from '../../../hooks/app/useDebounced';
import { useMarketQuotes } from '../../../hooks/auctions/useMarketQuotes';
import { SearchBar } from '../SearchBar';
import { LotBadges } from './components/LotBadges';
import { MarketControls } from './components/MarketControls';
import { useLotFlags } from './hooks/useLotFlags';

const FILTERS = [
  'all',
  'live',
  'held',
  'scheduled',
  'closed',
  'cancelled',
] as const;
type Filter = (typeof FILTERS)[number];

interface Lots {
  list: ApiList<Auction, unknown>;
  idsToRepair: string[];
}

function useLots(filter: Filter, search: string | undefined): Lots {
  const status = filter === 'all' || filter === 'held' ? undefined : filter;
  const heldLots = useApiList(adminAuctionRoutes.held, { query: { search } });
  const lots = useApiList(
    auctionRoutes.list,
    { query: { status, search } },
    { enabled: filter !== 'held' },
  );
  useMarketQuotes();
  return {
    list: filter === 'held' ? heldLots : lots,
    idsToRepair: heldLots.items
      .filter(lot => lot.holdCause === 'totals_mismatch')
      .map(lot => lot.id),
  };
}

export function AdminAuctionsScreen({
  route,
}: StaticScreenProps<{ filter?: Filter } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const [searchText, setSearchText] = useState('');
  const search = useDebounced(searchText.trim()) || undefined;
  const { list, idsToRepair } = useLots(filter, search);
  const { getFlags } = useLotFlags(list.items);
  const openLot = useCallback(
    (auctionId: string) => navigation.navigate('AuctionDetail', { auctionId }),
    [navigation],
  );

  function renderLot(auction: Auction): ReactElement {
    const flags = getFlags(auction);
    const needsRepair = idsToRepair.includes(auction.id);
    return (
      <AuctionRow auction={auction} onOpen={openLot}>
        {(needsRepair || flags) && (
          <LotBadges flags={flags} needsRepair={needsRepair} />
        )}
      </AuctionRow>
    );
  }

  const searchAll = {
    label: t('adminAuctions.searchAll'),
    onPress: (): void => setFilter('all'),
  };
  return (
    <Screen title={t('adminAuctions.title')} scroll={false}>
      <SearchBar
        label={t('auctions.search.open')}
        placeholder={t('auctions.search.hint')}
        maxLength={MAX_AUCTION_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {FILTERS.map(option => (
          <Chip
            key={option}
            label={t(`adminAuctions.filter.${option}`)}
            selected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        layout="rows"
        list={list}
        keyOf={auction => auction.id}
        bandOf={({ status }) =>
          filter === 'all' ? t(`adminAuctions.filter.${status}`) : undefined
        }
        renderItem={renderLot}
        empty={
          <EmptyState
            icon={Gavel}
            message={
              search
                ? t('auctions.search.none', { search })
                : t(`adminAuctions.empty.${filter}`)
            }
            action={search && filter !== 'all' ? searchAll : undefined}
          />
        }
      />
      {/* Under search results, "all" would read as the lots that were found. */}
      {searchText === '' && <MarketControls />}
    </Screen>
  );
}
