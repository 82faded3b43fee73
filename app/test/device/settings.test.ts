import { afterEach, expect, it, jest } from '@jest/globals';
import Config from 'react-native-config';
import { readSettings } from '../../src/data/device/settings';
import { runOn } from './platform';

jest.mock('react-native-config', () => ({}));

afterEach(() => {
  for (const name of Object.keys(Config)) delete Config[name];
  globalThis.__DEV__ = true;
});

it('drops a trailing slash from the address', () => {
  Config.API_URL = 'https://market.example.com/ ';
  expect(readSettings().apiUrl).toBe('https://market.example.com');
});

it.each([undefined, '', 'market.example.com', 'https://example.com/api'])(
  'names the setting when the address is %p',
  address => {
    Config.API_URL = address;
    expect(readSettings).toThrow('Set API_URL in app/.env');
  },
);

it('allows cleartext in a debug build only', () => {
  Config.API_URL = 'http://localhost:3000';
  expect(readSettings().apiUrl).toBe('http://localhost:3000');
  globalThis.__DEV__ = false;
  expect(readSettings).toThrow('https');
});

it("counts only this platform's Maps key", () => {
  Config.API_URL = 'https://market.example.com';
  Config.GOOGLE_MAPS_ANDROID_KEY = 'a key';
  Config.GOOGLE_MAPS_IOS_KEY = '';
  expect(readSettings().hasMapsKey).toBe(false);
  runOn('android');
  expect(readSettings().hasMapsKey).toBe(true);
});
