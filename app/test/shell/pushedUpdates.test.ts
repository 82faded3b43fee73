import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import {
  auctionRoutes,
  type Auction,
  type AuctionPage,
} from '@kwian/core/contract/auctions/auctions';
import type { Quote } from '@kwian/core/contract/events';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { followServer } from '../../src/presentation/store/followServer';
import { queryKeyOf } from '../../src/presentation/store/queryKeys';
import { deferred } from '../support/deferred';
import { Emitter } from '../support/Emitter';
import {
  fromNow,
  page,
  sampleAuction,
  sampleTotals,
} from '../support/fixtures';

let client: QueryClient;
let emitter: Emitter;
let stopFollowing: () => void;

beforeEach(() => {
  client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
  });
  emitter = new Emitter();
  stopFollowing = followServer(emitter, client, {
    id: 'buyer-1',
    role: 'buyer',
  });
});
afterEach(() => stopFollowing());

const createLot = (
  lotNumber: number,
  minutesLeft: number,
  changes: Partial<Auction> = {},
) =>
  sampleAuction({
    id: `lot-${lotNumber}`,
    lotNumber,
    endsAt: fromNow(minutesLeft * MINUTE_MS),
    ...changes,
  });

const getKey = (query: object) => queryKeyOf(auctionRoutes.list, { query });
const cacheList = (query: object, list: AuctionPage) =>
  client.setQueryData(getKey(query), list);
const getRows = (query: object) =>
  client.getQueryData<AuctionPage>(getKey(query)).items;
const getLotNumbers = (query: object) =>
  getRows(query).map(row => row.lotNumber);

function createQuote({
  id,
  seq,
  status,
  endsAt,
  heldAt,
  extensions,
  highBidTHB,
  lowestWinningTHB,
  coveredT,
  bidCount,
  proceedsTHB,
  result,
}: Auction): Quote {
  return {
    auctionId: id,
    seq,
    status,
    endsAt,
    heldAt,
    extensions,
    highBidTHB,
    lowestWinningTHB,
    coveredT,
    bidCount,
    proceedsTHB,
    result,
  };
}

test.each([
  ['no filter', {}, {}, [101, 103, 102]],
  ['another commodity', { commodity: 'rubber' }, {}, [101, 102]],
  ['My bids', { mine: true }, {}, [101, 102]],
  [
    'its followed symbol',
    { followed: true },
    { followedSymbolIds: ['symbol-1'] },
    [101, 103, 102],
  ],
  [
    'other followed symbols',
    { followed: true },
    { followedSymbolIds: ['symbol-2'] },
    [101, 102],
  ],
])(
  'a published lot is placed correctly in a list with %s',
  (_, query, extraFields, expected) => {
    cacheList(query, {
      ...page([createLot(101, 10), createLot(102, 30)]),
      ...extraFields,
    });
    emitter.emit('market:auctions', [createLot(103, 20)]);
    expect(getLotNumbers(query)).toEqual(expected);
  },
);

test('a lot that sorts past the loaded page waits for its own page', () => {
  cacheList({}, page([createLot(101, 10)], 'next'));
  emitter.emit('market:auctions', [createLot(102, 20)]);
  expect(getLotNumbers({})).toEqual([101]);
});

test('a cancelled lot leaves the market list and stays in My bids', () => {
  for (const query of [{}, { mine: true }])
    cacheList(query, page([createLot(101, 10)]));
  emitter.emit('market:auctions', [
    createLot(101, 10, { status: 'cancelled', cancelCause: 'admin', seq: 2 }),
  ]);
  expect([getLotNumbers({}), getLotNumbers({ mine: true })]).toEqual([
    [],
    [101],
  ]);
});

test('a first position adds the lot to My bids', () => {
  const lot = createLot(101, 10);
  const myPosition = { askedT: 10, winningT: 10, winningTHB: 150_000 };
  cacheList({}, page([lot]));
  cacheList({ mine: true }, page([]));
  emitter.emit('position:changed', {
    positions: [
      {
        quote: createQuote(lot),
        myPosition,
        myAutoBid: null,
        myBidderCode: 'MINE',
      },
    ],
    totals: sampleTotals(),
  });
  expect(getRows({ mine: true })).toMatchObject([
    { lotNumber: 101, myPosition },
  ]);
});

test('an extension that later prices overtook still moves the row, and keeps those prices', () => {
  cacheList({}, page([createLot(101, 10), createLot(102, 10.5)]));
  emitter.emit('market:prices', [[101, 9, 7, 15_900, 15_900, 50, 795_000]]);
  emitter.emit('market:quotes', [createQuote(createLot(101, 11, { seq: 8 }))]);
  expect(getRows({})).toMatchObject([
    { lotNumber: 102 },
    { lotNumber: 101, highBidTHB: 15_900 },
  ]);
});

test('a slow answer does not undo a change that was pushed meanwhile', async () => {
  const answer = deferred<AuctionPage>();
  const fetching = client.fetchQuery({
    queryKey: getKey({}),
    queryFn: () => answer.promise,
  });
  emitter.emit('market:auctions', [createLot(102, 20)]);
  answer.resolve(page([createLot(101, 10)]));
  await fetching;
  expect(getLotNumbers({})).toEqual([101, 102]);
});

function observeOrder(id: string, meta = {}) {
  const queryFn = jest.fn(() => id);
  const queryKey = queryKeyOf(orderRoutes.get, { params: { id } });
  new QueryObserver(client, {
    queryKey,
    queryFn,
    meta,
    initialData: id,
  }).subscribe(() => undefined);
  return queryFn;
}

test('a change to one order refetches that order only', () => {
  const [changed, other] = [observeOrder('changed'), observeOrder('other')];
  emitter.emit('data:changed', {
    areas: ['orders'],
    ids: { orders: ['changed'] },
  });
  expect([changed.mock.calls.length, other.mock.calls.length]).toEqual([1, 0]);
});

test('after a reconnection the visible screen is fetched at once, and the rest later', async () => {
  jest.useFakeTimers();
  const fetches = [
    observeOrder('visible'),
    observeOrder('background', { isBackground: true }),
  ];
  const countFetches = () => fetches.map(fetch => fetch.mock.calls.length);
  emitter.setConnection('reconnecting');
  emitter.setConnection('live');
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(countFetches()).toEqual([1, 0]);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(countFetches()).toEqual([1, 1]);
  jest.useRealTimers();
});
