import { defineRoutes } from './route';

export const uploadRoutes = defineRoutes('uploads', {});
