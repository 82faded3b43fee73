import { accountHandlers } from './account/handlers';
import { auctionHandlers } from './auctions/handlers';
import { authHandlers } from './auth/handlers';
import { buyerHandlers } from './buyers/handlers';
import { cooperativeHandlers } from './cooperatives/handlers';
import { deskHandlers } from './desk/handlers';
import { disputeHandlers } from './disputes/handlers';
import { enquiryHandlers } from './enquiries/handlers';
import { holidayHandlers } from './holidays/handlers';
import { notificationHandlers } from './notifications/handlers';
import { offerHandlers } from './offers/handlers';
import { orderHandlers } from './orders/handlers';
import { profileHandlers } from './profile/handlers';
import { rateHandlers } from './rate/handlers';
import { scheduleHandlers } from './schedules/handlers';
import { symbolHandlers } from './symbols/handlers';
import { systemHandlers } from './system/handlers';
import { uploadHandlers } from './uploads/handlers';
import type { Handler } from './http/handler';

// Express tries routes in order, so the bidding routes come first.
export const allHandlers: readonly Handler[] = [
  ...auctionHandlers,
  ...accountHandlers,
  ...authHandlers,
  ...buyerHandlers,
  ...cooperativeHandlers,
  ...deskHandlers,
  ...disputeHandlers,
  ...enquiryHandlers,
  ...holidayHandlers,
  ...notificationHandlers,
  ...offerHandlers,
  ...orderHandlers,
  ...profileHandlers,
  ...rateHandlers,
  ...scheduleHandlers,
  ...symbolHandlers,
  ...systemHandlers,
  ...uploadHandlers,
];
