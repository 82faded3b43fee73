import type {
  Device,
  Locator,
  Network,
  System,
} from '@kwian/app/src/domain/device';
import type { AppName } from '../../preview/pages';
import { currentConditions, handset } from '../handset';
import { storagePrefix, vaultKey } from '../handsetState';
import { browserAlerts } from './alerts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { DrawnMap } from './DrawnMap';
import { openSettings } from './openSettings';
import { browserPhotos } from './photos';
import { browserSharing } from './sharing';
import { tabStorage, tabVault } from './storage';

const BANGKOK_PORT = { lat: 13.7053, lng: 100.5713 };

const locator: Locator = {
  locate() {
    const access = currentConditions().location;
    return Promise.resolve(
      access === 'allowed'
        ? { outcome: 'found', at: BANGKOK_PORT }
        : { outcome: access },
    );
  },
};

const network: Network = {
  onChange(listener) {
    const report = (): void => listener(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

const system: System = {
  language: () => (navigator.language.startsWith('th') ? 'th' : 'en'),
  openSettings,
  dial(phone) {
    handset.setState(({ dialled }) => ({ dialled: [...dialled, phone] }));
    return Promise.resolve();
  },
};

export const browserDevice = (app: AppName): Device => ({
  vault: tabVault(vaultKey(app)),
  storage: tabStorage(storagePrefix(app)),
  photos: browserPhotos,
  locator,
  alerts: browserAlerts,
  network,
  sharing: browserSharing,
  system,
  DateTimePicker: BrowserDateTimePicker,
  KeyboardAvoider: ({ children }) => children,
  Map: currentConditions().map === 'keyless' ? null : DrawnMap,
});
