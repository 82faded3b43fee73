import { AuctionDetailScreen } from './AuctionDetailScreen';

export const auctionScreens = { AuctionDetail: AuctionDetailScreen };
