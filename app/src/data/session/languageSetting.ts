import { LANGUAGES, type Language } from '@kwian/core/language';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../../domain/device';
import type { LanguageSetting } from '../../domain/services';

const KEY = 'language';

/** The phone's language until one is chosen. The choice outlives a sign-out. */
export function createLanguageSetting({
  storage,
  system,
}: Device): LanguageSetting & { restore(): Promise<void> } {
  const { getState, setState, subscribe } = createStore<Language>(() =>
    system.language(),
  );
  // Without storage a choice lasts until the app closes, which is no reason to stop anyone.
  return {
    getState,
    subscribe,
    choose(language) {
      setState(language);
      storage.setItem(KEY, language).catch(() => null);
    },
    async restore() {
      const stored = await storage.getItem(KEY).catch(() => null);
      setState(LANGUAGES.find(language => language === stored) ?? getState());
    },
  };
}
