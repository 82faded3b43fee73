import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import type { ScheduleState } from '@kwian/core/contract/schedules';
import type { Seller } from '../actor';
import type { Market } from '../market';
import { planRuns } from './plan';
import { findSchedule, ownSchedule, type ScheduleRow } from './rows';
import { suspendRun, unopenedRuns } from './runs';

/** Pauses, resumes or ends a schedule. Asking for the state that it has changes nothing. */
export function moveSchedule(
  market: Market,
  seller: Seller,
  id: string,
  state: ScheduleState,
): ScheduleRow {
  return market.store.transaction(() => {
    const schedule = ownSchedule(market, seller, id);
    if (schedule.state === state) return schedule;
    if (schedule.state === 'ended') throw offerRefusals.schedule_ended();
    market.store.run('UPDATE schedules SET state = ? WHERE id = ?', state, id);
    if (state === 'active') {
      planRuns(market, id);
    } else {
      for (const run of unopenedRuns(market, id))
        suspendRun(market, run, state);
    }
    market.publisher.changed(
      { cooperativeId: seller.cooperativeId },
      'schedules',
      'offers',
    );
    return findSchedule(market, id);
  });
}
