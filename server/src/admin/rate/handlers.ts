import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { handle, type Handler } from '../../platform/http/handler';
import { getCurrentRate, setRate } from './rate';

export const rateHandlers: Handler[] = [
  handle(rateRoutes.get, getCurrentRate),
  handle(rateRoutes.set, (context, { actor, body }) =>
    setRate(context, actor, body.thbPerUsd),
  ),
];
