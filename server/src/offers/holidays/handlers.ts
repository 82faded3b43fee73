import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { commitAndReconcile } from '../reconcile';
import { listHolidays } from '../schedules/holidayCalendar';
import { addHoliday, removeHoliday } from './change';

export const holidayHandlers: Handler<AuctionContext>[] = [
  handle(holidayRoutes.list, (context, { query }) =>
    listHolidays(context, query),
  ),
  handle(
    holidayRoutes.add,
    (context, { actor, body, recordKey }) =>
      commitAndReconcile(context, recordKey, () =>
        addHoliday(context, actor, body),
      ),
    (_context, { body }) => body,
  ),
  handle(holidayRoutes.remove, (context, { actor, params, recordKey }) =>
    commitAndReconcile(context, recordKey, () =>
      removeHoliday(context, actor, params.day),
    ),
  ),
];
