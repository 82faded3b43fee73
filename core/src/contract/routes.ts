import { accountRoutes } from './admin/account';
import { adminAuctionRoutes, adminBidRoutes } from './admin/auctions';
import { buyerRoutes } from './admin/buyers';
import { deskRoutes } from './admin/desk';
import { enquiryRoutes } from './admin/enquiries';
import { operationRoutes } from './admin/operations';
import { rateRoutes } from './admin/rate';
import { auctionRoutes } from './auctions/auctions';
import { autoBidRoutes } from './auctions/autoBids';
import { bidRoutes } from './auctions/bids';
import { interventionRoutes } from './auctions/interventions';
import { resultSheetRoutes } from './auctions/resultSheet';
import type { Route } from './common/route';
import { authRoutes } from './members/auth';
import { cooperativeRoutes } from './members/cooperatives';
import { emailRoutes } from './members/email';
import { profileRoutes } from './members/profile';
import { holidayRoutes } from './offers/holidays';
import { offerRoutes } from './offers/offers';
import { scheduleRoutes } from './offers/schedules';
import { adminOrderRoutes } from './orders/adminOrders';
import { disputeRoutes } from './orders/disputes';
import { orderRoutes } from './orders/orders';
import { notificationRoutes } from './services/notifications';
import { systemRoutes } from './services/system';
import { uploadRoutes } from './services/uploads';
import { symbolRoutes } from './symbols/symbols';

export const allRoutes: readonly Route[] = [
  accountRoutes,
  adminAuctionRoutes,
  adminBidRoutes,
  adminOrderRoutes,
  auctionRoutes,
  authRoutes,
  autoBidRoutes,
  bidRoutes,
  buyerRoutes,
  cooperativeRoutes,
  deskRoutes,
  disputeRoutes,
  emailRoutes,
  enquiryRoutes,
  holidayRoutes,
  interventionRoutes,
  notificationRoutes,
  offerRoutes,
  operationRoutes,
  orderRoutes,
  profileRoutes,
  rateRoutes,
  resultSheetRoutes,
  scheduleRoutes,
  symbolRoutes,
  systemRoutes,
  uploadRoutes,
].flatMap(routes => Object.values<Route>(routes));
