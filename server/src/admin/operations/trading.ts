import { OPENING_SOON_MINUTES } from '@kwian/core/contract/admin/operations';
import { MINUTE_MS } from '@kwian/core/limits';
import type { QueryContext } from '../../platform/context';

/** Whether an auction is taking bids or is about to open. */
export const isTradingActive = ({ store, clock }: QueryContext): boolean =>
  store.get(
    `SELECT 1 FROM auctions WHERE status = 'live' AND held_at IS NULL
     UNION ALL SELECT 1 FROM auctions INDEXED BY auctions_upcoming WHERE status = 'scheduled' AND starts_at <= ?`,
    clock.now() + OPENING_SOON_MINUTES * MINUTE_MS,
  ) !== undefined;

/** Also requires that no auction is on hold, since an admin may resume it at any moment. */
export const isMarketIdle = (context: QueryContext): boolean =>
  !isTradingActive(context) &&
  !context.store.get("SELECT 1 FROM auctions WHERE status = 'live'");
