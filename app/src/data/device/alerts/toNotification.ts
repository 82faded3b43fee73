import {
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alert } from '../../../domain/alerts';

export const ALERT_CHANNEL_ID = 'market';

/** Android reads an alert's texts as HTML, and they hold names that people typed. */
const escapeText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

export const toNotification = (
  { id, title, body, subject }: Alert,
  androidOverrides?: NotificationAndroid,
): Notification => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  data: { type: subject.type, refId: subject.refId },
  android: {
    channelId: ALERT_CHANNEL_ID,
    smallIcon: 'ic_alert',
    // The default style truncates the body to one line.
    style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    // Without it a tap opens nothing.
    pressAction: { id: 'default' },
    ...androidOverrides,
  },
  ios: { sound: 'default' },
});
