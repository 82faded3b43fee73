import { holidayRoutes } from '@kwian/core/contract/holidays';
import { handle, type Handler } from '../http/handler';
import { addHoliday, removeHoliday } from './change';
import { listHolidays } from '../schedules/holidayCalendar';

export const holidayHandlers: Handler[] = [
  handle(holidayRoutes.list, (market, { query }) =>
    listHolidays(market, query),
  ),
  handle(holidayRoutes.add, (market, { actor, body }) =>
    addHoliday(market, actor, body),
  ),
  handle(holidayRoutes.remove, (market, { actor, params }) =>
    removeHoliday(market, actor, params.day),
  ),
];
