import { scheduleRoutes } from '@kwian/core/contract/schedules';
import { handle, type Handler } from '../http/handler';
import { publishOnce } from '../publishing/publishOnce';
import { listSchedules, toScheduleDetail } from './reading';
import { ownSchedule } from './rows';
import { editSchedule, publishSchedule } from './save';
import { moveSchedule } from './states';

export const scheduleHandlers: Handler[] = [
  handle(scheduleRoutes.list, (market, { actor, query }) =>
    listSchedules(market, actor, query),
  ),
  handle(scheduleRoutes.publish, (market, call) => {
    const id = publishOnce(market, call, () =>
      publishSchedule(market, call.actor, call.body),
    );
    return toScheduleDetail(market, ownSchedule(market, call.actor, id));
  }),
  handle(scheduleRoutes.get, (market, { actor, params }) =>
    toScheduleDetail(market, ownSchedule(market, actor, params.id)),
  ),
  handle(scheduleRoutes.edit, (market, { actor, params, body }) =>
    toScheduleDetail(market, editSchedule(market, actor, params.id, body)),
  ),
  handle(scheduleRoutes.pause, (market, { actor, params }) =>
    toScheduleDetail(market, moveSchedule(market, actor, params.id, 'paused')),
  ),
  handle(scheduleRoutes.resume, (market, { actor, params }) =>
    toScheduleDetail(market, moveSchedule(market, actor, params.id, 'active')),
  ),
  handle(scheduleRoutes.end, (market, { actor, params }) =>
    toScheduleDetail(market, moveSchedule(market, actor, params.id, 'ended')),
  ),
];
