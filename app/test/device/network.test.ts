import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// netinfo's own JavaScript runs here; only its native module is replaced.
const CELLULAR = {
  type: 'cellular',
  isConnected: true,
  details: { cellularGeneration: '3g' },
};
const DISCONNECTED = { type: 'none', isConnected: false, details: null };
const getCurrentState = jest.fn(async (): Promise<object> => CELLULAR);
NativeModules.RNCNetInfo = {
  getCurrentState,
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
  await systemReports(DISCONNECTED);
  await systemReports(CELLULAR);
  expect(reports).toEqual([true, false, true]);
});

it('stays connected when Android reports no internet', async () => {
  await systemReports({ ...CELLULAR, isInternetReachable: false });
  expect(reports).toEqual([true]);
});

it('stays connected when a ping fails', async () => {
  ping.mockClear().mockRejectedValue(new TypeError('Network request failed'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(ping).toHaveBeenCalled();
  expect(reports).toEqual([true]);
});

it('refreshes the connection state on returning to the foreground', async () => {
  getCurrentState.mockResolvedValueOnce(DISCONNECTED);
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppState('active');
  await settle();
  expect(reports).toEqual([true, false]);
});
