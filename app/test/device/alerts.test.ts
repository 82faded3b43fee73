import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

// notifee's own JavaScript, validators included, runs here as on Android.
Platform.OS = 'android';
const native = (NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  requestPermission: jest.fn(),
  getNotificationSettings: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  displayNotification: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  cancelTriggerNotifications: jest.fn(async () => {}),
  cancelAllNotifications: jest.fn(async () => {}),
});
const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, task) => headlessTasks.set(name, task));
const { createAlerts } = jest.requireActual('../../src/data/device/alerts');

const EVENT = 'app.notifee.notification-event';
const [DISMISSED, PRESS] = [0, 1];
const subject = { type: 'outbid', refId: 'auction-1' };
const alert = { id: 'a', title: 'Outbid', body: 'Rice & Co <Roi Et>', subject };
const notification = { id: 'a', data: subject };

const settings = (authorizationStatus: number, alarm = 0) => ({
  authorizationStatus,
  android: { alarm },
});
const dueIn = (minutes: number) => ({
  ...alert,
  id: `in ${minutes}`,
  dueInMs: minutes * 60_000,
});

beforeEach(() => {
  jest.clearAllMocks();
  native.getNotificationSettings.mockResolvedValue(settings(1));
});

it.each([
  [1, true],
  [0, false],
])('reads authorisation status %d as %s', async (status, enabled) => {
  native.requestPermission.mockResolvedValue(settings(status));
  expect(await createAlerts().enable('Auctions')).toBe(enabled);
});

it('shows plain text, on the channel that it made, with a tap that opens the app', async () => {
  native.requestPermission.mockResolvedValue(settings(1));
  const alerts = createAlerts();
  await alerts.enable('การประมูล');
  await alerts.show(alert);

  const [channel] = native.createChannel.mock.lastCall;
  expect(channel.name).toBe('การประมูล');
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    body: 'Rice &amp; Co &lt;Roi Et>',
    data: subject,
    android: {
      channelId: channel.id,
      pressAction: { launchActivity: 'default' },
    },
  });
});

describe('reminders', () => {
  const scheduled = () =>
    native.createTriggerNotification.mock.calls.map(([{ id }]) => id);

  it('leaves out those already due, on which notifee throws', async () => {
    await createAlerts().setReminders([dueIn(-1), dueIn(0), dueIn(5)]);
    expect(native.cancelTriggerNotifications).toHaveBeenCalled();
    expect(scheduled()).toEqual(['in 5']);
  });

  it('keeps the soonest when there are more than the system holds', async () => {
    await createAlerts().setReminders(
      Array.from({ length: 70 }, (_, n) => dueIn(70 - n)),
    );
    expect(scheduled()).toHaveLength(50);
    expect(scheduled().at(-1)).toBe('in 50');
  });

  it.each([
    [1, true],
    [0, false],
  ])(
    'with the alarm setting %d, asks for an exact alarm: %s',
    async (alarm, exact) => {
      native.getNotificationSettings.mockResolvedValue(settings(1, alarm));
      await createAlerts().setReminders([dueIn(5)]);
      const [, trigger] = native.createTriggerNotification.mock.lastCall;
      expect(Boolean(trigger.alarmManager)).toBe(exact);
    },
  );

  it('sets none after the sign-out that followed it', async () => {
    const alerts = createAlerts();
    await Promise.all([alerts.setReminders([dueIn(5)]), alerts.clear()]);
    expect(
      native.cancelAllNotifications.mock.invocationCallOrder[0],
    ).toBeGreaterThan(
      native.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });
});

describe('taps', () => {
  it('reports a press in the foreground and the background, but no dismissal', async () => {
    const opened = jest.fn();
    createAlerts().onOpen(opened);
    DeviceEventEmitter.emit(EVENT, {
      type: DISMISSED,
      detail: { notification },
    });
    DeviceEventEmitter.emit(EVENT, { type: PRESS, detail: { notification } });
    await headlessTasks.get(EVENT)()({ type: PRESS, detail: { notification } });
    expect(opened.mock.calls).toEqual([[subject], [subject]]);
  });

  it('holds the tap that started the app for the first listener alone', async () => {
    native.getInitialNotification.mockResolvedValueOnce({
      notification,
      pressAction: { id: 'default' },
    });
    const alerts = createAlerts();
    await new Promise(setImmediate);

    const [first, second] = [jest.fn(), jest.fn()];
    alerts.onOpen(first)();
    alerts.onOpen(second);
    expect(first.mock.calls).toEqual([[subject]]);
    expect(second).not.toHaveBeenCalled();
  });
});
