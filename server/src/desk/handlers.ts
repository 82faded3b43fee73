import { deskRoutes } from '@kwian/core/contract/desk';
import { handle, type Handler } from '../http/handler';
import { deskCounts } from './counts';
import { readRecord } from './record';

export const deskHandlers: Handler[] = [
  handle(deskRoutes.counts, deskCounts),
  handle(deskRoutes.record, (market, { query }) => readRecord(market, query)),
];
