import { describe, expect, it, jest } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { MINUTE_MS } from '@kwian/core/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { NotificationsScreen } from '../../src/presentation/screens/notifications/NotificationsScreen';
import { emitAppState } from '../support/appState';
import { fromNow, sampleAuction } from '../support/fixtures';
import { settle } from '../support/TestApp';
import { Bidder, createBidLot, OUTBID } from './bidder';
import { RUNNING_FAKE_TIMERS } from './timers';

jest.useFakeTimers(RUNNING_FAKE_TIMERS);

const createUpcomingLot = (startsInMinutes: number) =>
  sampleAuction({
    id: `in-${startsInMinutes}`,
    lotNumber: 100 + startsInMinutes,
    status: 'scheduled',
    startsAt: fromNow(startsInMinutes * MINUTE_MS),
  });

it("reminds of followed starts by the server's clock", async () => {
  const app = new Bidder();
  app.followedLots = [-1, 3, 60].map(createUpcomingLot);
  await app.open();
  expect(app.reminders).toMatchObject([
    { dueInMs: 3 * MINUTE_MS, title: 'Due to open at 09:03' },
    {
      dueInMs: 55 * MINUTE_MS,
      body: expect.stringMatching(
        /^Lot 160 · .+ · Thung Kula Cooperative\n50 t/,
      ),
    },
  ]);
});

it('reminds five minutes before a lot with a bid closes', async () => {
  const app = await new Bidder([createBidLot(1, 30)]).open();
  expect(app.reminders).toMatchObject([
    { dueInMs: 25 * MINUTE_MS, title: 'Closing soon, at 09:30' },
  ]);
});

it('passes a closing reminder again once it is overdue', async () => {
  const app = await new Bidder([createBidLot(1, 6)]).open();
  app.nowMs += 2 * MINUTE_MS;
  await settle(() => jest.advanceTimersByTime(2 * MINUTE_MS));
  expect(app.reminders).toMatchObject([{ dueInMs: -MINUTE_MS }]);
});

it('opens the lot from its reminder', async () => {
  const app = await new Bidder([createBidLot(1, 30)]).open();
  await settle(() => app.device.tapAlert(app.reminders[0].subject));
  expect(app.visits).toEqual([
    { name: 'AuctionDetail', params: { auctionId: 'auction-1' } },
  ]);
});

it('adds the reminder of a first bid without a request', async () => {
  const app = await new Bidder().open();
  const requestCount = app.api.callsTo(auctionRoutes.list).length;
  await app.bidInNewLot(createBidLot(1, 30));
  expect(app.reminders).toHaveLength(1);
  expect(app.api.callsTo(auctionRoutes.list)).toHaveLength(requestCount);
});

it('reschedules nothing when only the position changes', async () => {
  const lot = createBidLot(1, 30);
  const app = await new Bidder([lot]).open();
  app.nowMs += MINUTE_MS;
  await app.changeLot(lot, { myPosition: OUTBID });
  expect(app.device.alerts.setReminders).toHaveBeenCalledTimes(1);
});

it.each([
  ['cancelled', { status: 'cancelled' }],
  ['on hold', { heldAt: fromNow(0) }],
  ['left without the bid', { myPosition: null }],
])('drops the reminder of a lot that is %s', async (_state, changes) => {
  const lot = createBidLot(1, 30);
  const app = await new Bidder([lot]).open();
  await app.changeLot(lot, changes);
  expect(app.reminders).toEqual([]);
});

it('leaves pending reminders alone when the app starts without a connection', async () => {
  const app = new Bidder();
  app.api.timeOut(auctionRoutes.list);
  await app.open();
  expect(app.device.alerts.setReminders).not.toHaveBeenCalled();
});

describe('the exact-alarm permission', () => {
  const OFFER = /Reminders may come late/;

  async function openWithoutPermission() {
    const app = new Bidder([createBidLot(1, 30)]);
    app.device.alerts.getPermissions.mockResolvedValueOnce({
      canAlert: true,
      canScheduleExactly: false,
    });
    return app.open(<NotificationsScreen />);
  }

  it('is offered above the notifications', async () => {
    const app = await openWithoutPermission();
    expect(screen.getByText(OFFER)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Allow in settings'));
    expect(app.device.alerts.openAlarmSettings).toHaveBeenCalled();
  });

  it('applies to the pending reminders once it is granted', async () => {
    const app = await openWithoutPermission();
    await emitAppState('background');
    await emitAppState('active');
    expect(screen.queryByText(OFFER)).toBeNull();
    expect(app.device.alerts.setReminders).toHaveBeenCalledTimes(2);
  });
});
