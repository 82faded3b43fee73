import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { ReadScheduler } from '../../src/platform/http/readScheduler';

afterEach(() => void vi.restoreAllMocks());

test("an account's queue of reads does not hold up another account", async () => {
  const scheduler = new ReadScheduler();
  const order: string[] = [];
  await Promise.all(
    ['busy', 'busy', 'busy', 'other'].map(id =>
      scheduler.schedule(id, () => order.push(id)),
    ),
  );
  expect(order).toEqual(['busy', 'other', 'busy', 'busy']);
});

const blockThread = () =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);

test('a read that is queued behind a slow one waits for a timer', async () => {
  const scheduler = new ReadScheduler();
  const setTimer = vi.spyOn(globalThis, 'setTimeout');
  const slowRead = scheduler.schedule('busy', blockThread);
  const nextRead = scheduler.schedule('busy', () => 'answer');
  await slowRead;
  const [, delayMs] = setTimer.mock.lastCall;
  expect(delayMs).toBeGreaterThanOrEqual(36);
  await nextRead;
});

test('a slow read with none queued behind it starts no cooldown', async () => {
  const setTimer = vi.spyOn(globalThis, 'setTimeout');
  await new ReadScheduler().schedule('account', () => {
    setTimer.mockClear();
    blockThread();
  });
  expect(setTimer).not.toHaveBeenCalled();
});

test('a read that throws rejects, and the next one still runs', async () => {
  const scheduler = new ReadScheduler();
  const results = await Promise.allSettled([
    scheduler.schedule('account', () => JSON.parse('')),
    scheduler.schedule('account', () => 'answer'),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'answer' }]);
});

test("an account's next read waits until an asynchronous one has settled", async () => {
  const scheduler = new ReadScheduler();
  const order: string[] = [];
  await Promise.all([
    scheduler.schedule('account', () =>
      sleep(10).then(() => order.push('first')),
    ),
    scheduler.schedule('account', () => order.push('second')),
  ]);
  expect(order).toEqual(['first', 'second']);
});

test('a refusal that is queued behind another waits for a timer', async () => {
  const scheduler = new ReadScheduler();
  const setTimer = vi.spyOn(globalThis, 'setTimeout');
  await Promise.all([
    scheduler.delayRefusal('busy'),
    scheduler.delayRefusal('busy'),
  ]);
  expect(setTimer).toHaveBeenCalled();
});
