import { enquiryRoutes } from '@kwian/core/contract/enquiries';
import { handle, type Handler } from '../http/handler';
import { listEnquiries, removeEnquiry, saveEnquiry } from './enquiries';

export const enquiryHandlers: Handler[] = [
  handle(enquiryRoutes.create, (market, { body }) => saveEnquiry(market, body)),
  handle(enquiryRoutes.list, (market, { query }) =>
    listEnquiries(market, query),
  ),
  handle(enquiryRoutes.remove, (market, { actor, params }) =>
    removeEnquiry(market, actor, params.id),
  ),
];
