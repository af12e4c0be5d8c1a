import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { AlertPermission } from '../../domain/notifications/permission';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { NOTICE_CHANNEL_ID } from './androidChannels';

const PERMISSION_REQUESTED_KEY = 'permissionRequested';
const ANDROID_13_API_LEVEL = 33;

/** Android 13 and later report DENIED before the first request too. */
function isDenialAmbiguous(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
}

async function isAlertChannelBlocked(): Promise<boolean> {
  const [groups, channels] = await Promise.all([
    notifee.getChannelGroups(),
    notifee.getChannels(),
  ]);
  return [...groups, ...channels].some(
    ({ id, blocked }) => blocked && id !== NOTICE_CHANNEL_ID,
  );
}

export async function readPermission(
  storage: KeyValueStorage,
): Promise<AlertPermission> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    const isUnrequested =
      isDenialAmbiguous() &&
      (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null;
    return isUnrequested ? 'undetermined' : 'denied';
  }
  if (Platform.OS === 'ios') {
    return 'granted';
  }
  if (android.alarm === AndroidNotificationSetting.DISABLED) {
    return 'inexact';
  }
  return (await isAlertChannelBlocked()) ? 'channelBlocked' : 'granted';
}

export async function promptForPermission(
  storage: KeyValueStorage,
): Promise<void> {
  await notifee.requestPermission({
    alert: true,
    sound: true,
    badge: false,
    carPlay: false,
    provisional: false,
    announcement: false,
    criticalAlert: false,
  });
  if (isDenialAmbiguous()) {
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  }
}

export function openPermissionSettings(
  permission: AlertPermission,
): Promise<void> {
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  return permission === 'inexact'
    ? notifee.openAlarmPermissionSettings()
    : notifee.openNotificationSettings();
}
