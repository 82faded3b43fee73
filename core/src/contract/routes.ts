import { accountRoutes } from './account';
import { auctionRoutes } from './auctions';
import { authRoutes } from './auth';
import { buyerRoutes } from './buyers';
import { cooperativeRoutes } from './cooperatives';
import { deskRoutes } from './desk';
import { disputeRoutes } from './disputes';
import { enquiryRoutes } from './enquiries';
import { holidayRoutes } from './holidays';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { orderRoutes } from './orders';
import { profileRoutes } from './profile';
import { rateRoutes } from './rate';
import { scheduleRoutes } from './schedules';
import { symbolRoutes } from './symbols';
import { systemRoutes } from './system';
import { uploadRoutes } from './uploads';
import type { Route } from './route';

export const allRoutes: readonly Route[] = [
  accountRoutes,
  auctionRoutes,
  authRoutes,
  buyerRoutes,
  cooperativeRoutes,
  deskRoutes,
  disputeRoutes,
  enquiryRoutes,
  holidayRoutes,
  notificationRoutes,
  offerRoutes,
  orderRoutes,
  profileRoutes,
  rateRoutes,
  scheduleRoutes,
  symbolRoutes,
  systemRoutes,
  uploadRoutes,
].flatMap(routes => Object.values<Route>(routes));
