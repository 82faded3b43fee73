import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { listSchedules, toScheduleDetail } from './reading';
import { findOwnSchedule } from './rows';
import { editSchedule, publishSchedule } from './save';
import { moveSchedule } from './states';

export const scheduleHandlers: Handler<AuctionContext>[] = [
  handle(scheduleRoutes.list, (context, { actor, query }) =>
    listSchedules(context, actor, query),
  ),
  handle(scheduleRoutes.publish, (context, call) => {
    const id = context.store.transaction(() =>
      publishSchedule(context, call.actor, call.body),
    );
    return toScheduleDetail(context, findOwnSchedule(context, call.actor, id));
  }),
  handle(scheduleRoutes.get, (context, { actor, params }) =>
    toScheduleDetail(context, findOwnSchedule(context, actor, params.id)),
  ),
  handle(scheduleRoutes.edit, (context, { actor, params, body }) =>
    toScheduleDetail(context, editSchedule(context, actor, params.id, body)),
  ),
  handle(scheduleRoutes.pause, (context, { actor, params }) =>
    toScheduleDetail(
      context,
      moveSchedule(context, actor, params.id, 'paused'),
    ),
  ),
  handle(scheduleRoutes.resume, (context, { actor, params }) =>
    toScheduleDetail(
      context,
      moveSchedule(context, actor, params.id, 'active'),
    ),
  ),
  handle(scheduleRoutes.end, (context, { actor, params }) =>
    toScheduleDetail(context, moveSchedule(context, actor, params.id, 'ended')),
  ),
];
