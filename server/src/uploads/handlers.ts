import type { Handler } from '../http/handler';

export const uploadHandlers: Handler[] = [];
