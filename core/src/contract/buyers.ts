import { defineRoutes } from './route';

export const buyerRoutes = defineRoutes('buyers', {});
