import { loadNotifeeScheduler } from './loadNotifeeScheduler';

const NOT_DETERMINED = { authorizationStatus: -1 };
const DENIED = { authorizationStatus: 0 };
const AUTHORIZED = { authorizationStatus: 1 };
const NO_EXACT_ALARMS = { alarm: 0, apiLevel: 31 };

test.each([
  ['ios', NOT_DETERMINED, 'undetermined'],
  ['ios', DENIED, 'denied'],
  ['ios', AUTHORIZED, 'granted'],
  ['android', { ...DENIED, apiLevel: 33 }, 'undetermined'],
  ['android', { ...DENIED, apiLevel: 32 }, 'denied'],
  ['android', NO_EXACT_ALARMS, 'inexact'],
  ['android', AUTHORIZED, 'granted'],
])(
  'before any prompt, %s with %j reads as %s',
  async (platform, settings, expected) => {
    const { scheduler } = loadNotifeeScheduler(platform, settings);
    expect(await scheduler.getPermission()).toBe(expected);
  },
);

test('Android 13 remembers a refused prompt in the next process', async () => {
  const { scheduler, restartScheduler } = loadNotifeeScheduler(
    'android',
    DENIED,
  );
  expect(await scheduler.requestPermission()).toBe('denied');
  expect(await restartScheduler().getPermission()).toBe('denied');
});

test.each([
  [DENIED, 'openNotificationSettings'],
  [NO_EXACT_ALARMS, 'openAlarmPermissionSettings'],
])('Android with %j calls %s', async (settings, nativeMethod) => {
  const { scheduler, native } = loadNotifeeScheduler('android', settings);
  await scheduler.openSettings();
  expect(native[nativeMethod]).toHaveBeenCalledTimes(1);
});

test("iOS opens the app's page in the system settings", async () => {
  const { scheduler, Linking } = loadNotifeeScheduler('ios', DENIED);
  await scheduler.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['getChannels', 'alert_bell_vibration_on', 'channelBlocked'],
  ['getChannelGroups', 'alerts', 'channelBlocked'],
  ['getChannels', 'notices', 'granted'],
])(
  'Android with %s listing %s as blocked reads as %s',
  async (nativeMethod, id, expected) => {
    const { scheduler, native } = loadNotifeeScheduler('android');
    native[nativeMethod].mockResolvedValue([{ id, blocked: true }]);
    expect(await scheduler.getPermission()).toBe(expected);
  },
);
