import type { Handler } from '../http/handler';

export const holidayHandlers: Handler[] = [];
