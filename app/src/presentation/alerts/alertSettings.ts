import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../../domain/device';

export type MissingPermission = 'alerts' | 'exactAlarms';

interface AlertSettings {
  isWatchEnabled: boolean;
  dismissedOffer: MissingPermission | null;
}

export type AlertSettingsStore = Mutate<
  StoreApi<AlertSettings>,
  [['zustand/persist', unknown]]
>;

/** Like the language, these belong to the phone and outlive a sign-out. */
export const createAlertSettings = (
  storage: KeyValueStorage,
): AlertSettingsStore =>
  createStore<AlertSettings>()(
    persist(
      (): AlertSettings => ({
        isWatchEnabled: true,
        dismissedOffer: null,
      }),
      { name: 'alertSettings', storage: createJSONStorage(() => storage) },
    ),
  );
