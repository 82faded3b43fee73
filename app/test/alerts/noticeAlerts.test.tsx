import { describe, expect, it, jest } from '@jest/globals';
import {
  notificationRoutes,
  type Notice,
} from '@kwian/core/contract/services/notifications';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { createNotice } from '../support/createNotice';
import { deferred } from '../support/deferred';
import { page, sampleNotification } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';
import { RUNNING_FAKE_TIMERS } from './timers';

jest.useFakeTimers(RUNNING_FAKE_TIMERS);

let lastId = 0;

const createNotification = (
  type: Notice['type'],
  lotNumber: number,
  refId = `auction-${lotNumber}`,
) =>
  sampleNotification(createNotice(type, refId, { lotNumber }), {
    id: String(++lastId),
  });

const listShown = (app: TestApp) =>
  [...app.device.tray.values()].map(
    ({ subject }) => `${subject.type} ${subject.refId}`,
  );

async function startApp(existing = []) {
  const app = new TestApp();
  app.api.answer(notificationRoutes.list, page(existing));
  await app.show(<></>);
  return app;
}

async function reconnect(app: TestApp) {
  await app.setOnline(false);
  await app.setOnline(true);
}

describe('a notice from the socket', () => {
  it('raises no alert for the auction on screen', async () => {
    const app = new TestApp();
    app.device.tapAlert({ type: 'starting', refId: 'auction-1' });
    await app.launch(BuyerApp);
    await app.emit('notification:new', createNotification('outbid', 1));
    await app.emit('notification:new', createNotification('outbid', 2));
    expect(listShown(app)).toEqual(['outbid auction-2']);
  });

  it.each<[Notice['type'], string]>([
    ['won', 'order-1'],
    ['lost', 'auction-1'],
    ['auction_cancelled', 'auction-1'],
  ])(
    "of type %s replaces only its own lot's outbid alert",
    async (type, refId) => {
      const app = await startApp();
      await app.emit('notification:new', createNotification('outbid', 2));
      await app.emit('notification:new', createNotification('outbid', 1));
      await app.emit('notification:new', createNotification(type, 1, refId));
      expect(listShown(app)).toEqual(['outbid auction-2', `${type} ${refId}`]);
    },
  );

  it('keeps an alert for each order won in one lot', async () => {
    const app = await startApp();
    await app.emit('notification:new', createNotification('won', 1, 'order-1'));
    await app.emit('notification:new', createNotification('won', 1, 'order-2'));
    expect(listShown(app)).toEqual(['won order-1', 'won order-2']);
  });

  it('alerts an admin too', async () => {
    const app = new TestApp({ role: 'admin' });
    await app.launch(BuyerApp);
    await app.emit(
      'notification:new',
      createNotification('auction_cancelled', 1),
    );
    expect(app.device.alerts.enable).toHaveBeenCalled();
    expect(listShown(app)).toHaveLength(1);
  });
});

describe('a reconnection', () => {
  it('raises the unread notices that were missed, and none from before the start', async () => {
    const app = await startApp([createNotification('outbid', 1)]);
    app.api.answer(
      notificationRoutes.list,
      page([
        { ...createNotification('outbid', 3), read: true },
        createNotification('outbid', 2),
      ]),
    );
    await reconnect(app);
    expect(listShown(app)).toEqual(['outbid auction-2']);
  });

  it('makes one request, for what followed the last notice received', async () => {
    const app = await startApp();
    const received = createNotification('outbid', 1);
    await app.emit('notification:new', received);
    await reconnect(app);
    expect(app.api.callsTo(notificationRoutes.list).slice(1)).toEqual([
      { query: { after: received.id, limit: 20 } },
    ]);
  });

  it('raises a missed result without the outbid that came before it', async () => {
    const app = await startApp();
    app.api.answer(
      notificationRoutes.list,
      page([
        createNotification('won', 1, 'order-1'),
        createNotification('outbid', 1),
      ]),
    );
    await reconnect(app);
    expect(app.device.alerts.show).toHaveBeenCalledTimes(1);
    expect(listShown(app)).toEqual(['won order-1']);
  });

  it('does not let a slow response replace newer news from the socket', async () => {
    const app = await startApp();
    const response = deferred<never>();
    app.api.respond(notificationRoutes.list, () => response.promise);
    await reconnect(app);
    await app.emit('notification:new', createNotification('lost', 1));
    await settle(() =>
      response.resolve(page([createNotification('outbid', 1)])),
    );
    expect(listShown(app)).toEqual(['lost auction-1']);
  });

  it('asks again from the same cursor if the request fails', async () => {
    const known = createNotification('starting', 1);
    const app = await startApp([known]);
    app.api.timeOut(notificationRoutes.list);
    await reconnect(app);
    await app.emit('notification:new', createNotification('outbid', 2));
    app.api.respond(notificationRoutes.list, ({ query }) =>
      page(query.after === known.id ? [createNotification('outbid', 1)] : []),
    );
    await settle(() => jest.advanceTimersByTime(6_000));
    expect(listShown(app)).toContain('outbid auction-1');
  });
});
