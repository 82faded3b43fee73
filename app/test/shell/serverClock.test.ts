import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { HOUR_MS } from '@kwian/core/limits';
import { createServerClock } from '../../src/data/network/serverClock';
import { NOW_MS } from '../support/fixtures';

beforeEach(() => void jest.useFakeTimers({ now: Date.parse('2019-05-05') }));
afterEach(() => void jest.useRealTimers());

function market() {
  const server = { nowMs: NOW_MS, outMs: 100, backMs: 100, answers: true };
  const pass = (ms: number) => {
    server.nowMs += ms;
    jest.advanceTimersByTime(ms);
  };
  const clock = createServerClock(() => {
    pass(server.outMs);
    const read = server.nowMs;
    pass(server.backMs);
    return server.answers
      ? Promise.resolve(read)
      : Promise.reject(new Error('timeout'));
  });
  return { server, pass, clock };
}

it("keeps the server's time, round trip allowed for, when the phone's date is wrong or changes", async () => {
  const { server, pass, clock } = market();
  await clock.sync();
  jest.setSystemTime(Date.parse('2031-01-01'));
  pass(5000);
  expect(clock.now()).toBe(server.nowMs);
});

it('is not blunted by a slow, lopsided answer, nor by none', async () => {
  const { server, clock } = market();
  await clock.sync();
  server.backMs = 6000;
  await clock.sync();
  server.answers = false;
  await clock.sync();
  expect(clock.now()).toBe(server.nowMs);
});

it('catches up after a sleep, even on a slower link', async () => {
  const { server, clock } = market();
  await clock.sync();
  Object.assign(server, {
    nowMs: server.nowMs + HOUR_MS,
    outMs: 900,
    backMs: 900,
  });
  await clock.sync();
  expect(clock.now()).toBe(server.nowMs);
});
