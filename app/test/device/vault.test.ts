import { expect, it, jest } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import * as Keychain from 'react-native-keychain';
import { createVault } from '../../src/data/device/vault';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  const storage = 'keychain';
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { service, storage, username, password });
      return { service, storage };
    }),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

it('keeps a secret across restarts, on this device only, until it is cleared', async () => {
  const storage = createAsyncStorage('one install');
  await createVault(storage).write('tokens');

  const restarted = createVault(storage);
  expect(await restarted.read()).toBe('tokens');
  expect(
    jest.mocked(Keychain.setGenericPassword).mock.lastCall[2],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });

  await restarted.clear();
  expect(await restarted.read()).toBeNull();
});

it('erases the secret that an earlier install left in the keychain', async () => {
  const earlier = createVault(createAsyncStorage('earlier install'));
  await earlier.write('tokens');

  expect(await createVault(createAsyncStorage('reinstall')).read()).toBeNull();
  expect(await earlier.read()).toBeNull();
});
