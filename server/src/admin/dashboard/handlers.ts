import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { handle, type Handler } from '../../platform/http/handler';
import { listAuditLog } from '../../services/auditLog/auditLog';
import { getDeskCounts } from './counts';

export const deskHandlers: Handler[] = [
  handle(deskRoutes.counts, getDeskCounts),
  handle(deskRoutes.auditLog, (context, { query }) =>
    listAuditLog(context, query),
  ),
];
