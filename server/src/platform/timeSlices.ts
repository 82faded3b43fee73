import { setImmediate } from 'node:timers/promises';

// A longer slice delays incoming bids; a shorter one delays broadcasts and reads.
const MIN_SLICE_MS = 4;
const MAX_SLICE_MS = 16;
const MAX_IO_WAIT_MS = 2;
/** An event-loop iteration that is shorter than this found no I/O to serve. */
const IDLE_ITERATION_MS = 0.04;

/** Does one small piece of work, and returns true if there is more. */
type Step = () => boolean;

// The process has one event loop, so all deferrable work shares one budget.
const pendingSteps = new Set<Step>();
let budgetMs = MIN_SLICE_MS;
let isRefilling = false;
let urgentWork: Promise<unknown> | undefined;

/** Node accepts one connection an iteration, so a single iteration between slices would starve them. */
export async function waitForPendingIo(): Promise<void> {
  const deadlineMs = performance.now() + MAX_IO_WAIT_MS;
  for (let previousMs = performance.now(); previousMs < deadlineMs;) {
    await setImmediate();
    const nowMs = performance.now();
    if (nowMs - previousMs < IDLE_ITERATION_MS) return;
    previousMs = nowMs;
  }
}

async function refillBudget(): Promise<void> {
  isRefilling = true;
  const startMs = performance.now();
  await (pendingSteps.size > 0 ? waitForPendingIo() : setImmediate());
  await urgentWork;
  isRefilling = false;
  // A slice lasts as long as the other work before it, so heavy bidding cannot starve the steps.
  const otherWorkMs = performance.now() - startMs;
  budgetMs = Math.min(Math.max(otherWorkMs, MIN_SLICE_MS), MAX_SLICE_MS);
  if (pendingSteps.size > 0) runSlice();
}

function runSlice(): void {
  const deadlineMs = performance.now() + budgetMs;
  for (const step of pendingSteps) {
    if (performance.now() >= deadlineMs) break;
    // Adding it again moves it to the end, so the steps take turns.
    pendingSteps.delete(step);
    if (step()) pendingSteps.add(step);
  }
  budgetMs = deadlineMs - performance.now();
  if (!isRefilling) void refillBudget();
}

/** Calls `step` until it returns false, in time slices with bids and connections served in between. */
export function runInTimeSlices(step: Step): void {
  if (pendingSteps.size === 0) queueMicrotask(runSlice);
  pendingSteps.add(step);
}

/** Runs `work` as a single step, and settles as it does. */
export const runInNextSlice = <Result>(work: () => Result): Promise<Result> =>
  new Promise(resolve =>
    runInTimeSlices(() => {
      // The inner promise turns an exception into a rejection.
      resolve(new Promise(settle => settle(work())));
      return false;
    }),
  );

/** Delays the next slice until `work` has settled and its callers have been answered. */
export function runBeforeNextSlice(work: Promise<void>): void {
  urgentWork = work.then(() => setImmediate());
}
