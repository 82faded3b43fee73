import { defineRoutes } from './route';

export const symbolRoutes = defineRoutes('symbols', {});
