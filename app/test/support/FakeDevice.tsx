import { jest } from '@jest/globals';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Alert, Alerts, AlertSubject } from '../../src/domain/alerts';
import type {
  DateTimePickerProps,
  Device,
  KeyValueStorage,
  Locator,
  MapProps,
  Network,
  System,
  Vault,
} from '../../src/domain/device';
import type { Sharing } from '../../src/domain/sharing';
import { createFakePhotos } from './createFakePhotos';

const done = (): Promise<void> => Promise.resolve();

/** Pick a value with `fireEvent.changeText` on the test id "picker". */
function Picker({ value, onPick, onClose }: DateTimePickerProps): ReactElement {
  const pick = (picked: string): void => {
    onPick(picked);
    onClose();
  };
  return <TextInput testID="picker" value={value} onChangeText={pick} />;
}

/** Drop a pin with `fireEvent(map, 'pin', coordinates)` on the test id "map". */
const BlankMap = (props: MapProps): ReactElement => (
  <View testID="map" {...props} />
);

/** A phone in memory. Its capabilities are Jest functions, to be steered and inspected. */
export class FakeDevice implements Device {
  secret: string | null = null;
  readonly stored = new Map<string, string>();
  /** The alerts that the phone is showing, by id. */
  readonly tray = new Map<string, Alert>();
  readonly hasNetwork = createStore<boolean>(() => true);
  private onAlertOpen: ((subject: AlertSubject) => void) | null = null;
  private launchingTaps: AlertSubject[] = [];

  readonly DateTimePicker = Picker;
  readonly KeyboardAvoider: Device['KeyboardAvoider'] = ({ children }) =>
    children;
  Map: Device['Map'] = BlankMap;

  readonly vault: Vault = {
    read: () => Promise.resolve(this.secret),
    write: secret => Promise.resolve(void (this.secret = secret)),
    clear: () => Promise.resolve(void (this.secret = null)),
  };

  readonly storage: KeyValueStorage = {
    getItem: key => Promise.resolve(this.stored.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void this.stored.set(key, value)),
    removeItem: key => Promise.resolve(void this.stored.delete(key)),
    getAllKeys: () => Promise.resolve([...this.stored.keys()]),
  };

  readonly network: Network = {
    onChange: listener => {
      listener(this.hasNetwork.getState());
      return this.hasNetwork.subscribe(listener);
    },
  };

  readonly photos = createFakePhotos();

  readonly locator = {
    locate: jest
      .fn<Locator['locate']>()
      .mockResolvedValue({ outcome: 'found', at: { lat: 13.75, lng: 100.5 } }),
  };

  readonly alerts = {
    enable: jest.fn<Alerts['enable']>().mockResolvedValue(true),
    getPermissions: jest
      .fn<Alerts['getPermissions']>()
      .mockResolvedValue({ canAlert: true, canScheduleExactly: true }),
    openAlarmSettings: jest.fn<Alerts['openAlarmSettings']>(done),
    show: jest.fn<Alerts['show']>(alert =>
      Promise.resolve(void this.tray.set(alert.id, alert)),
    ),
    dismiss: (ids: string[]) =>
      Promise.resolve(ids.forEach(id => this.tray.delete(id))),
    foregroundService: null as Alerts['foregroundService'],
    setReminders: jest.fn<Alerts['setReminders']>(done),
    clear: jest.fn<Alerts['clear']>(done),
    onOpen: (listener: (subject: AlertSubject) => void) => {
      this.onAlertOpen = listener;
      this.launchingTaps.splice(0).forEach(subject => listener(subject));
      return () => void (this.onAlertOpen = null);
    },
  };

  readonly sharing = {
    shareText: jest.fn<Sharing['shareText']>(done),
    shareFile: jest.fn<Sharing['shareFile']>(done),
  };

  readonly system = {
    language: jest.fn<System['language']>(() => 'en'),
    openSettings: jest.fn<System['openSettings']>(done),
    dial: jest.fn<System['dial']>(done),
  };

  /** Before the app is running, this is the tap that starts it. */
  tapAlert(subject: AlertSubject): void {
    if (this.onAlertOpen) this.onAlertOpen(subject);
    else this.launchingTaps.push(subject);
  }
}
