export const orderScreens = {};
