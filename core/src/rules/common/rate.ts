import type { Rate } from '../../contract/admin/rate';
import { DAY_MS } from '../../limits';

/** USD figures are hidden once their rate is more than 24 hours old. */
export const isRateCurrent = (rate: Rate, nowMs: number): boolean =>
  nowMs - Date.parse(rate.fetchedAt) <= DAY_MS;
