import { expect, it, jest } from '@jest/globals';
import Geolocation from '@react-native-community/geolocation';
import { requestMultiple } from 'react-native-permissions';
import { createLocator } from '../../src/data/device/locator';
import { runOn } from './platform';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getPosition = jest.mocked(Geolocation.getCurrentPosition);
const FOUND = { outcome: 'found', at: { lat: 15.6, lng: 103.8 } };

const fix = succeed =>
  succeed({
    coords: { latitude: 15.6, longitude: 103.8, accuracy: 12 },
    timestamp: 0,
  });
const failure = code => (_, fail) =>
  fail({ code, message: 'No location provider available.' });

it('takes a recent fix, and does not wait the default ten minutes for it', async () => {
  getPosition.mockImplementation(fix);
  expect(await createLocator().locate()).toEqual(FOUND);
  expect(getPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    timeout: 10_000,
    maximumAge: 60_000,
  });
});

it('settles for the network when Android allows only an approximate location', async () => {
  runOn('android');
  jest.mocked(requestMultiple).mockResolvedValueOnce({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });
  getPosition.mockImplementationOnce(failure(2)).mockImplementationOnce(fix);
  expect(await createLocator().locate()).toEqual(FOUND);
  expect(getPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
});

it.each([
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'unavailable'],
])('takes no fix when permission is %s', async (status, outcome) => {
  jest
    .mocked(requestMultiple)
    .mockResolvedValueOnce({ 'ios.permission.LOCATION_WHEN_IN_USE': status });
  expect(await createLocator().locate()).toEqual({ outcome });
  expect(getPosition).not.toHaveBeenCalled();
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
  [4, 'unavailable'],
])('reads error code %d as %s', async (code, outcome) => {
  getPosition.mockImplementation(failure(code));
  expect(await createLocator().locate()).toEqual({ outcome });
});
