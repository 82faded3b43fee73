import { AdminAttemptsScreen } from './AdminAttemptsScreen';
import { AdminAuctionsScreen } from './AdminAuctionsScreen';
import { AdminBidsScreen } from './AdminBidsScreen';

export const adminAuctionScreens = {
  AdminAttempts: AdminAttemptsScreen,
  AdminAuctions: AdminAuctionsScreen,
  AdminBids: AdminBidsScreen,
};
