import type { Alert, Reminder } from '@kwian/app/src/domain/alerts';
import type { SharedFile } from '@kwian/app/src/domain/sharing';

/** How the pretend phone behaves. */
export const CONDITIONS = {
  camera: ['allowed', 'denied', 'unavailable'],
  gallery: ['allowed', 'denied'],
  location: ['allowed', 'denied', 'unavailable'],
  alerts: ['allowed', 'denied'],
  alarms: ['allowed', 'denied'],
  // These are part of a build, so `ios` and `keyless` take effect when the page loads.
  platform: ['android', 'ios'],
  map: ['up', 'down', 'keyless'],
} as const;

export type Conditions = {
  [Name in keyof typeof CONDITIONS]: (typeof CONDITIONS)[Name][number];
};

/** The phone's conditions, and what the app has asked of it since the page loaded. */
export interface HandsetState {
  conditions: Conditions;
  alerts: Alert[];
  reminders: Reminder[];
  dialled: string[];
  sharedTexts: { title: string; text: string }[];
  sharedFiles: SharedFile[];
  settingsOpened: number;
}

// In sessionStorage, so that each tab is a phone of its own and a reload loses nothing.
export const CONDITIONS_KEY = 'conditions';
export const vaultKey = (app: string): string => `${app}/vault`;
export const storagePrefix = (app: string): string => `${app}/storage/`;

/** What browser tests reach through `window.handset`. */
interface HandsetControls {
  read(): HandsetState;
  setConditions(conditions: Partial<Conditions>): void;
  tapAlert(id: string): void;
  syncClock(): Promise<void>;
}

declare global {
  interface Window {
    handset: HandsetControls;
  }
}
