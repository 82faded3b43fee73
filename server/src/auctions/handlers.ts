import type { Handler } from '../http/handler';

export const auctionHandlers: Handler[] = [];
