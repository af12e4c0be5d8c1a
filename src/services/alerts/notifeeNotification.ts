import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { colors } from '../../constants/colors';
import { ALERT_VIBRATION_PATTERN } from '../../constants/vibration';
import { EXTEND_AMOUNTS_SEC } from '../../domain/settings';
import { SILENT_TONE_ID, getTone } from '../../domain/tones';
import type { NotificationOptions } from './AlertScheduler';
import { NOTICE_CHANNEL_ID, getAlertChannelId } from './androidChannels';
import { listActions } from './notificationActions';

export interface NotificationContent extends NotificationOptions {
  id: string;
  title: string;
  body: string;
  toneId: string | null;
}

/** Notifee parses Android titles and bodies as HTML, which collapses spaces. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/ (?= )/g, '&nbsp;')
    .replace(/\r?\n/g, '<br>');
}

function getAndroidAlertOptions(
  toneId: string,
  { vibrate, extendSec }: NotificationOptions,
): NotificationAndroid {
  return {
    channelId: getAlertChannelId(toneId, vibrate),
    category: AndroidCategory.ALARM,
    // Notifee never releases the wake locks that this option acquires.
    lightUpScreen: false,
    actions: listActions(extendSec).map(({ id, title }) => ({
      title,
      pressAction: { id },
    })),
    // Android 7 has no channels and takes these from the notification.
    importance: AndroidImportance.HIGH,
    sound: getTone(toneId).assetFile.replace(/\.wav$/, ''),
    ...(vibrate && { vibrationPattern: ALERT_VIBRATION_PATTERN }),
  };
}

export function buildAndroidNotification(
  content: NotificationContent,
): Notification {
  const { id, title, body, toneId, fingerprint } = content;
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { fingerprint },
    android: {
      channelId: NOTICE_CHANNEL_ID,
      importance: AndroidImportance.DEFAULT,
      // Notifee's default, ALL, gives notices the system sound on Android 7.
      defaults: [AndroidDefaults.LIGHTS],
      visibility: AndroidVisibility.PRIVATE,
      smallIcon: 'ic_notification',
      color: colors.primary,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      showTimestamp: true,
      autoCancel: true,
      onlyAlertOnce: false,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...(toneId !== null && getAndroidAlertOptions(toneId, content)),
    },
  };
}

function getCategoryId(extendSec: number | null): string {
  return `alert-extend-${extendSec ?? 'none'}`;
}

/** iOS takes a notification's buttons from a category registered in advance. */
export function listIosCategories(): IOSNotificationCategory[] {
  return [...EXTEND_AMOUNTS_SEC, null].map(extendSec => ({
    id: getCategoryId(extendSec),
    actions: listActions(extendSec).map(({ id, title }) => ({
      id,
      title,
      foreground: false,
      destructive: false,
      authenticationRequired: false,
    })),
  }));
}

/** iOS vibrates only with a sound, so the silent file stands for vibration. */
function getIosSound({ toneId, vibrate }: NotificationContent) {
  const isMuted = toneId === null || (toneId === SILENT_TONE_ID && !vibrate);
  return isMuted ? {} : { sound: getTone(toneId).assetFile };
}

export function buildIosNotification(
  content: NotificationContent,
): Notification {
  const { id, title, body, toneId, extendSec, fingerprint } = content;
  return {
    id,
    title,
    body,
    data: { fingerprint },
    ios: {
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: false,
        sound: false,
      },
      interruptionLevel: toneId === null ? 'active' : 'timeSensitive',
      ...(toneId !== null && { categoryId: getCategoryId(extendSec) }),
      ...getIosSound(content),
    },
  };
}
