import { defineRoutes } from './route';

export const auctionRoutes = defineRoutes('auctions', {});
