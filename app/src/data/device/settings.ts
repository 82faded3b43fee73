import { Platform } from 'react-native';
import Config from 'react-native-config';

const ADDRESS = /^https?:\/\/[^\s/?#]+$/;

export interface Settings {
  apiUrl: string;
  hasMapsKey: boolean;
}

/** Reads what app/.env held at build time. A build succeeds even without that file. */
export function readSettings(): Settings {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (!ADDRESS.test(apiUrl)) {
    throw new Error(
      'Set API_URL in app/.env to an address with no path, such as https://market.example.com, and build again.',
    );
  }
  if (!__DEV__ && !apiUrl.startsWith('https:')) {
    throw new Error('A release build needs an API_URL that starts with https.');
  }

  const mapsKey =
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_KEY
      : Config.GOOGLE_MAPS_ANDROID_KEY;
  return { apiUrl, hasMapsKey: Boolean(mapsKey) };
}
