export const adminDisputeScreens = {};
