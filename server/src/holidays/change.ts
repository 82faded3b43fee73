import {
  MAX_COMING_HOLIDAYS,
  type Holiday,
} from '@kwian/core/contract/holidays';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { bangkokDay } from '@kwian/core/format/time';
import type { Admin } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { observeHolidays } from '../schedules/observeHolidays';
import { comingHolidays } from '../schedules/holidayCalendar';

function takeEffect(
  market: Market,
  admin: Admin,
  action: 'holiday_added' | 'holiday_removed',
  { day, name }: Holiday,
): void {
  observeHolidays(market);
  recordAdminAction(market, admin, {
    action,
    refId: day,
    note: name,
    facts: { day },
  });
  market.publisher.changed('everyone', 'holidays');
}

export function addHoliday(
  market: Market,
  admin: Admin,
  holiday: Holiday,
): Holiday {
  const { store, clock } = market;
  return store.transaction(() => {
    if (holiday.day < bangkokDay(clock.now())) {
      throw cooperativeRefusals.holiday_in_past();
    }
    const listed = store.get<Holiday>(
      'SELECT * FROM holidays WHERE day = ?',
      holiday.day,
    );
    if (listed) throw cooperativeRefusals.holiday_exists(listed.name);
    if (comingHolidays(market).size >= MAX_COMING_HOLIDAYS) {
      throw cooperativeRefusals.too_many_holidays(MAX_COMING_HOLIDAYS);
    }
    store.run('INSERT INTO holidays (day, name) VALUES (@day, @name)', holiday);
    takeEffect(market, admin, 'holiday_added', holiday);
    return holiday;
  });
}

export function removeHoliday(market: Market, admin: Admin, day: string): void {
  market.store.transaction(() => {
    const holiday = market.store.get<Holiday>(
      'DELETE FROM holidays WHERE day = ? RETURNING *',
      day,
    );
    if (!holiday) throw commonRefusals.not_found();
    takeEffect(market, admin, 'holiday_removed', holiday);
  });
}
