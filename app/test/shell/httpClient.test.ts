import { describe, expect, it, jest } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import axios, { type InternalAxiosRequestConfig as Request } from 'axios';
import { createServices } from '../../src/data/createServices';
import { Refused, Unreachable } from '../../src/domain/api';
import { deferred } from '../support/deferred';
import { FakeDevice } from '../support/FakeDevice';
import { sampleSession } from '../support/fixtures';

type Reply = [status: number, data: unknown, type?: string];

const OLD = sampleSession('buyer', 1);
const FRESH = sampleSession('buyer', 2);
const OK: Reply = [200, { count: 3 }];
const UNAUTHORIZED: Reply = [401, { code: 'unauthorized', message: 'Sign in' }];
const timeOut = () => Promise.reject(new Error('timeout'));
const aMoment = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** The real services, signed in with an expired token, over a wire that the test scripts. */
async function signedIn() {
  const sent: Request[] = [];
  const wire = {
    refresh: jest.fn((): Reply | Promise<Reply> => [200, FRESH]),
    other: jest.fn(({ headers }: Request): Reply | Promise<Reply> =>
      headers.Authorization === `Bearer ${FRESH.accessToken}`
        ? OK
        : UNAUTHORIZED,
    ),
  };
  axios.defaults.adapter = async config => {
    sent.push(config);
    const [status, data, type = 'application/json'] = await (config.url ===
    authRoutes.refresh.path
      ? wire.refresh()
      : wire.other(config));
    return {
      status,
      statusText: '',
      data,
      config,
      headers: { 'content-type': type },
    };
  };
  const device = new FakeDevice();
  const services = createServices({ apiUrl: 'http://127.0.0.1', device });
  await services.session.open(Promise.resolve(OLD));
  return {
    ...services,
    device,
    wire,
    sent,
    ask: () => services.api.call(notificationRoutes.unreadCount, {}),
    async state() {
      await aMoment();
      return services.session.state.getState();
    },
  };
}

describe('an expired token', () => {
  it('is refreshed once for simultaneous requests, and kept in the vault only', async () => {
    const { ask, wire, device } = await signedIn();
    expect(await Promise.all([ask(), ask(), ask()])).toEqual([
      OK[1],
      OK[1],
      OK[1],
    ]);
    expect(wire.refresh).toHaveBeenCalledTimes(1);
    expect(device.secret).toBe(JSON.stringify(FRESH));
    expect(device.stored.size).toBe(0);
  });

  it('is not refreshed again for a 401 that arrives late', async () => {
    const { ask, wire } = await signedIn();
    const slow = deferred<Reply>();
    wire.other.mockReturnValueOnce(slow.promise);
    const late = ask();
    await ask();
    slow.resolve(UNAUTHORIZED);
    expect(await late).toEqual(OK[1]);
    expect(wire.refresh).toHaveBeenCalledTimes(1);
  });

  it('has a bid sent again under the same key, in the chosen language', async () => {
    const { api, language, sent } = await signedIn();
    language.choose('th');
    await api.call(auctionRoutes.bid, {
      params: { id: 'lot' },
      body: { priceTHB: 15_000, qtyT: 5 },
      idempotencyKey: 'key',
    });
    const bid = {
      headers: { 'Idempotency-Key': 'key', 'Accept-Language': 'th' },
    };
    expect(
      sent.filter(({ url }) => url === '/auctions/lot/bids'),
    ).toMatchObject([bid, bid]);
  });

  it.each(['refresh', 'other'] as const)(
    'ends the session on a further 401 (%s)',
    async refusing => {
      const app = await signedIn();
      app.wire[refusing].mockReturnValue(UNAUTHORIZED);
      await expect(app.ask()).rejects.toBeInstanceOf(Refused);
      expect(await app.state()).toEqual({
        status: 'signedOut',
        byServer: true,
        keepsDrafts: true,
      });
      expect(app.wire.refresh).toHaveBeenCalledTimes(1);
      expect(app.device.secret).toBeNull();
    },
  );

  it('deletes the drafts of an account that was closed', async () => {
    const app = await signedIn();
    await app.session.state.getState().storage.setItem('drafts', '{}');
    app.wire.refresh.mockReturnValue([
      401,
      {
        code: 'unauthorized',
        message: 'Sign in',
        details: { cause: 'account_closed' },
      },
    ]);
    await expect(app.ask()).rejects.toBeInstanceOf(Refused);
    await aMoment();
    expect(app.device.stored.size).toBe(0);
  });

  it.each<[string, () => Reply | Promise<Reply>]>([
    ['a timeout', timeOut],
    ['a 500', () => [500, { code: 'internal', message: 'Sorry' }]],
    ['a rate limit', () => [429, { code: 'rate_limited', message: 'Wait' }]],
    ["a hotspot's own 401", () => [401, '<html>', 'text/html']],
  ])('signs nobody out when its refresh meets %s', async (_, fault) => {
    const app = await signedIn();
    app.wire.refresh.mockImplementationOnce(fault);
    await expect(app.ask()).rejects.toThrow();
    expect(await app.state()).toMatchObject({ status: 'signedIn' });
    expect(await app.ask()).toEqual(OK[1]);
  });
});

describe('signing out', () => {
  it('is not undone by a refresh that was under way', async () => {
    const app = await signedIn();
    const refresh = deferred<Reply>();
    app.wire.refresh.mockReturnValue(refresh.promise);
    const asked = app.ask();
    await aMoment();
    await app.session.signOut();
    refresh.resolve([200, FRESH]);
    await expect(asked).rejects.toThrow();
    expect(app.device.secret).not.toContain('accessToken');
  });

  it("never lets one user's request be resent as the next user", async () => {
    const app = await signedIn();
    const slow = deferred<Reply>();
    app.wire.other.mockReturnValueOnce(slow.promise);
    const asked = app.ask();
    await aMoment();
    await app.session.signOut();
    await app.session.open(Promise.resolve(sampleSession('admin', 2)));
    slow.resolve(UNAUTHORIZED);
    await expect(asked).rejects.toBeInstanceOf(Refused);
  });

  it('works without a signal, drops a late write, and keeps only the language', async () => {
    const app = await signedIn();
    const state = await app.state();
    if (state.status !== 'signedIn') throw new Error('Not signed in');
    app.language.choose('th');
    await state.storage.setItem('cache', 'orders');
    app.wire.other.mockImplementation(timeOut);
    await app.session.signOut();
    await state.storage.setItem('drafts', 'offer');
    expect([...app.device.stored]).toEqual([['language', 'th']]);
    expect(JSON.parse(app.device.secret)).toEqual({
      pendingLogouts: [OLD.refreshToken],
    });
    expect(app.device.alerts.clear).toHaveBeenCalled();
    expect(app.sent).toMatchObject([{ url: authRoutes.logout.path }]);
  });
});

describe('reachability', () => {
  it.each<[string, () => Reply | Promise<Reply>]>([
    ['a timeout', timeOut],
    ["a proxy's 502", () => [502, 'Bad Gateway', 'text/plain']],
    ["a proxy's 504 in JSON", () => [504, { message: 'Timed out' }]],
    ['a Wi-Fi login page', () => [200, '<html>', 'text/html; charset=utf-8']],
  ])('counts %s as offline until the next answer', async (_, fault) => {
    const { ask, wire, online } = await signedIn();
    wire.other.mockImplementationOnce(fault);
    await expect(ask()).rejects.toBeInstanceOf(Unreachable);
    expect(online.getState()).toBe(false);
    await ask();
    expect(online.getState()).toBe(true);
  });

  it('ignores the timeout of a request that a later one has overtaken', async () => {
    const { ask, wire, online } = await signedIn();
    const lost = deferred<void>();
    wire.other.mockReturnValueOnce(lost.promise.then(timeOut));
    const early = ask();
    await ask();
    lost.resolve();
    await expect(early).rejects.toBeInstanceOf(Unreachable);
    expect(online.getState()).toBe(true);
  });
});
