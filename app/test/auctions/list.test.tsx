import { expect, test } from '@jest/globals';
import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import type { Quote } from '@kwian/core/contract/events';
import { DAY_MS, HOUR_MS } from '@kwian/core/limits';
import { screen } from '@testing-library/react-native';
import { AuctionsScreen } from '../../src/presentation/screens/auctions/AuctionsScreen';
import { deferred } from '../support/deferred';
import {
  fromNow,
  page,
  sampleAuction,
  sampleTotals,
} from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';
import { tap, type } from './detailDriver';

const live = sampleAuction({ seq: 5, highBidTHB: 15_200 });
const upcoming = sampleAuction({
  id: 'auction-2',
  status: 'scheduled',
  startsAt: fromNow(DAY_MS),
  endsAt: fromNow(DAY_MS + HOUR_MS),
});

const quote = (changes: Partial<Quote>): Quote[] => [
  {
    auctionId: live.id,
    seq: 6,
    status: 'live',
    endsAt: live.endsAt,
    highBidTHB: 15_300,
    coveredT: 50,
    heldAt: null,
    lowestWinningTHB: null,
    proceedsTHB: 765_000,
    bidCount: 3,
    extensions: 0,
    result: null,
    ...changes,
  },
];

async function showList(auctions: Auction[]) {
  const app = new TestApp();
  app.api.answer(auctionRoutes.list, page(auctions));
  await app.show(<AuctionsScreen />);
  return app;
}

const bands = () =>
  screen
    .getAllByText(/^(Live now|Upcoming|Closed today)$/)
    .flatMap(band => band.children);

test('rows follow newer quotes only, and change group at the close', async () => {
  const app = await showList([live, upcoming]);
  expect(bands()).toEqual(['Live now', 'Upcoming']);
  expect(screen.getByText('Tomorrow 09:00 – 10:00')).toBeOnTheScreen();

  await app.emit('market:quotes', quote({ seq: 4, highBidTHB: 15_100 }));
  expect(screen.getByText('฿15,200')).toBeOnTheScreen();

  await app.emit('market:quotes', quote({ status: 'closed' }));
  expect(screen.getByText('฿15,300')).toBeOnTheScreen();
  expect(bands()).toEqual(['Upcoming', 'Closed today']);
});

test('filters combine, and "My bids" totals what I am winning', async () => {
  const myPosition = { askedT: 30, winningT: 20, winningTHB: 310_000 };
  const app = await showList([{ ...live, myPosition }]);
  app.api.answer(
    bidRoutes.totals,
    sampleTotals({
      askedT: 42.5,
      winningT: 32.5,
      winningDryT: 12.5,
      winningTHB: 1_060_000,
      auctionCount: 2,
    }),
  );

  for (const chip of ['My bids', 'Followed', 'Rice', 'Rubber'])
    await tap(screen.getByText(chip));

  expect(app.api.callsTo(auctionRoutes.list).pop()?.query).toEqual({
    closedToday: true,
    mine: true,
    followed: true,
    commodity: 'rubber',
  });
  expect(screen.getByRole('status')).toHaveTextContent(
    'Winning in 2 live auctions20 t + 12.5 dry t฿1,060,000',
  );
  expect(screen.getByText('Winning 20 of 30 t')).toBeOnTheScreen();
});

test('without a link, a row no longer vouches for my position', async () => {
  const myPosition = { askedT: 30, winningT: 30, winningTHB: 456_000 };
  const app = await showList([{ ...live, myPosition }]);

  await app.setOnline(false);

  expect(screen.getByText('Last known: Winning 30 t')).toBeOnTheScreen();
});

test('after a reconnection, a position is last known until the list is refetched', async () => {
  const myPosition = { askedT: 30, winningT: 30, winningTHB: 456_000 };
  const app = await showList([{ ...live, myPosition }]);
  const response = deferred<void>();
  await app.setOnline(false);
  app.api.respond(auctionRoutes.list, async () => {
    await response.promise;
    return page([{ ...live, myPosition }]);
  });

  await app.setOnline(true);
  expect(screen.getByText('Last known: Winning 30 t')).toBeOnTheScreen();

  await settle(() => response.resolve());
  expect(screen.getByText('Winning 30 t')).toBeOnTheScreen();
});

test('an empty market says what to do', async () => {
  const app = await showList([]);
  expect(
    screen.getByText('No auctions scheduled. Follow symbols to be notified.'),
  ).toBeOnTheScreen();

  await tap(screen.getByText('Browse symbols'));

  expect(app.visits).toMatchObject([
    { name: 'Tabs', params: { screen: 'Symbols' } },
  ]);
});

test('the "My bids" total is marked as last known while offline', async () => {
  const app = await showList([live]);
  app.api.answer(
    bidRoutes.totals,
    sampleTotals({
      askedT: 30,
      winningT: 20,
      winningDryT: 0,
      winningTHB: 310_000,
      auctionCount: 2,
    }),
  );
  await tap(screen.getByText('My bids'));

  await app.setOnline(false);

  expect(
    screen.getByText('Last known: Winning in 2 live auctions'),
  ).toBeOnTheScreen();
});

test('a row names the lot, and shows its measurement, province and winning prices', async () => {
  await showList([
    {
      ...live,
      lowestWinningTHB: 15_000,
      keyMeasurement: { parameter: 'moisture', value: 13.5, unit: '%' },
    },
  ]);

  for (const text of [
    'Lot 101 · Thung Kula Cooperative',
    'Roi Et',
    'RICE-HM-A',
    '50 t · Moisture 13.5%',
    'Min ฿15,000/t',
    '฿15,000–15,200',
    '08:30 – 09:30',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a held lot has no running countdown', async () => {
  const app = await showList([live]);

  await app.emit('market:quotes', quote({ heldAt: fromNow(0) }));

  expect(screen.getByText('On hold')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('a search asks the server, and says when nothing matches', async () => {
  const app = await showList([live]);
  app.api.answer(auctionRoutes.list, page([]));
  await tap(screen.getByLabelText('Search auctions'));

  await type('Search auctions', ' latex ');

  expect(
    await screen.findByText('No auction matches “latex”.'),
  ).toBeOnTheScreen();
  expect(app.api.callsTo(auctionRoutes.list).pop()?.query).toMatchObject({
    search: 'latex',
  });
});

test('"My bids" shows automatic bids with the most that they can cost, and keeps a cancelled lot', async () => {
  const myAutoBid = {
    qtyT: 30,
    maxPriceTHB: 16_000,
    state: 'waiting',
    endCause: null,
    setAt: fromNow(0),
  } as const;
  const app = await showList([]);
  app.api.answer(
    auctionRoutes.list,
    page([
      { ...upcoming, myAutoBid },
      {
        ...live,
        status: 'cancelled',
        myAutoBid: { ...myAutoBid, state: 'ended', endCause: 'lot_cancelled' },
      },
    ]),
  );
  app.api.answer(
    bidRoutes.totals,
    sampleTotals({ autoBidCount: 1, autoBidsTHB: 480_000 }),
  );

  await tap(screen.getByText('My bids'));

  for (const text of [
    '1 automatic bid can cost up to ฿480,000',
    'Auto: waiting for the opening',
    'Auto ended: the lot was cancelled',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});
