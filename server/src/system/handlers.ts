import type { Handler } from '../http/handler';

export const systemHandlers: Handler[] = [];
