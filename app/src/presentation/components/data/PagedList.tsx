import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  View,
} from 'react-native';
import type { ApiList } from '../../hooks/api/useApiList';
import { useOnline } from '../../hooks/connection/useOnline';
import { makeStyles, useTheme } from '../../theme/theme';
import { Button } from '../controls/Button';
import { SectionBand } from '../layout/SectionBand';
import { Skeleton } from '../states/Skeleton';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  list: ApiList<Item, unknown>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  empty: ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Names an item's group. A band is drawn wherever the name changes. */
  bandOf?: (item: Item) => string | undefined;
  /** Cards get a gutter and gaps; rows run from edge to edge. */
  layout?: 'cards' | 'rows';
  skeleton?: ReactElement;
}

function NextPage({ list }: { list: ApiList<unknown, unknown> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={useStyles().nextPage}>
      {list.isFetchingNextPage ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      ) : (
        <Button
          small
          variant="secondary"
          label={t('shell.loadMore')}
          onPress={() => void list.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </View>
  );
}

/** A list from `useApiList`, with all its states, pull to refresh, and more pages as it scrolls. */
export function PagedList<Item>({
  list,
  keyOf,
  renderItem,
  empty,
  header,
  bandOf,
  layout = 'cards',
  skeleton = <Skeleton layout={layout} />,
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const online = useOnline();
  const [isPulled, setPulled] = useState(false);
  const scroller = useRef<FlatList<Item>>(null);
  useScrollToTop(scroller);

  // An item that moves between two fetches can turn up on two pages.
  const items = [
    ...new Map(list.items.map(item => [keyOf(item), item])).values(),
  ];
  const bands = items.map(item => bandOf?.(item));
  const isCards = layout === 'cards';

  function refresh(): void {
    setPulled(true);
    void list.refetch().finally(() => setPulled(false));
  }

  function loadMore(): void {
    if (list.hasNextPage && !list.isFetching && !list.isFetchNextPageError) {
      void list.fetchNextPage();
    }
  }

  function renderRow(item: Item, index: number): ReactElement {
    const band = bands[index];
    return (
      <>
        {band && band !== bands[index - 1] ? (
          <View style={isCards && index > 0 && styles.laterBand}>
            <SectionBand title={band} />
          </View>
        ) : null}
        <View style={isCards && styles.card}>{renderItem(item)}</View>
      </>
    );
  }

  return (
    <FlatList
      ref={scroller}
      tabIndex={0}
      data={items}
      keyExtractor={item => keyOf(item)}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        <QueryView query={list} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        list.hasNextPage && online ? <NextPage list={list} /> : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulled && online}
          onRefresh={refresh}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.surface}
        />
      }
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  // Sized by its content, a long list would squeeze a ScreenFooter beside it.
  list: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.gutter },
  card: { paddingHorizontal: space.gutter, paddingTop: space.md },
  laterBand: { paddingTop: space.gutter },
  nextPage: { alignItems: 'center', paddingTop: space.gutter },
}));
