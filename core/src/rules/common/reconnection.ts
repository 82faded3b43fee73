import { SECOND_MS } from '../../limits';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8 * SECOND_MS;
export const MAX_BACKGROUND_REFETCH_DELAY_MS = 20 * SECOND_MS;

// After a restart every phone returns at once, so both delays are spread at random.

/** Doubles with each failure. */
export const getRetryDelayMs = (failureCount: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** failureCount, LONGEST_RETRY_MS) *
  (0.5 + Math.random() / 2);

/** For the answers that are not on screen. It starts after the other phones have fetched theirs that are. */
export const getBackgroundRefetchDelayMs = (): number =>
  MAX_BACKGROUND_REFETCH_DELAY_MS * (0.5 + Math.random() / 2);

/** Between the attempts of a query that failed for a temporary cause. */
export const QUERY_RETRY_INTERVAL_MS = 5 * SECOND_MS;

export const isTemporaryStatus = (status: number): boolean =>
  status >= 500 || status === 429;
