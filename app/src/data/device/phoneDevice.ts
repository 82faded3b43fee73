import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../../domain/device';
import { createAlerts } from './alerts/createAlerts';
import { GoogleMap } from './GoogleMap';
import { createLocator } from './locator';
import { createNetwork } from './network';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneKeyboardAvoider } from './PhoneKeyboardAvoider';
import { photos } from './photos';
import type { Settings } from './settings';
import { sharing } from './sharing';
import { system } from './system';
import { createVault } from './vault';

/** Call it once, at start-up: some of the libraries take one configuration per process. */
export function createPhoneDevice({ apiUrl, hasMapsKey }: Settings): Device {
  const storage = createAsyncStorage('kwian');
  return {
    vault: createVault(storage),
    storage,
    photos,
    locator: createLocator(),
    alerts: createAlerts(),
    network: createNetwork(apiUrl),
    sharing,
    system,
    DateTimePicker: PhoneDateTimePicker,
    KeyboardAvoider: PhoneKeyboardAvoider,
    Map: hasMapsKey ? GoogleMap : null,
  };
}
