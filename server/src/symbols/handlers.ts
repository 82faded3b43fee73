import type { Handler } from '../http/handler';

export const symbolHandlers: Handler[] = [];
