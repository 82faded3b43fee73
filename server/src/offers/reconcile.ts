import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { cancelAuction } from '../auctions/cancel';
import type { AuctionContext } from '../auctions/context';
import type { AuctionRow } from '../auctions/queries/reading';
import type { QueryContext } from '../platform/context';
import { notifyCalledOff } from './publishing/announcements';
import { syncRuns } from './schedules/syncRuns';

/** Cancels one announced offer of a suspended cooperative. Returns false if there is none. */
function cancelNextSuspendedOffer(context: AuctionContext): boolean {
  const row = context.store.get<AuctionRow>(
    `SELECT a.* FROM cooperatives c CROSS JOIN auctions a ON a.cooperative_id = c.id
     WHERE c.suspended_at IS NOT NULL
       AND a.status = 'scheduled' AND a.ends_at > ? AND a.schedule_id IS NULL`,
    context.clock.now(),
  );
  if (!row) return false;
  context.store.transaction(() => {
    cancelAuction(context, row.id, 'cooperative_suspended');
    notifyCalledOff(context, row);
  });
  return true;
}

/** Schedules whose plan has expired, was made by a clock that ran ahead, or lost its symbol. */
const findStaleSchedules = (context: QueryContext): { id: string }[] =>
  context.store.all(
    `SELECT id FROM schedules WHERE replan_at <= @now
     UNION ALL
     SELECT id FROM schedules WHERE planned_at > @now
     UNION ALL
     SELECT id FROM schedules WHERE state IN ('active', 'paused')
       AND symbol_id IN (SELECT id FROM symbols WHERE retired_at IS NOT NULL)`,
    { now: context.clock.now() },
  );

/**
 * Brings announced lots in line with the clock, holidays, retired symbols and suspensions.
 * One change can reach hundreds of schedules, so each has its own transaction and bids run
 * between them. A job repeats this, which finishes whatever a restart interrupted.
 */
export async function reconcileOffers(context: AuctionContext): Promise<void> {
  while (cancelNextSuspendedOffer(context)) await yieldToRequests();
  for (const { id } of findStaleSchedules(context)) {
    syncRuns(context, id);
    await yieldToRequests();
  }
}

/** Commits `change` with its Idempotency-Key, and resolves once the announced lots have followed it. */
export async function commitAndReconcile<Result>(
  context: AuctionContext,
  recordKey: () => void,
  change: () => Result,
): Promise<Result> {
  const result = context.store.transaction(() => {
    recordKey();
    return change();
  });
  await reconcileOffers(context);
  return result;
}
