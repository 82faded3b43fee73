import type { Handler } from '../http/handler';

export const buyerHandlers: Handler[] = [];
