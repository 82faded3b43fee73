import type { KeyValueStorage } from '../../domain/device';
import type { UserStorage } from '../../domain/session';

const PREFIX = 'user:';

/** One user's keys. Once they have signed out, a write that was still on its way is dropped. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  isSignedIn: () => boolean,
): UserStorage {
  const own = (key: string): string => `${PREFIX}${userId}:${key}`;
  return {
    getItem: key => storage.getItem(own(key)),
    removeItem: key => storage.removeItem(own(key)),
    async setItem(key, value) {
      if (isSignedIn()) await storage.setItem(own(key), value);
    },
  };
}

export async function clearUserStorage(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(PREFIX))
      .map(key => storage.removeItem(key)),
  );
}
