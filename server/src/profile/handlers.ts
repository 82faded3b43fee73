import type { Handler } from '../http/handler';

export const profileHandlers: Handler[] = [];
