import { defineRoutes } from './route';

export const authRoutes = defineRoutes('auth', {});
