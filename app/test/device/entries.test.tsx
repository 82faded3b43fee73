import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import { GoogleMap } from '../../src/data/device/GoogleMap';
import { createPhoneDevice } from '../../src/data/device/phoneDevice';

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { get: () => ['en-TH'] },
}));
jest.mock('react-native-config', () => ({
  API_URL: 'https://market.example.com',
}));
jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));

const server = (axios.defaults.adapter = jest.fn(async config => ({
  config,
  status: 200,
  headers: { 'content-type': 'application/json' },
  data: { serverTime: '2027-02-01T02:00:00.000Z' },
})));

it.each([
  ['index.js', 'Kwian'],
  ['index.coop.js', 'Kwian Co-op'],
])('%s starts %s on a fresh install', async (entry, appName) => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(`../../${entry}`);
  const [componentName, provideRoot] = register.mock.lastCall;
  const Root = provideRoot();
  render(<Root />);

  expect(componentName).toBe('Kwian');
  expect(
    await screen.findByText(appName, {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(server.mock.lastCall[0].baseURL).toBe('https://market.example.com');
});

it.each([
  [true, GoogleMap],
  [false, null],
])('offers a map only with a key (%s)', (hasMapsKey, map) => {
  const apiUrl = 'https://market.example.com';
  expect(createPhoneDevice({ apiUrl, hasMapsKey }).Map).toBe(map);
});
