import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { listHolidays } from '../schedules/holidayCalendar';
import { addHoliday, removeHoliday } from './change';

export const holidayHandlers: Handler<AuctionContext>[] = [
  handle(holidayRoutes.list, (context, { query }) =>
    listHolidays(context, query),
  ),
  handle(holidayRoutes.add, (context, { actor, body }) =>
    addHoliday(context, actor, body),
  ),
  handle(holidayRoutes.remove, (context, { actor, params }) =>
    removeHoliday(context, actor, params.day),
  ),
];
