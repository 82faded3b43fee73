import { defineRoutes } from './route';

export const profileRoutes = defineRoutes('profile', {});
