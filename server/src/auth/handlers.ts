import type { Handler } from '../http/handler';

export const authHandlers: Handler[] = [];
