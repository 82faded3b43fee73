import type { Handler } from '../http/handler';

export const rateHandlers: Handler[] = [];
