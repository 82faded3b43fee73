import { defineRoutes } from './route';

export const rateRoutes = defineRoutes('rate', {});
