import { accountHandlers } from './admin/account/handlers';
import { adminAuctionHandlers } from './admin/auctions/handlers';
import { buyerHandlers } from './admin/buyers/handlers';
import { deskHandlers } from './admin/dashboard/handlers';
import { enquiryHandlers } from './admin/enquiries/handlers';
import { operationHandlers } from './admin/operations/handlers';
import { rateHandlers } from './admin/rate/handlers';
import type { AuctionContext } from './auctions/context';
import { auctionHandlers } from './auctions/handlers';
import { resultSheetHandlers } from './auctions/resultSheet/handlers';
import { authHandlers } from './members/auth/handlers';
import { cooperativeHandlers } from './members/cooperatives/handlers';
import { emailHandlers } from './members/email/handlers';
import { profileHandlers } from './members/profile/handlers';
import { offerHandlers } from './offers/handlers';
import { holidayHandlers } from './offers/holidays/handlers';
import { scheduleHandlers } from './offers/schedules/handlers';
import { disputeHandlers } from './orders/disputes/handlers';
import { orderHandlers } from './orders/handlers';
import type { Handler } from './platform/http/handler';
import { systemHandlers } from './platform/system/handlers';
import { notificationHandlers } from './services/notifications/handlers';
import { uploadHandlers } from './services/uploads/handlers';
import { symbolHandlers } from './symbols/handlers';

// Express tries routes in order, so the bidding routes come first.
export const allHandlers: readonly Handler<AuctionContext>[] = [
  ...auctionHandlers,
  ...accountHandlers,
  ...adminAuctionHandlers,
  ...authHandlers,
  ...buyerHandlers,
  ...cooperativeHandlers,
  ...deskHandlers,
  ...disputeHandlers,
  ...emailHandlers,
  ...enquiryHandlers,
  ...holidayHandlers,
  ...notificationHandlers,
  ...offerHandlers,
  ...operationHandlers,
  ...orderHandlers,
  ...profileHandlers,
  ...rateHandlers,
  ...resultSheetHandlers,
  ...scheduleHandlers,
  ...symbolHandlers,
  ...systemHandlers,
  ...uploadHandlers,
];
