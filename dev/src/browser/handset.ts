import { createStore } from 'zustand/vanilla';
import {
  CONDITIONS_KEY,
  type Conditions,
  type HandsetState,
} from './handsetState';

const savedConditions = JSON.parse(
  sessionStorage.getItem(CONDITIONS_KEY) ?? '{}',
) as Partial<Conditions>;

export const handset = createStore<HandsetState>(() => ({
  conditions: {
    camera: 'allowed',
    gallery: 'allowed',
    location: 'allowed',
    alerts: 'allowed',
    alarms: 'allowed',
    platform: 'android',
    map: 'up',
    ...savedConditions,
  },
  alerts: [],
  reminders: [],
  dialled: [],
  sharedTexts: [],
  sharedFiles: [],
  settingsOpened: 0,
}));

export const currentConditions = (): Conditions =>
  handset.getState().conditions;

export function setConditions(changes: Partial<Conditions>): void {
  const conditions = { ...currentConditions(), ...changes };
  sessionStorage.setItem(CONDITIONS_KEY, JSON.stringify(conditions));
  handset.setState({ conditions });
}
