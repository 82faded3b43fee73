import { auctionNotices } from './auctionNotices';
import { buyerNotices } from './buyerNotices';
import { offerNotices } from './offerNotices';
import { orderNotices } from './orderNotices';
import { reminderNotices } from './reminderNotices';

/** What each notification says, in the list and as an alert. */
export const notices = {
  ...auctionNotices,
  ...buyerNotices,
  ...offerNotices,
  ...orderNotices,
  ...reminderNotices,
} as const;
