export const PAGES = { buyer: '/', coop: '/coop.html' };

export type AppName = keyof typeof PAGES;
