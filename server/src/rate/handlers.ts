import { rateRoutes } from '@kwian/core/contract/rate';
import { handle, type Handler } from '../http/handler';
import { currentRate, setRate } from './rate';

export const rateHandlers: Handler[] = [
  handle(rateRoutes.get, currentRate),
  handle(rateRoutes.set, (market, { actor, body }) =>
    setRate(market, actor, body.thbPerUsd),
  ),
];
