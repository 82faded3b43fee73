import { afterAll, beforeEach, jest } from '@jest/globals';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

configure({ asyncUtilTimeout: 20_000 });

// Lists and navigators run on real timers here, so they may also render between two steps of a test.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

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
