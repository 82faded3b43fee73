import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { deferred } from '../support/deferred';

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
  getTriggerNotificationIds: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  cancelDisplayedNotifications: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
});
const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, task) => headlessTasks.set(name, task));
const { createAlerts } = jest.requireActual(
  '../../src/data/device/alerts/createAlerts',
);
const {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
} = jest.requireActual('@notifee/react-native');

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const { ACTION_PRESS, DISMISSED, PRESS } = EventType;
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

const getCancelledIds = () =>
  native.cancelAllNotificationsWithIds.mock.calls.flatMap(([ids]) => ids);

beforeEach(() => {
  jest.clearAllMocks();
  native.getNotificationSettings.mockResolvedValue(settings(1));
  native.getTriggerNotificationIds.mockResolvedValue([]);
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

it('keeps the lines of a body, which Android would join and truncate', async () => {
  await createAlerts().show({ ...alert, body: 'Lot 142\nThe high bid rose.' });
  expect(native.displayNotification.mock.lastCall[0].android.style.text).toBe(
    'Lot 142<br>The high bid rose.',
  );
});

it('dismisses an alert only once it is displayed', async () => {
  const display = deferred<void>();
  native.displayNotification.mockReturnValueOnce(display.promise);
  const alerts = createAlerts();
  const calls = Promise.all([alerts.show(alert), alerts.dismiss([alert.id])]);
  await new Promise(setImmediate);
  expect(getCancelledIds()).toEqual([]);

  display.resolve();
  await calls;
  expect(getCancelledIds()).toEqual([alert.id]);
});

describe('reminders', () => {
  const scheduled = () =>
    native.createTriggerNotification.mock.calls.map(([{ id }]) => id);

  it('leaves out those already due, on which notifee throws', async () => {
    await createAlerts().setReminders([dueIn(-1), dueIn(0), dueIn(5)]);
    expect(scheduled()).toEqual(['in 5']);
  });

  it('shows an overdue one only if its alarm has not fired', async () => {
    native.getTriggerNotificationIds.mockResolvedValue(['in -1']);
    await createAlerts().setReminders([dueIn(-2), dueIn(-1)]);
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ id: 'in -1' }],
    ]);
    expect(getCancelledIds()).toEqual(['in -1']);
  });

  it('keeps the soonest when there are more than the system holds', async () => {
    await createAlerts().setReminders(
      Array.from({ length: 70 }, (_, n) => dueIn(70 - n)),
    );
    expect(scheduled()).toHaveLength(50);
    expect(scheduled().at(-1)).toBe('in 50');
  });

  it('cancels only the ids that it will not create again', async () => {
    native.getTriggerNotificationIds.mockResolvedValue(['in 5', 'in 9']);
    await createAlerts().setReminders([dueIn(5), dueIn(7)]);
    expect(getCancelledIds()).toEqual(['in 9']);
    expect(scheduled()).toEqual(['in 5', 'in 7']);
  });

  it.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with the alarm setting %d, uses %s', async (alarm, alarmType) => {
    native.getNotificationSettings.mockResolvedValue(settings(1, alarm));
    await createAlerts().setReminders([dueIn(5)]);
    const [, trigger] = native.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType[alarmType] });
  });

  it('leaves none after a sign-out that overlaps their creation', async () => {
    native.getTriggerNotificationIds.mockImplementation(async () =>
      scheduled(),
    );
    const alerts = createAlerts();
    await Promise.all([alerts.setReminders([dueIn(5)]), alerts.clear()]);
    expect(getCancelledIds()).toEqual(['in 5']);
  });
});

describe('the foreground service', () => {
  const status = { ...alert, channelName: 'Watch', stopLabel: 'Stop' };
  const startRunner = () => headlessTasks.get(SERVICE_TASK)()({ notification });

  it('starts as dataSync, on a silent channel', async () => {
    await createAlerts().foregroundService.show(status);
    const [channel] = native.createChannel.mock.lastCall;
    expect(channel.importance).toBe(AndroidImportance.LOW);
    expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
      channelId: channel.id,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
    });
  });

  it('keeps its runner pending until it is stopped', async () => {
    const { foregroundService } = createAlerts();
    const onFinish = jest.fn();
    await foregroundService.show(status);
    const runner = startRunner().then(onFinish);
    await new Promise(setImmediate);
    expect(onFinish).not.toHaveBeenCalled();

    await foregroundService.stop();
    await runner;
    expect(native.stopForegroundService).toHaveBeenCalled();
  });

  it('finishes a runner that Android calls after the stop', async () => {
    const { foregroundService } = createAlerts();
    await foregroundService.show(status);
    await foregroundService.stop();
    await expect(startRunner()).resolves.toBeUndefined();
  });

  it('counts the time since the app left the foreground', () => {
    const { foregroundService } = createAlerts();
    const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    const now = jest.spyOn(Date, 'now').mockReturnValue(1_000);
    onAppState('background');
    now.mockReturnValue(61_000);
    const inBackgroundMs = foregroundService.getBackgroundDurationMs();
    now.mockRestore();
    onAppState('active');
    expect(inBackgroundMs).toBe(60_000);
    expect(foregroundService.getBackgroundDurationMs()).toBe(0);
  });

  it('reports a press of its Stop action in the background', async () => {
    const { foregroundService } = createAlerts();
    const onStopPress = jest.fn();
    foregroundService.onStopPress(onStopPress);
    await foregroundService.show(status);
    const [{ pressAction }] =
      native.displayNotification.mock.lastCall[0].android.actions;
    await headlessTasks.get(EVENT)()({
      type: ACTION_PRESS,
      detail: { notification, pressAction },
    });
    expect(onStopPress).toHaveBeenCalledTimes(1);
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
