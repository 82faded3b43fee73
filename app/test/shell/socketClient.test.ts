import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, expect, it, jest } from '@jest/globals';
import type {
  Acknowledgement,
  ClientToServerEvents,
  ServerToClientEvents,
} from '@kwian/core/contract/events';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { getRetryDelayMs } from '@kwian/core/rules/common/reconnection';
import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';
import { createServices } from '../../src/data/createServices';
import { FakeDevice } from '../support/FakeDevice';
import { fromNow, sampleSession } from '../support/fixtures';

/** @jest-environment node */

const OLD = sampleSession('buyer', 1);
const FRESH = sampleSession('buyer', 2);
const JOIN = ['auction:join', { auctionId: 'lot', batched: true }];

const stops: (() => unknown)[] = [];
afterEach(async () => {
  for (const stop of stops.splice(0)) await stop();
});

/** The real client, connected to a bare Socket.IO server on loopback. */
async function connected() {
  const http = createServer(({ url }, response) => {
    response
      .setHeader('content-type', 'application/json')
      .setHeader('connection', 'close');
    response.end(
      JSON.stringify(
        url === authRoutes.refresh.path ? FRESH : { serverTime: fromNow(0) },
      ),
    );
  });
  const io = new Server<ClientToServerEvents, ServerToClientEvents>(http);
  const server = {
    io,
    goodToken: OLD.accessToken,
    heard: [] as unknown[],
    admit: jest.fn((): Acknowledgement => ({ ok: true })),
  };
  io.use(({ handshake }, next) =>
    next(
      handshake.auth.token === server.goodToken
        ? undefined
        : new Error('unauthorized'),
    ),
  );
  io.on('connection', socket => {
    socket.onAny((name: string, room: unknown) =>
      server.heard.push([name, room]),
    );
    socket.on('auction:join', (_, acknowledge) => acknowledge(server.admit()));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const device = new FakeDevice();
  device.secret = JSON.stringify(OLD);
  const apiUrl = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const services = createServices({ apiUrl, device });
  const stop = services.start();
  stops.push(stop, () => io.close());
  const onJoined = jest.fn();
  const leave = services.realtime.joinAuction('lot', onJoined);
  const joined = (times: number) =>
    waitFor(() => expect(onJoined).toHaveBeenCalledTimes(times));
  await joined(1);
  return { ...services, device, server, leave, joined, stop };
}

it('shares a room between screens, and leaves with the last of them', async () => {
  const { realtime, server, leave } = await connected();
  const second = jest.fn();
  const leaveSecond = realtime.joinAuction('lot', second);
  expect(second).toHaveBeenCalledTimes(1);
  leave();
  realtime.joinAuction('lot', jest.fn())();
  leaveSecond();
  await waitFor(() =>
    expect(server.heard).toEqual([
      JOIN,
      ['auction:leave', { auctionId: 'lot' }],
    ]),
  );
});

it('connects again when Android reopens the app in a process that lived on', async () => {
  const { start, stop, joined } = await connected();
  stop();
  stops.unshift(start());
  await joined(2);
});

it('hands a batch on as single events, in order', async () => {
  const { realtime, server } = await connected();
  const seen: number[] = [];
  realtime.on('auction:changed', ({ seq }) => seen.push(seq));
  server.io.emit('auction:batch', {
    auctionId: 'lot',
    events: [4, 5].map(seq => ({
      name: 'auction:changed',
      payload: { auctionId: 'lot', seq },
    })),
  });
  server.io.emit('auction:changed', { auctionId: 'lot', seq: 6 });
  await waitFor(() => expect(seen).toEqual([4, 5, 6]));
});

it('refreshes its token and rejoins after the server drops and then refuses it', async () => {
  const { device, server, joined } = await connected();
  server.goodToken = FRESH.accessToken;
  server.io.disconnectSockets();
  await joined(2);
  expect(device.secret).toBe(JSON.stringify(FRESH));
  expect(server.heard).toEqual([JOIN, JOIN]);
});

it('knows at once of a lost network, and asks again for a room that it is first refused', async () => {
  const { device, online, realtime, server, joined } = await connected();
  device.hasNetwork.setState(false);
  expect([online.getState(), realtime.connection.getState()]).toEqual([
    false,
    'reconnecting',
  ]);
  server.admit.mockReturnValueOnce({
    ok: false,
    code: 'rate_limited',
    message: 'Wait',
  });
  device.hasNetwork.setState(true);
  await joined(2);
  expect(server.heard).toEqual([JOIN, JOIN, JOIN]);
  expect(online.getState()).toBe(true);
});

it('disconnects at sign-out', async () => {
  const { session, server } = await connected();
  await session.signOut();
  await waitFor(() => expect(server.io.engine.clientsCount).toBe(0));
});

it('waits longer after each failure, up to eight seconds', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const delays = [0, 1, 2, 5000].map(getRetryDelayMs);
  random.mockRestore();
  expect(delays).toEqual([500, 1000, 2000, 8000]);
});
