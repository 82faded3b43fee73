import type { Handler } from '../http/handler';

export const disputeHandlers: Handler[] = [];
