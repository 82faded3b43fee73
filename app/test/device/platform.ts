import { afterEach, jest } from '@jest/globals';
import { Platform } from 'react-native';

const defaultPlatform = Platform.OS;

/** Makes the rest of this test run as on the given system. */
export function runOn(os: 'android' | 'ios') {
  Platform.OS = os;
}

afterEach(() => {
  Platform.OS = defaultPlatform;
  jest.clearAllMocks();
});
