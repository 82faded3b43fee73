import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import Geolocation from '@react-native-community/geolocation';
import type { LocateResult, Locator } from '../../domain/device';
import { askForLocation } from './permissions';

const FIX_LIMITS_MS = { timeout: 10 * SECOND_MS, maximumAge: MINUTE_MS };
const PERMISSION_DENIED = 1;

const takeFix = (enableHighAccuracy: boolean): Promise<LocateResult> =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ outcome: 'found', at: { lat: latitude, lng: longitude } }),
      ({ code }) =>
        resolve({
          outcome: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      { ...FIX_LIMITS_MS, enableHighAccuracy },
    );
  });

export function createLocator(): Locator {
  Geolocation.setRNConfiguration({
    // The library's own request can hang on iOS when it is repeated.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Unlike Play Services, this provider is on every phone and honours the timeout.
    locationProvider: 'android',
  });

  return {
    async locate() {
      const access = await askForLocation();
      if (access !== 'granted') return { outcome: access };
      // GPS fails under a warehouse roof, and when only an approximate location is allowed.
      const precise = await takeFix(true);
      return precise.outcome === 'unavailable' ? takeFix(false) : precise;
    },
  };
}
