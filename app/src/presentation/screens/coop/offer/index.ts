export const offerScreens = {};
