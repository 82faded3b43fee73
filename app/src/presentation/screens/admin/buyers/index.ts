export const adminBuyerScreens = {};
