import type { Handler } from '../http/handler';

export const offerHandlers: Handler[] = [];
