export const auctionScreens = {};
