import { commonRefusals } from '@kwian/core/contract/common/refusal';
import {
  MAX_COMING_HOLIDAYS,
  type Holiday,
} from '@kwian/core/contract/offers/holidays';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { bangkokDay } from '@kwian/core/format/time';
import type { AuctionContext } from '../../auctions/context';
import type { Admin } from '../../platform/actor';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { comingHolidays } from '../schedules/holidayCalendar';
import { observeHolidays } from '../schedules/observeHolidays';

function takeEffect(
  context: AuctionContext,
  admin: Admin,
  action: 'holiday_added' | 'holiday_removed',
  { day, name }: Holiday,
): void {
  observeHolidays(context);
  recordAdminAction(context, admin, {
    action,
    refId: day,
    note: name,
    facts: { day },
  });
}

export function addHoliday(
  context: AuctionContext,
  admin: Admin,
  holiday: Holiday,
): Holiday {
  const { store, clock } = context;
  return store.transaction(() => {
    if (holiday.day < bangkokDay(clock.now())) {
      throw cooperativeRefusals.holiday_in_past();
    }
    const listed = store.get<Holiday>(
      'SELECT * FROM holidays WHERE day = ?',
      holiday.day,
    );
    if (listed) throw cooperativeRefusals.holiday_exists(listed.name);
    if (comingHolidays(context).size >= MAX_COMING_HOLIDAYS) {
      throw cooperativeRefusals.too_many_holidays(MAX_COMING_HOLIDAYS);
    }
    store.run('INSERT INTO holidays (day, name) VALUES (@day, @name)', holiday);
    takeEffect(context, admin, 'holiday_added', holiday);
    return holiday;
  });
}

export function removeHoliday(
  context: AuctionContext,
  admin: Admin,
  day: string,
): void {
  context.store.transaction(() => {
    const [holiday] = context.store.runReturning<Holiday>(
      'DELETE FROM holidays WHERE day = ? RETURNING *',
      day,
    );
    if (!holiday) throw commonRefusals.not_found();
    takeEffect(context, admin, 'holiday_removed', holiday);
  });
}
