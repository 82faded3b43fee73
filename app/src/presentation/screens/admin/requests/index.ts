export const adminRequestScreens = {};
