import { MINUTE, NOW, parseTime } from '../support/fixtures';
import { loadNotifeeScheduler } from './loadNotifeeScheduler';

const AlarmType = {
  ALLOW_WHILE_IDLE: 1,
  EXACT_ALLOW_WHILE_IDLE: 3,
  ALARM_CLOCK: 4,
};
const RepeatFrequency = { NONE: -1, WEEKLY: 2 };
const CancelType = { DISPLAYED: 1, TRIGGER: 2 };

const CONTENT = {
  fireAt: NOW + MINUTE,
  title: 'Pasta',
  body: 'Time is up',
  toneId: 'bell',
  vibrate: true,
  extendSec: 300,
  fingerprint: 'abc',
};

/** Schedules a one-shot and returns what the native module received. */
async function scheduleOneShot(platform, overrides, permission) {
  const { scheduler, native } = loadNotifeeScheduler(platform, permission);
  const { fireAt, title, body, toneId, ...options } = {
    ...CONTENT,
    ...overrides,
  };
  const result = await scheduler.scheduleAt(
    'id',
    fireAt,
    title,
    body,
    toneId,
    options,
  );
  const [notification, trigger] =
    native.createTriggerNotification.mock.lastCall ?? [];
  return { scheduler, native, result, notification, trigger };
}

describe.each(['android', 'ios'])('on %s', platform => {
  test('scheduleAt creates a one-shot trigger', async () => {
    expect(await scheduleOneShot(platform)).toMatchObject({
      result: 'id',
      notification: { id: 'id', title: 'Pasta', body: 'Time is up' },
      trigger: {
        timestamp: NOW + MINUTE,
        repeatFrequency: RepeatFrequency.NONE,
      },
    });
  });

  test('scheduleAt resolves to null without permission', async () => {
    const { result, native } = await scheduleOneShot(
      platform,
      {},
      { authorizationStatus: 0 },
    );
    expect(result).toBeNull();
    expect(native.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('a time that has just passed fires within a second', async () => {
    const { trigger } = await scheduleOneShot(platform, { fireAt: NOW - 5 });
    expect(trigger.timestamp).toBeLessThanOrEqual(NOW + 1000);
  });

  test('scheduleWeekly starts at the next matching second', async () => {
    const { scheduler, native } = loadNotifeeScheduler(platform);
    await scheduler.scheduleWeekly('id', 1, 9, 0, 'Plank', 'Time is up', {
      ...CONTENT,
      second: 30,
    });
    expect(native.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: parseTime('2027-01-11 09:00:30'),
      repeatFrequency: RepeatFrequency.WEEKLY,
    });
  });

  test('getPending returns the fingerprint that was scheduled', async () => {
    const { scheduler, native, notification, trigger } =
      await scheduleOneShot(platform);
    native.getTriggerNotifications.mockResolvedValue([
      { notification, trigger },
    ]);
    expect(await scheduler.getPending()).toEqual([
      { id: 'id', fingerprint: 'abc' },
    ]);
  });

  test('getDisplayedIds lists the notifications in the tray', async () => {
    const { scheduler, native, notification } = await scheduleOneShot(platform);
    native.getDisplayedNotifications.mockResolvedValue([
      { id: 'id', notification },
    ]);
    expect(await scheduler.getDisplayedIds()).toEqual(['id']);
  });
});

describe('Android options', () => {
  test.each([
    ['an end', { toneId: 'bell' }, { alarm: 1 }, AlarmType.ALARM_CLOCK],
    [
      'a notice',
      { toneId: null },
      { alarm: 1 },
      AlarmType.EXACT_ALLOW_WHILE_IDLE,
    ],
    [
      'an end without exact alarms',
      { toneId: 'bell' },
      { alarm: 0 },
      AlarmType.ALLOW_WHILE_IDLE,
    ],
  ])(
    '%s gets the right alarm type',
    async (_, content, permission, expectedType) => {
      const { trigger } = await scheduleOneShot('android', content, permission);
      expect(trigger.alarmManager).toEqual({ type: expectedType });
    },
  );

  test.each([
    [{ toneId: 'bell', vibrate: true }, 'alert_bell_vibration_on'],
    [{ toneId: 'silent', vibrate: false }, 'alert_silent_vibration_off'],
    [{ toneId: null }, 'notices'],
  ])('%j uses channel %s', async (content, expectedChannelId) => {
    const { notification } = await scheduleOneShot('android', content);
    expect(notification.android.channelId).toBe(expectedChannelId);
  });

  test('the sound is named without its extension for Android 7', async () => {
    const { notification } = await scheduleOneShot('android');
    expect(notification.android.sound).toBe('tone_bell');
  });

  test('a tap launches the app', async () => {
    const { notification } = await scheduleOneShot('android');
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test.each([
    [{ extendSec: 300 }, ['Stop', '+5 min', 'Complete']],
    [{ extendSec: null }, ['Stop', 'Complete']],
    [{ toneId: null }, undefined],
  ])('%j has the buttons %j', async (content, expectedTitles) => {
    const { notification } = await scheduleOneShot('android', content);
    expect(notification.android.actions?.map(action => action.title)).toEqual(
      expectedTitles,
    );
  });

  test('markup is escaped', async () => {
    const { notification } = await scheduleOneShot('android', {
      title: '<b>M&M</b>',
      body: 'a  < b\nc',
    });
    expect(notification).toMatchObject({
      title: '&lt;b&gt;M&amp;M&lt;/b&gt;',
      body: 'a&nbsp; &lt; b<br>c',
      android: { style: { text: 'a&nbsp; &lt; b<br>c' } },
    });
  });

  test.each([
    ['cancel', CancelType.TRIGGER],
    ['dismiss', CancelType.DISPLAYED],
  ])('%s removes only type %i', async (method, expectedType) => {
    const { scheduler, native } = loadNotifeeScheduler('android');
    await scheduler[method]('id');
    expect(
      native.cancelAllNotificationsWithIds.mock.lastCall.slice(0, 2),
    ).toEqual([['id'], expectedType]);
  });
});

describe('iOS options', () => {
  test('the time is rounded up to a whole second', async () => {
    const { trigger } = await scheduleOneShot('ios', { fireAt: NOW + 5001 });
    expect(trigger.timestamp).toBe(NOW + 6000);
  });

  test('an end is time-sensitive', async () => {
    const { notification } = await scheduleOneShot('ios');
    expect(notification.ios.interruptionLevel).toBe('timeSensitive');
  });

  test.each([
    [{ toneId: 'bell' }, 'tone_bell.wav'],
    [{ toneId: 'silent', vibrate: true }, 'tone_silent.wav'],
    [{ toneId: 'silent', vibrate: false }, undefined],
    [{ toneId: null }, undefined],
  ])('%j has the sound %s', async (content, expectedSound) => {
    const { notification } = await scheduleOneShot('ios', content);
    expect(notification.ios.sound).toBe(expectedSound);
  });

  test('it is hidden in the foreground', async () => {
    const { notification } = await scheduleOneShot('ios');
    expect(
      Object.values(notification.ios.foregroundPresentationOptions),
    ).toEqual(Array(5).fill(false));
  });

  test('its category is registered with the three buttons', async () => {
    const { notification, native } = await scheduleOneShot('ios');
    const [categories] = native.setNotificationCategories.mock.lastCall;
    const category = categories.find(
      ({ id }) => id === notification.ios.categoryId,
    );
    expect(category.actions.map(action => action.title)).toEqual([
      'Stop',
      '+5 min',
      'Complete',
    ]);
  });

  test('markup is not escaped', async () => {
    const { notification } = await scheduleOneShot('ios', {
      title: '<b>M&M</b>',
    });
    expect(notification.title).toBe('<b>M&M</b>');
  });

  test.each([
    ['cancel', 'cancelTriggerNotification'],
    ['dismiss', 'cancelDisplayedNotification'],
  ])('%s calls %s', async (method, nativeMethod) => {
    const { scheduler, native } = loadNotifeeScheduler('ios');
    await scheduler[method]('id');
    expect(native[nativeMethod]).toHaveBeenCalledWith('id');
  });
});
