import { afterAll, afterEach, jest } from '@jest/globals';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

configure({ asyncUtilTimeout: 20_000 });

// Ahead of the library's own clean-up, which first lets a list's timers fire outside `act`.
afterEach(cleanup);

notifyManager.setScheduler(notify => void Promise.resolve().then(notify));
notifyManager.setNotifyFunction(notify => void act(notify));

// The cache's timers run for days, and would keep Jest from exiting.
const cacheTimers: ReturnType<typeof setTimeout>[] = [];
timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(() => callback(), delayMs);
    cacheTimers.push(timer);
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(() => callback(), delayMs),
  clearInterval: timer => clearInterval(timer),
});
afterAll(() => cacheTimers.forEach(timer => clearTimeout(timer)));
