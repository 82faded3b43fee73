import { defineRoutes } from './route';

export const holidayRoutes = defineRoutes('holidays', {});
