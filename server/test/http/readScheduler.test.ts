import { afterEach, expect, test, vi } from 'vitest';
import { ReadScheduler } from '../../src/platform/http/readScheduler';

afterEach(() => void vi.useRealTimers());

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

test('after a slow read, its account waits four times as long', async () => {
  vi.useFakeTimers();
  const scheduler = new ReadScheduler();
  const nextRead = vi.fn();
  void scheduler.schedule('busy', () => vi.advanceTimersByTime(20));
  void scheduler.schedule('busy', nextRead);
  await vi.advanceTimersToNextTimerAsync();
  await vi.advanceTimersByTimeAsync(50);
  expect(nextRead).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(60);
  expect(nextRead).toHaveBeenCalled();
});

test('a read that throws rejects, and the next one still runs', async () => {
  const scheduler = new ReadScheduler();
  const results = await Promise.allSettled([
    scheduler.schedule('account', () => JSON.parse('')),
    scheduler.schedule('account', () => 'answer'),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'answer' }]);
});
