import type { KeyValueStorage, Vault } from '@kwian/app/src/domain/device';

export const tabVault = (key: string): Vault => ({
  read: () => Promise.resolve(sessionStorage.getItem(key)),
  write: secret => Promise.resolve(sessionStorage.setItem(key, secret)),
  clear: () => Promise.resolve(sessionStorage.removeItem(key)),
});

export const tabStorage = (prefix: string): KeyValueStorage => ({
  getItem: key => Promise.resolve(sessionStorage.getItem(prefix + key)),
  setItem: (key, value) =>
    Promise.resolve(sessionStorage.setItem(prefix + key, value)),
  removeItem: key => Promise.resolve(sessionStorage.removeItem(prefix + key)),
  getAllKeys: () =>
    Promise.resolve(
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    ),
});
