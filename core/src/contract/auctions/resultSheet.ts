import { defineRoutes, ROLES } from '../common/route';

export const resultSheetRoutes = defineRoutes('auctions', {
  resultSheet: {
    method: 'GET',
    path: '/auctions/:id/result.pdf',
    summary: 'The result sheet of a closed auction, with bidders by code',
    access: ROLES,
    produces: 'application/pdf',
  },
});
