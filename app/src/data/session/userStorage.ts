import type { KeyValueStorage } from '../../domain/device';
import { CACHE_STORAGE_KEY, type UserStorage } from '../../domain/session';

const PREFIX = 'user:';

const getUserPrefix = (userId: string): string => `${PREFIX}${userId}:`;

/** One user's keys. Once they have signed out, a write that was still on its way is dropped. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  isSignedIn: () => boolean,
): UserStorage {
  const prefix = getUserPrefix(userId);
  return {
    getItem: key => storage.getItem(prefix + key),
    removeItem: key => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (isSignedIn()) await storage.setItem(prefix + key, value);
    },
  };
}

export async function clearUserStorage(
  storage: KeyValueStorage,
  exceptUserId?: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(PREFIX))
      .filter(
        key => !exceptUserId || !key.startsWith(getUserPrefix(exceptUserId)),
      )
      .map(key => storage.removeItem(key)),
  );
}

export const clearUserCache = (
  storage: KeyValueStorage,
  userId: string,
): Promise<void> =>
  storage.removeItem(getUserPrefix(userId) + CACHE_STORAGE_KEY);
