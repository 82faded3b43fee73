import type { Handler } from '../http/handler';

export const cooperativeHandlers: Handler[] = [];
