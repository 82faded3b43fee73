import {
  auctionRoutes,
  MAX_AUCTION_SEARCH_LENGTH,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuctionRow } from '../../components/auction/AuctionCard';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { PagedList } from '../../components/data/PagedList';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { useApiList } from '../../hooks/api/useApiList';
import { useDebounced } from '../../hooks/app/useDebounced';
import { useMarketQuotes } from '../../hooks/auctions/useMarketQuotes';
import { makeStyles } from '../../theme/theme';
import { BidNews } from './bidding/BidNews';
import {
  AuctionFilters,
  NO_FILTER,
  type AuctionFilter,
} from './components/AuctionFilters';
import { NoAuctions } from './components/NoAuctions';
import { WinningTotals } from './components/WinningTotals';

function getGroup(
  { status }: Auction,
  { mine }: AuctionFilter,
): 'live' | 'upcoming' | 'closed' | 'closedRecently' | 'cancelled' {
  if (status === 'scheduled') return 'upcoming';
  return status === 'closed' && mine ? 'closedRecently' : status;
}

export function AuctionsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  /** Null while the search field is closed. */
  const [typedSearch, setTypedSearch] = useState<string | null>(null);
  const search = useDebounced(typedSearch?.trim()) || undefined;
  const query = { ...filter, search, closedToday: true };
  const list = useApiList(auctionRoutes.list, { query });
  useMarketQuotes();
  const open = useCallback(
    (auctionId: string) => navigation.navigate('AuctionDetail', { auctionId }),
    [navigation],
  );
  return (
    <Screen
      title={t('auctions.title')}
      scroll={false}
      actions={
        typedSearch === null ? (
          <IconButton
            icon={Search}
            label={t('auctions.search.open')}
            onPress={() => setTypedSearch('')}
          />
        ) : (
          <Button
            variant="link"
            label={t('common.cancel')}
            onPress={() => setTypedSearch(null)}
          />
        )
      }
    >
      {typedSearch !== null && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('auctions.search.open')}
            placeholder={t('auctions.search.hint')}
            maxLength={MAX_AUCTION_SEARCH_LENGTH}
            value={typedSearch}
            onChangeText={setTypedSearch}
          />
        </View>
      )}
      <AuctionFilters filter={filter} onChange={setFilter} />
      <BidNews style={styles.news} />
      {filter.mine && <WinningTotals />}
      {/* Keyed, so that another list starts at its top. */}
      <PagedList
        key={JSON.stringify(query)}
        list={list}
        layout="rows"
        keyOf={auction => auction.id}
        bandOf={auction => t(`auctions.group.${getGroup(auction, filter)}`)}
        renderItem={auction => <AuctionRow auction={auction} onOpen={open} />}
        empty={
          <NoAuctions
            filter={filter}
            search={search}
            onClear={() => {
              setFilter(NO_FILTER);
              setTypedSearch(null);
            }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { paddingHorizontal: space.gutter },
  news: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
}));
