import { defineRoutes } from './route';

export const disputeRoutes = defineRoutes('disputes', {});
