import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { handle, type Handler } from '../../platform/http/handler';
import { currentRate, setRate } from './rate';

export const rateHandlers: Handler[] = [
  handle(rateRoutes.get, currentRate),
  handle(rateRoutes.set, (context, { actor, body }) =>
    setRate(context, actor, body.thbPerUsd),
  ),
];
