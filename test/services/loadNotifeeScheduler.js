import { InMemoryStorage } from '../fakes/InMemoryStorage';
import { NOW } from '../support/fixtures';

const EVENT_NAME = 'app.notifee.notification-event';

function createNativeModule(settings) {
  const resolveTo = value => jest.fn(async () => value);
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: resolveTo(settings),
    requestPermission: resolveTo(settings),
    openNotificationSettings: resolveTo(),
    openAlarmPermissionSettings: resolveTo(),
    setNotificationCategories: resolveTo(),
    getChannels: resolveTo([]),
    getChannelGroups: resolveTo([]),
    createTriggerNotification: resolveTo(),
    getTriggerNotifications: resolveTo([]),
    getDisplayedNotifications: resolveTo([]),
    getInitialNotification: resolveTo(null),
    cancelTriggerNotification: resolveTo(),
    cancelDisplayedNotification: resolveTo(),
    cancelAllNotificationsWithIds: resolveTo(),
  };
}

/**
 * Loads the real adapter and Notifee's real JavaScript, validators included,
 * over a fake native module. Notifee reads the platform at import.
 */
export function loadNotifeeScheduler(
  platform,
  { authorizationStatus = 1, alarm = 1, apiLevel = 34 } = {},
) {
  jest.resetModules();
  jest.useFakeTimers({ now: NOW });
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Object.defineProperties(Platform, {
    OS: { value: platform },
    Version: { value: apiLevel },
  });
  const native = createNativeModule({
    authorizationStatus,
    android: { alarm },
    ios: {},
  });
  native.ANDROID_API_LEVEL = platform === 'android' ? apiLevel : undefined;
  NativeModules.NotifeeApiModule = native;
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  const {
    createNotifeeScheduler,
  } = require('../../src/services/alerts/createNotifeeScheduler');
  const storage = new InMemoryStorage();
  return {
    native,
    Linking,
    scheduler: createNotifeeScheduler(storage),
    restartScheduler: () => createNotifeeScheduler(storage),
    EventType: require('@notifee/react-native').EventType,
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: event =>
      platform === 'android'
        ? headlessTasks.get(EVENT_NAME)()(event)
        : DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event),
  };
}
