import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { handle, type Handler } from '../../platform/http/handler';
import { readRecord } from '../../services/auditLog/auditLog';
import { deskCounts } from './counts';

export const deskHandlers: Handler[] = [
  handle(deskRoutes.counts, deskCounts),
  handle(deskRoutes.record, (context, { query }) => readRecord(context, query)),
];
