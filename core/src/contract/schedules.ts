import { defineRoutes } from './route';

export const scheduleRoutes = defineRoutes('schedules', {});
