import { defineRoutes } from './route';

export const offerRoutes = defineRoutes('offers', {});
