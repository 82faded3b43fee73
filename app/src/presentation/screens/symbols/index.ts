export const symbolScreens = {};
