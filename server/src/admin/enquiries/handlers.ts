import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { handle, type Handler } from '../../platform/http/handler';
import { listEnquiries, removeEnquiry, saveEnquiry } from './enquiries';

export const enquiryHandlers: Handler[] = [
  handle(enquiryRoutes.create, (context, { body }) =>
    saveEnquiry(context, body),
  ),
  handle(enquiryRoutes.list, (context, { query }) =>
    listEnquiries(context, query),
  ),
  handle(enquiryRoutes.remove, (context, { actor, params }) =>
    removeEnquiry(context, actor, params.id),
  ),
];
