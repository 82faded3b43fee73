export type EnqueueTask = (task: () => Promise<unknown>) => Promise<void>;

/** notifee runs calls on a thread pool, so without a queue a removal could overtake what it removes. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return async task => {
    lastTask = lastTask.then(task, task);
    await lastTask;
  };
}
