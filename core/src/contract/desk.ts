import { defineRoutes } from './route';

export const deskRoutes = defineRoutes('desk', {});
