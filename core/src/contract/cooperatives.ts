import { defineRoutes } from './route';

export const cooperativeRoutes = defineRoutes('cooperatives', {});
