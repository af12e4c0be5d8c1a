import { applyCommand } from '../../src/domain/commands';
import {
  ANDROID_CAPABILITIES,
  IOS_CAPABILITIES,
} from '../../src/domain/notifications/capabilities';
import { planNotifications } from '../../src/domain/notifications/plan';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  EVERY_DAY,
  NOW,
  ROUTINE_FIELDS,
  SKIP,
  START,
  buildRunningTimer,
  buildTimer,
  parseTime,
} from '../support/fixtures';

function buildDailyRoutines(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTimer({
      name: `Routine ${index}`,
      repeatDays: EVERY_DAY,
      autoStartTime: `${13 + (index % 5)}:00`,
    }),
  );
}

const planOnIos = (timers, now = NOW) =>
  planNotifications(timers, DEFAULT_SETTINGS, IOS_CAPABILITIES, now);

function listRunKeys({ notifications }, kind) {
  return notifications
    .filter(({ event }) => event?.kind === kind)
    .map(({ event }) => `${event.timer.id} ${event.occurrence?.date}`);
}

describe.each([
  ['iOS', IOS_CAPABILITIES, 64],
  ['Android', ANDROID_CAPABILITIES, 50],
])('over the pending limit on %s', (_, capabilities, limit) => {
  const createPlan = timers =>
    planNotifications(timers, DEFAULT_SETTINGS, capabilities, NOW);

  test('five daily routines fill the limit with one-shots', () => {
    const { notifications } = createPlan(buildDailyRoutines(5));
    expect(notifications.map(item => item.isWeekly)).toEqual(
      Array(limit).fill(false),
    );
  });

  test('every planned start has its end', () => {
    const plan = createPlan(buildDailyRoutines(50));
    expect(listRunKeys(plan, 'start')).not.toEqual([]);
    expect(listRunKeys(plan, 'end')).toEqual(
      expect.arrayContaining(listRunKeys(plan, 'start')),
    );
  });

  test('the ends of 50 running routines come first', () => {
    const timers = buildDailyRoutines(50).map(timer =>
      applyCommand(timer, START, NOW),
    );
    expect(createPlan(timers).notifications.slice(0, 50)).toMatchObject(
      timers.map(timer => ({ title: timer.name, fireAt: timer.endAt })),
    );
  });
});

describe('on iOS', () => {
  test('truncatedAt is the start of the first run without an alert', () => {
    expect(planOnIos(buildDailyRoutines(5)).truncatedAt).toBe(
      parseTime('2027-01-14 15:00'),
    );
  });

  test('the last slot asks the user to open the app a day before that', () => {
    expect(planOnIos(buildDailyRoutines(5)).notifications.at(-1)).toMatchObject(
      {
        title: expect.stringContaining('Open Meanwhile'),
        fireAt: parseTime('2027-01-13 15:00'),
        toneId: null,
      },
    );
  });

  test('exactly 64 weekly triggers fit without a reminder', () => {
    const fourDayRoutine = buildTimer({
      ...ROUTINE_FIELDS,
      repeatDays: [1, 2, 3, 4],
    });
    const { notifications } = planOnIos([
      ...buildDailyRoutines(4),
      fourDayRoutine,
    ]);
    expect(notifications.map(item => item.isWeekly)).toEqual(
      Array(64).fill(true),
    );
  });

  test('a reminder precedes the expiry of the one-shots after a skip', () => {
    const { notifications } = planOnIos([
      applyCommand(buildTimer(ROUTINE_FIELDS), SKIP, NOW),
    ]);
    expect(notifications.slice(-2)).toMatchObject([
      { body: 'Routine started', fireAt: parseTime('2027-04-12 09:00') },
      { event: null, fireAt: parseTime('2027-04-18 09:00') },
    ]);
  });

  test('an end in the second pass of a repeated hour is never early', () => {
    setTimeZone('America/New_York');
    const now = parseTime('2027-11-07 00:30-04:00');
    const timer = buildRunningTimer({ durationSec: 7200 }, now);
    expect(planOnIos([timer], now).notifications[0].fireAt).toBe(
      parseTime('2027-11-07 02:00-05:00'),
    );
  });
});

test('an alert has no extend button if the amount exceeds the cap', () => {
  const { notifications } = planOnIos([
    buildRunningTimer({ durationSec: 86_399 }),
  ]);
  expect(notifications[0].extendSec).toBeNull();
});
