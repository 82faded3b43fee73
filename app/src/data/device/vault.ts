import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage, Vault } from '../../domain/device';

const ENTRY = { service: 'com.kwian.session' };
const WRITTEN_KEY = 'vault-written';

/**
 * An iPhone's keychain outlives the app, and its storage does not. A marker in storage
 * tells this install's secret from one that an earlier install left behind.
 */
export function createVault(storage: KeyValueStorage): Vault {
  async function clear(): Promise<void> {
    await Keychain.resetGenericPassword(ENTRY);
  }

  return {
    clear,
    async read() {
      if (!(await storage.getItem(WRITTEN_KEY))) await clear();
      const found = await Keychain.getGenericPassword(ENTRY);
      return found ? found.password : null;
    },
    async write(secret) {
      await Keychain.setGenericPassword('session', secret, {
        ...ENTRY,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await storage.setItem(WRITTEN_KEY, 'yes');
    },
  };
}
