import type { Language } from '@kwian/core/language';
import type { ComponentType, ReactNode } from 'react';
import type { Alerts } from './alerts';
import type { Photos } from './photos';
import type { Sharing } from './sharing';

export type Unsubscribe = () => void;

/** One secret, kept in the keychain. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocateResult =
  { outcome: 'found'; at: Coordinates } | { outcome: 'denied' | 'unavailable' };

export interface Locator {
  locate(): Promise<LocateResult>;
}

export interface Network {
  /** Reports the current state, then each change. */
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock "YYYY-MM-DD" or "HH:mm", free of the phone's time zone. */
  value: string;
  label: string;
  language: Language;
  onPick(value: string): void;
  /** The picker's dialog has closed. An inline picker never calls this. */
  onClose(): void;
}

export interface MapProps {
  center: Coordinates;
  pin: Coordinates | null;
  /** Makes the map movable, and a tap drop the pin. Without it the map is a still preview. */
  onPin?(at: Coordinates): void;
}

export interface KeyboardAvoiderProps {
  /** The distance from the top of the window to its parent. */
  offsetTop: number;
  children: ReactNode;
}

export interface System {
  language(): Language;
  openSettings(): Promise<void>;
  dial(phone: string): Promise<void>;
}

/** Everything that the app needs from the phone. */
export interface Device {
  vault: Vault;
  storage: KeyValueStorage;
  photos: Photos;
  locator: Locator;
  alerts: Alerts;
  network: Network;
  sharing: Sharing;
  system: System;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills the part of its parent that the keyboard does not cover. */
  KeyboardAvoider: ComponentType<KeyboardAvoiderProps>;
  /** Fills its parent. Null in a build without a Maps key. */
  Map: ComponentType<MapProps> | null;
}
