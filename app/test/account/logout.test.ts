import { expect, it } from '@jest/globals';
import { TokenSession } from '../../src/data/session/TokenSession';
import { Unreachable } from '../../src/domain/api';
import { FakeDevice } from '../support/FakeDevice';
import { sampleSession } from '../support/fixtures';

const BUYER = sampleSession('buyer', 1);
const flushPromises = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

async function launch(device: FakeDevice, isOnline: boolean) {
  const server = { isOnline, loggedOutTokens: [] };
  const session = new TokenSession(device, ({ data }) => {
    if (!server.isOnline) return Promise.reject(new Unreachable());
    server.loggedOutTokens.push(data.refreshToken);
    return Promise.resolve();
  });
  await session.restore();
  await flushPromises();
  return { device, server, session };
}

async function signOutOffline() {
  const app = await launch(new FakeDevice(), false);
  await app.session.open(Promise.resolve(BUYER));
  await app.session.signOut();
  return app;
}

it('ends the session on the server when the signal returns, then forgets its token', async () => {
  const { device, server, session } = await signOutOffline();
  server.isOnline = true;
  session.sendPendingLogouts();
  await flushPromises();
  expect(server.loggedOutTokens).toEqual([BUYER.refreshToken]);
  expect(device.secret).toBeNull();
});

it('ends it after a restart, without signing the user back in', async () => {
  const { server, session } = await launch(
    (await signOutOffline()).device,
    true,
  );
  expect(server.loggedOutTokens).toEqual([BUYER.refreshToken]);
  expect(session.state.getState().status).toBe('signedOut');
});

it("leaves the next user's session alone", async () => {
  const { device, session } = await signOutOffline();
  const admin = sampleSession('admin', 2);
  await session.open(Promise.resolve(admin));
  const { server } = await launch(device, true);
  expect(server.loggedOutTokens).toEqual([BUYER.refreshToken]);
  expect(JSON.parse(device.secret)).toEqual(admin);
});

it('logs out the session that a password change replaces', async () => {
  const { server, session } = await launch(new FakeDevice(), true);
  await session.open(Promise.resolve(BUYER));
  await session.open(Promise.resolve(sampleSession('buyer', 2)));
  expect(server.loggedOutTokens).toEqual([BUYER.refreshToken]);
});
