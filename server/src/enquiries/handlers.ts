import type { Handler } from '../http/handler';

export const enquiryHandlers: Handler[] = [];
