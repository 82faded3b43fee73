/** Fake timers that also advance by themselves, so that `settle` works and a test can jump ahead. */
export const RUNNING_FAKE_TIMERS = {
  advanceTimers: 1,
  doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
};
