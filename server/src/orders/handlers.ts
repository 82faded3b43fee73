import type { Handler } from '../http/handler';

export const orderHandlers: Handler[] = [];
