import type { Handler } from '../http/handler';

export const scheduleHandlers: Handler[] = [];
