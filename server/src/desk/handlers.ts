import type { Handler } from '../http/handler';

export const deskHandlers: Handler[] = [];
