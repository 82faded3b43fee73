import { defineRoutes } from './route';

export const enquiryRoutes = defineRoutes('enquiries', {});
