import {
  auctionRoutes,
  type Auction,
  type AuctionDetail,
  type AuctionPage,
} from '@kwian/core/contract/auctions/auctions';
import type { PriceUpdate } from '@kwian/core/contract/events';
import {
  applyPrices,
  compareListed,
  matchesFilter,
  type ListFilter,
} from '@kwian/core/rules/auctions/auctionLists';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { foldIntoQueries } from './foldIntoQueries';
import { queryKeyOf, type ApiQueryKey } from './queryKeys';

type CachedList = AuctionPage | InfiniteData<AuctionPage>;

const getPages = (list: CachedList): AuctionPage[] =>
  'pages' in list ? list.pages : [list];

/** The newest cached copy of an auction, from any list or from its own screen. */
export function findCachedAuction(
  client: QueryClient,
  id: string,
): Auction | undefined {
  const { area, name } = auctionRoutes.list;
  const rows = client
    .getQueriesData<CachedList>({ queryKey: [area, name] })
    .flatMap(([, list]) => (list ? getPages(list) : []))
    .flatMap(page => page.items.filter(row => row.id === id));
  const detail = client.getQueryData<AuctionDetail>(
    queryKeyOf(auctionRoutes.get, { params: { id } }),
  );
  return [...rows, ...(detail ? [detail] : [])].sort(
    (a, b) => b.seq - a.seq,
  )[0];
}

export interface RowChange {
  readonly auctionId: string;
  /** Returns undefined if the change does not describe a row that the phone lacks. */
  readonly apply: (row: Auction | undefined) => Auction | undefined;
  /** The change shows that the auction belongs in `mine` lists. */
  readonly isOwn?: boolean;
}

/** Each row stays on its page, and a page's cursor still leads on from it. */
function placeRow(
  pages: AuctionPage[],
  row: Auction,
  pageIndex: number,
): AuctionPage[] {
  return pages.map((page, index) => {
    const others = page.items.filter(other => other.id !== row.id);
    if (index === pageIndex)
      return { ...page, items: [...others, row].sort(compareListed) };
    return others.length === page.items.length
      ? page
      : { ...page, items: others };
  });
}

function applyToList(
  client: QueryClient,
  query: Query,
  pages: AuctionPage[],
  { auctionId, apply, isOwn }: RowChange,
): AuctionPage[] {
  const [, , input] = query.queryKey as ApiQueryKey;
  const filter: ListFilter = {
    ...input.query,
    followedSymbolIds: pages[0]?.followedSymbolIds,
  };
  const listed = pages
    .flatMap(page => page.items)
    .find(row => row.id === auctionId);
  const canJoin = !input.query?.search && (isOwn || !filter.mine);
  if (!listed && !canJoin) return pages;

  const row = apply(listed);
  if (!row && filter.mine)
    void client.invalidateQueries(
      { queryKey: query.queryKey, exact: true },
      { cancelRefetch: false },
    );
  if (!row || row === listed) return pages;

  const fittingIndex = pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null ||
      items.some(other => compareListed(row, other) <= 0),
  );
  // A row that sorts past the loaded pages stays visible if it was, and otherwise waits for its page.
  const pageIndex =
    fittingIndex < 0 && listed ? pages.length - 1 : fittingIndex;
  const belongs = pageIndex >= 0 && matchesFilter(row, filter);
  return belongs || listed
    ? placeRow(pages, row, belongs ? pageIndex : -1)
    : pages;
}

/** Updates, inserts, moves or removes one auction in every cached list. */
export function updateAuctionLists(
  client: QueryClient,
  change: RowChange,
): void {
  // Read first, because a list may drop the only copy before another needs it.
  const known = findCachedAuction(client, change.auctionId);
  const apply: RowChange['apply'] = row => change.apply(row ?? known);
  foldIntoQueries<CachedList>(client, auctionRoutes.list, (list, query) => {
    const previousPages = getPages(list);
    const pages = applyToList(client, query, previousPages, {
      ...change,
      apply,
    });
    if (pages === previousPages) return list;
    return 'pages' in list ? { ...list, pages } : (pages[0] ?? list);
  });
}

/** Prices move no row, so every list is updated in place. */
export function updateListPrices(
  client: QueryClient,
  updates: readonly PriceUpdate[],
): void {
  const updatesByLot = new Map(updates.map(update => [update[0], update]));
  const updatePage = (page: AuctionPage): AuctionPage => ({
    ...page,
    items: page.items.map(row => {
      const update = updatesByLot.get(row.lotNumber);
      return update ? applyPrices(row, update) : row;
    }),
  });
  foldIntoQueries<CachedList>(client, auctionRoutes.list, list => {
    const isAffected = getPages(list).some(page =>
      page.items.some(row => updatesByLot.has(row.lotNumber)),
    );
    if (!isAffected) return list;
    return 'pages' in list
      ? { ...list, pages: list.pages.map(updatePage) }
      : updatePage(list);
  });
}
