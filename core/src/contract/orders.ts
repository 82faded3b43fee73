import { defineRoutes } from './route';

export const orderRoutes = defineRoutes('orders', {});
