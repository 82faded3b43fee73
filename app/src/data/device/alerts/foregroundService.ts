import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import type { ForegroundService, ServiceStatus } from '../../../domain/alerts';
import type { SubscribeToEvents } from './notifeeEvents';
import { createTaskQueue } from './taskQueue';
import { toNotification } from './toNotification';

const CHANNEL_ID = 'watch';
const STOP_ACTION_ID = 'stop';

async function displayStatus(status: ServiceStatus): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: status.channelName,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification(
    toNotification(status, {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      // It must match the type in AndroidManifest.xml.
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: [
        { title: status.stopLabel, pressAction: { id: STOP_ACTION_ID } },
      ],
    }),
  );
}

export function createForegroundService(
  subscribe: SubscribeToEvents,
): ForegroundService {
  const enqueue = createTaskQueue();
  let isRunning = false;
  let finishRunner: (() => void) | undefined;
  let backgroundedAtMs: number | null = null;

  // By the wall clock, since the monotonic one may stop while the phone sleeps.
  AppState.addEventListener('change', state => {
    backgroundedAtMs = state === 'background' ? Date.now() : null;
  });
  // React Native runs timers in the background only while this promise is pending.
  notifee.registerForegroundService(async () => {
    // The service may have been stopped before Android called its runner.
    if (!isRunning) return;
    await new Promise<void>(resolve => {
      finishRunner = resolve;
    });
  });

  return {
    show: status =>
      enqueue(() => {
        isRunning = true;
        return displayStatus(status);
      }),
    stop: () =>
      enqueue(() => {
        isRunning = false;
        finishRunner?.();
        return notifee.stopForegroundService();
      }),
    getBackgroundDurationMs: () =>
      backgroundedAtMs === null ? 0 : Date.now() - backgroundedAtMs,
    onStopPress: listener =>
      subscribe(({ type, detail }) => {
        const isStopAction = detail.pressAction?.id === STOP_ACTION_ID;
        if (type === EventType.ACTION_PRESS && isStopAction) listener();
      }),
  };
}
