import { Platform } from 'react-native';
import {
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';

type Access = 'granted' | 'denied' | 'unavailable';

async function askForAny(permissions: Permission[]): Promise<Access> {
  const answers = Object.values(await requestMultiple(permissions));
  if (answers.includes('granted')) return 'granted';
  return answers.includes('unavailable') ? 'unavailable' : 'denied';
}

/** Android hands over to the camera app, which needs no permission of ours. */
export const askForCamera = (): Promise<Access> =>
  Platform.OS === 'ios'
    ? askForAny([PERMISSIONS.IOS.CAMERA])
    : Promise.resolve('granted');

/** An approximate location will do, since the pin can be moved afterwards. */
export const askForLocation = (): Promise<Access> =>
  askForAny(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
  );
