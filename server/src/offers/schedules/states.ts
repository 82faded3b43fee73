import type { ScheduleState } from '@kwian/core/contract/offers/schedules';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import type { AuctionContext } from '../../auctions/context';
import type { Seller } from '../../platform/actor';
import { requireUnsuspended } from '../publishing/commitments';
import { findOwnSchedule, findSchedule, type ScheduleRow } from './rows';
import { syncRuns } from './syncRuns';

/** Pauses, resumes or ends a schedule. Asking for the state that it has changes nothing. */
export function moveSchedule(
  context: AuctionContext,
  seller: Seller,
  id: string,
  state: ScheduleState,
): ScheduleRow {
  return context.store.transaction(() => {
    const schedule = findOwnSchedule(context, seller, id);
    if (schedule.state === state) return schedule;
    if (schedule.state === 'ended') throw offerRefusals.schedule_ended();
    if (state === 'active') requireUnsuspended(context, seller);
    context.store.run('UPDATE schedules SET state = ? WHERE id = ?', state, id);
    syncRuns(context, id);
    return findSchedule(context, id);
  });
}
