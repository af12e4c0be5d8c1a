import notifee, {
  AlarmType,
  RepeatFrequency,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  ANDROID_CAPABILITIES,
  IOS_CAPABILITIES,
} from '../../domain/notifications/capabilities';
import {
  type AlertPermission,
  canNotify,
} from '../../domain/notifications/permission';
import {
  ceilToSecond,
  getNextWallTime,
  toInstant,
} from '../../domain/wallTime';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { AlertScheduler } from './AlertScheduler';
import { subscribeToNotifeeEvents } from './notifeeEvents';
import {
  type NotificationContent,
  buildAndroidNotification,
  buildIosNotification,
  listIosCategories,
} from './notifeeNotification';
import {
  openPermissionSettings,
  promptForPermission,
  readPermission,
} from './notifeePermission';

/** Notifee throws for a timestamp that has passed by the time it is checked. */
const MIN_LEAD_MS = 250;

export function createNotifeeScheduler(
  storage: KeyValueStorage,
): AlertScheduler {
  const isAndroid = Platform.OS === 'android';
  let lastPermission: AlertPermission | null = null;
  let areCategoriesRegistered = false;

  async function getPermission() {
    lastPermission = await readPermission(storage);
    return lastPermission;
  }

  function getAlarmType({ toneId }: NotificationContent): AlarmType {
    // Without the permission, Notifee accepts an exact type and sets no alarm.
    if (lastPermission === 'inexact') {
      return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    }
    // Doze rate-limits every type except SET_ALARM_CLOCK.
    return toneId === null
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_ALARM_CLOCK;
  }

  function scheduleOnAndroid(
    content: NotificationContent,
    trigger: TimestampTrigger,
  ) {
    return notifee.createTriggerNotification(
      buildAndroidNotification(content),
      { ...trigger, alarmManager: { type: getAlarmType(content) } },
    );
  }

  async function scheduleOnIos(
    content: NotificationContent,
    trigger: TimestampTrigger,
  ) {
    if (!areCategoriesRegistered) {
      await notifee.setNotificationCategories(listIosCategories());
      areCategoriesRegistered = true;
    }
    // iOS truncates to whole seconds, which would fire before the run ends.
    const timestamp = ceilToSecond(trigger.timestamp);
    return notifee.createTriggerNotification(buildIosNotification(content), {
      ...trigger,
      timestamp,
    });
  }

  async function scheduleTrigger(
    content: NotificationContent,
    fireAt: number,
    repeatFrequency: RepeatFrequency,
  ) {
    if (!canNotify(lastPermission ?? (await getPermission()))) {
      return null;
    }
    const scheduleOnPlatform = isAndroid ? scheduleOnAndroid : scheduleOnIos;
    return scheduleOnPlatform(content, {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      repeatFrequency,
    });
  }

  return {
    capabilities: isAndroid ? ANDROID_CAPABILITIES : IOS_CAPABILITIES,
    getPermission,
    async requestPermission() {
      await promptForPermission(storage);
      return canNotify(await getPermission()) ? 'granted' : 'denied';
    },
    async openSettings() {
      await openPermissionSettings(await getPermission());
    },
    scheduleAt(id, fireAtMs, title, body, toneId, options) {
      return scheduleTrigger(
        { ...options, id, title, body, toneId },
        Math.max(fireAtMs, Date.now() + MIN_LEAD_MS),
        RepeatFrequency.NONE,
      );
    },
    scheduleWeekly(id, weekday, hour, minute, title, body, options) {
      const weeklyTime = { weekday, hour, minute, second: options.second };
      return scheduleTrigger(
        { ...options, id, title, body },
        toInstant(getNextWallTime(weeklyTime, Date.now())),
        RepeatFrequency.WEEKLY,
      );
    },
    async getPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification: { id, data } }) =>
        id === undefined ? [] : { id, fingerprint: String(data?.fingerprint) },
      );
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    async getDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ id }) => id ?? []);
    },
    dismiss: id => notifee.cancelDisplayedNotification(id),
    subscribe: subscribeToNotifeeEvents,
  };
}
