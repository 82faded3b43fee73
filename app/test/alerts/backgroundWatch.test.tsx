import { describe, expect, it, jest } from '@jest/globals';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { AlertSettingsRow } from '../../src/presentation/screens/notifications/components/AlertSettingsRow';
import { emitAppState } from '../support/appState';
import { createNotice } from '../support/createNotice';
import { fromNow, sampleNotification } from '../support/fixtures';
import { settle } from '../support/TestApp';
import { Bidder, createBidLot, OUTBID } from './bidder';
import { RUNNING_FAKE_TIMERS } from './timers';

jest.useFakeTimers(RUNNING_FAKE_TIMERS);

const lot = createBidLot(1, 30);
const outbidNotice = sampleNotification(createNotice('outbid', lot.id));
let app: Bidder;

async function openApp(lots = [lot]) {
  app = new Bidder(lots);
  await app.open(<AlertSettingsRow />);
}

function advanceTime(elapsedMs: number) {
  app.nowMs += elapsedMs;
  jest.advanceTimersByTime(elapsedMs);
}

function getSettledTitle() {
  advanceTime(SECOND_MS);
  return app.service.status.title;
}

describe('its status', () => {
  it('leads with the lot that needs a bid, and lists the others', async () => {
    await openApp([lot, { ...createBidLot(2, 45), myPosition: OUTBID }]);
    expect(app.service.status).toMatchObject({
      title: 'Outbid · closes 09:45',
      body: expect.stringMatching(
        /^Lot 2 .+\n\nWinning 30 t · closes 09:30\nLot 1 /,
      ),
      subject: { refId: 'auction-2' },
    });
  });

  it('ends on the last of a burst of changes, without showing each', async () => {
    await openApp();
    await settle(() =>
      Promise.all(
        [20, 10, 0].map(winningT =>
          app.changeLot(lot, { myPosition: { ...OUTBID, winningT } }),
        ),
      ),
    );
    expect(getSettledTitle()).toBe('Outbid · closes 09:30');
    expect(app.service.show.mock.calls.length).toBeLessThan(4);
  });

  it('stays with a lot on hold past its end', async () => {
    await openApp();
    await app.changeLot(lot, { heldAt: fromNow(0) });
    advanceTime(HOUR_MS);
    expect(getSettledTitle()).toBe('Winning 30 t · on hold');
  });

  it('calls a position last known while the socket is down', async () => {
    await openApp();
    await app.setOnline(false);
    expect(getSettledTitle()).toBe('Last known: Winning 30 t · closes 09:30');
  });
});

describe('it starts', () => {
  it('once a lot with a bid closes within the hour', async () => {
    await openApp([createBidLot(1, 61)]);
    expect(app.service.status).toBeNull();
    advanceTime(MINUTE_MS);
    expect(app.service.status).not.toBeNull();
  });

  it('only in the foreground, as Android requires', async () => {
    await openApp([createBidLot(1, 61)]);
    await emitAppState('background');
    advanceTime(MINUTE_MS);
    expect(app.service.status).toBeNull();
    await emitAppState('active');
    expect(app.service.status).not.toBeNull();
  });
});

describe('it stops', () => {
  it.each([
    ['when the lot closes', () => app.changeLot(lot, { status: 'closed' })],
    ['15 minutes after an unreported close', () => advanceTime(45 * MINUTE_MS)],
    ['on its Stop action', () => app.service.pressStop()],
    ['at sign-out', () => app.services.session.signOut()],
  ])('%s', async (_when, act) => {
    await openApp();
    expect(app.service.status).not.toBeNull();
    await act();
    expect(app.service.status).toBeNull();
  });

  it('after three hours in the background, though a lot is still open', async () => {
    await openApp();
    await emitAppState('background');
    expect(app.service.status).not.toBeNull();
    app.service.getBackgroundDurationMs.mockReturnValue(3 * HOUR_MS);
    advanceTime(MINUTE_MS);
    expect(app.service.status).toBeNull();
  });

  it('on Stop until the buyer bids in another lot', async () => {
    await openApp();
    app.service.pressStop();
    await app.changeLot(lot, { myPosition: OUTBID });
    expect(app.service.status).toBeNull();
    await app.bidInNewLot(createBidLot(2, 45));
    expect(app.service.status).not.toBeNull();
  });

  it('for good when its switch is turned off', async () => {
    await openApp();
    await settle(() =>
      fireEvent.press(screen.getByText('Alerts on this phone')),
    );
    await settle(() =>
      fireEvent(screen.getByRole('switch'), 'valueChange', false),
    );
    expect(app.service.status).toBeNull();

    screen.unmount();
    const { stored } = app.device;
    app = new Bidder([lot]);
    stored.forEach((value, key) => app.device.stored.set(key, value));
    await app.open();
    expect(app.service.show).not.toHaveBeenCalled();
  });
});

describe('after Android has unmounted the app', () => {
  const stopServices = jest.fn();

  async function openAndUnmount(lots = [lot]) {
    app = new Bidder(lots);
    const { start } = app.services;
    stopServices.mockClear();
    app.services.start = jest.fn(() => {
      start();
      return stopServices;
    });
    await app.open();
    await emitAppState('background');
    screen.unmount();
  }

  it('still raises alerts', async () => {
    await openAndUnmount();
    await app.emit('notification:new', outbidNotice);
    expect(app.device.tray.size).toBe(1);
  });

  it('still follows the position', async () => {
    await openAndUnmount();
    await app.changeLot(lot, { myPosition: OUTBID });
    expect(getSettledTitle()).toBe('Outbid · closes 09:30');
  });

  it('corrects a position that changed while the socket was down', async () => {
    await openAndUnmount();
    await app.setOnline(false);
    app.bidLots = [{ ...lot, myPosition: OUTBID, seq: lot.seq + 1 }];
    await app.setOnline(true);
    expect(getSettledTitle()).toMatch(/^Last known/);
    await settle(() => advanceTime(30 * SECOND_MS));
    expect(getSettledTitle()).toBe('Outbid · closes 09:30');
  });

  it('keeps the services running until the lot closes', async () => {
    await openAndUnmount();
    expect(stopServices).not.toHaveBeenCalled();
    await app.changeLot(lot, { status: 'closed' });
    advanceTime(MINUTE_MS);
    expect(stopServices).toHaveBeenCalledTimes(1);
  });

  it('raises the result that follows the close', async () => {
    await openAndUnmount();
    await app.changeLot(lot, { status: 'closed' });
    await app.emit('notification:new', sampleNotification(createNotice('won')));
    expect(app.device.tray.size).toBe(1);
  });

  it('stops the services at once if there is nothing to watch', async () => {
    await openAndUnmount([]);
    expect(stopServices).toHaveBeenCalledTimes(1);
  });

  it('starts nothing twice when the app is reopened', async () => {
    await openAndUnmount();
    await app.open();
    await app.emit('notification:new', outbidNotice);
    expect(app.services.start).toHaveBeenCalledTimes(1);
    expect(app.device.alerts.show).toHaveBeenCalledTimes(1);
  });
});
