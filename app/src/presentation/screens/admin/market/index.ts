export const adminMarketScreens = {};
