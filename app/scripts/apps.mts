import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));
export const REPOSITORY = fileURLToPath(new URL('../..', import.meta.url));

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The two apps, by Android flavour and iOS target. */
export const APPS = [
  {
    flavour: 'buyer',
    target: 'Kwian',
    entry: 'index.js',
    ink: '#FFFFFF',
    ground: ['#2B4BFF', '#6B2FFF'],
  },
  {
    flavour: 'coop',
    target: 'KwianCoop',
    entry: 'index.coop.js',
    ink: '#FCD34D',
    ground: ['#21357C', '#0B1020'],
  },
] as const;

export type App = (typeof APPS)[number];
