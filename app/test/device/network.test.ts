import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// netinfo's own JavaScript runs here; only its native module is replaced.
const CELLULAR = {
  type: 'cellular',
  isConnected: true,
  details: { cellularGeneration: '3g' },
};
NativeModules.RNCNetInfo = {
  getCurrentState: async () => CELLULAR,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createNetwork } = jest.requireActual('../../src/data/device/network');

const ping = jest.spyOn(globalThis, 'fetch');
let reports: boolean[];

const settle = () => jest.advanceTimersByTimeAsync(0);

function systemReports(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  return settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  ping.mockReset().mockResolvedValue({ status: 204 });
  const heard = (reports = []);
  createNetwork('https://market.example.com').onChange(online =>
    heard.push(online),
  );
  await settle();
});

afterEach(() => void jest.useRealTimers());

it('asks our own server and nobody else', () => {
  const asked = new Set(ping.mock.calls.map(([url]) => url));
  expect([...asked]).toEqual(['https://market.example.com/ping']);
  expect(reports).toEqual([true]);
});

it('follows airplane mode on and off', async () => {
  await systemReports({ type: 'none', isConnected: false, details: null });
  await systemReports(CELLULAR);
  expect(reports).toEqual([true, false, true]);
});

it('trusts our server over an Android that sees no internet', async () => {
  await systemReports({ ...CELLULAR, isInternetReachable: false });
  expect(reports.at(-1)).toBe(true);
});

it('looks again on returning to the foreground, and takes a Wi-Fi login page for offline', async () => {
  ping.mockResolvedValue({ status: 200 });
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppState('active');
  await settle();
  expect(reports).toEqual([true, false]);
});
