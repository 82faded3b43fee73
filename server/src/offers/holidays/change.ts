import { commonRefusals } from '@kwian/core/contract/common/refusal';
import {
  MAX_COMING_HOLIDAYS,
  type Holiday,
} from '@kwian/core/contract/offers/holidays';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { bangkokDay } from '@kwian/core/format/time';
import type { Admin } from '../../platform/actor';
import type { WriteContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import {
  findHoliday,
  listUpcomingHolidays,
} from '../schedules/holidayCalendar';

/** Also expires the plans that the day can affect, for `reconcileOffers`. */
function recordHolidayChange(
  context: WriteContext,
  admin: Admin,
  action: 'holiday_added' | 'holiday_removed',
  { day, name }: Holiday,
): void {
  context.store.run(
    `UPDATE schedules SET replan_at = 0
     WHERE skips_holidays AND (state = 'active' OR keeps_runs)
       AND (weekday IS NULL OR weekday = ?)`,
    new Date(day).getUTCDay(),
  );
  recordAdminAction(context, admin, {
    action,
    refId: day,
    note: name,
    facts: { day },
  });
}

export function addHoliday(
  context: WriteContext,
  admin: Admin,
  holiday: Holiday,
): Holiday {
  if (holiday.day < bangkokDay(context.clock.now())) {
    throw cooperativeRefusals.holiday_in_past();
  }
  const listed = findHoliday(context, holiday.day);
  if (listed) throw cooperativeRefusals.holiday_exists(listed.name);
  if (listUpcomingHolidays(context).size >= MAX_COMING_HOLIDAYS) {
    throw cooperativeRefusals.too_many_holidays(MAX_COMING_HOLIDAYS);
  }
  context.store.run(
    'INSERT INTO holidays (day, name) VALUES (@day, @name)',
    holiday,
  );
  recordHolidayChange(context, admin, 'holiday_added', holiday);
  return holiday;
}

export function removeHoliday(
  context: WriteContext,
  admin: Admin,
  day: string,
): void {
  const [holiday] = context.store.runReturning<Holiday>(
    'DELETE FROM holidays WHERE day = ? RETURNING *',
    day,
  );
  if (!holiday) throw commonRefusals.not_found();
  recordHolidayChange(context, admin, 'holiday_removed', holiday);
}
