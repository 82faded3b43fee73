export const adminMarket = {};
