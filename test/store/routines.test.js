import {
  clearCompleted,
  deleteTimer,
  duplicateTimer,
} from '../../src/redux/slices/timersSlice';
import { launchApp } from '../support/AppDriver';
import {
  COMPLETE,
  EXTEND_5_MIN,
  NOW,
  PAUSE,
  RESET,
  ROUTINE_FIELDS,
  SKIP,
  UNDO_SKIP,
  WEEK,
  WEEKDAYS,
  parseTime,
} from '../support/fixtures';

describe.each(['ios', 'android'])('routine notifications on %s', platform => {
  async function launchWithRoutine(overrides, now = NOW) {
    const app = await launchApp({ platform, now });
    await app.addTimer({ ...ROUTINE_FIELDS, ...overrides });
    return app;
  }

  async function launchMidRun() {
    const app = await launchWithRoutine();
    await app.reopenAt(parseTime('2027-01-11 09:30'));
    return app;
  }

  test('an open app starts the timer on the second', async () => {
    const app = await launchWithRoutine({
      repeatDays: [5],
      autoStartTime: '12:01',
    });
    await app.advanceTo(parseTime('2027-01-08 12:01') - 1);
    expect(app.getTimer('Routine').state).toBe('idle');

    await app.advanceBy(1);
    expect(app.getTimer('Routine')).toMatchObject({
      state: 'running',
      lastAutoStartDate: '2027-01-08',
    });
  });

  test('a closed app gets the start notice, then the end alert', async () => {
    const app = await launchWithRoutine({ durationSec: 30, toneId: 'bell' });
    await app.closeUntil(parseTime('2027-01-12 00:00'));
    expect(app.deliveries).toMatchObject([
      {
        deliveredAt: parseTime('2027-01-11 09:00'),
        body: 'Routine started',
        toneId: null,
      },
      {
        deliveredAt: parseTime('2027-01-11 09:00:30'),
        body: 'Time is up',
        toneId: 'bell',
        extendSec: 60,
      },
    ]);
  });

  test('each repeat day has a weekly start and a weekly end', async () => {
    const app = await launchWithRoutine({ repeatDays: [1, 3] });
    expect(app.scheduler.listArmed().map(item => item.weeklyTime)).toEqual([
      { weekday: 1, hour: 9, minute: 0, second: 0 },
      { weekday: 1, hour: 10, minute: 0, second: 0 },
      { weekday: 3, hour: 9, minute: 0, second: 0 },
      { weekday: 3, hour: 10, minute: 0, second: 0 },
    ]);
  });

  test('`notices` records the start notice of each repeat day', async () => {
    const app = await launchWithRoutine({ repeatDays: [1, 3] });
    const [monday, , wednesday] = app.scheduler.listArmed();
    expect(app.storage.readJson('notices')).toMatchObject([
      { timerId: 'Routine', weekday: 1, notificationId: monday.id },
      { timerId: 'Routine', weekday: 3, notificationId: wednesday.id },
    ]);
  });

  test('opening the app mid-run leaves one alert at the end', async () => {
    const app = await launchMidRun();
    await app.closeUntil(parseTime('2027-01-12 00:00'));
    expect(app.listEndTimes()).toEqual([parseTime('2027-01-11 10:00')]);
  });

  test.each([
    ['extended', EXTEND_5_MIN, ['2027-01-11 10:05', '2027-01-18 10:00']],
    ['reset', RESET, ['2027-01-18 10:00']],
    ['completed', COMPLETE, ['2027-01-18 10:00']],
    ['paused', PAUSE, []],
  ])('a run %s at 09:30 does not alert at 10:00', async (_, command, ends) => {
    const app = await launchMidRun();
    await app.runCommand('Routine', command);
    await app.closeUntil(parseTime('2027-01-19 00:00'));
    expect(app.listEndTimes()).toEqual(ends.map(parseTime));
  });

  test('a replaced trigger turns weekly again afterwards', async () => {
    const app = await launchMidRun();
    await app.runCommand('Routine', EXTEND_5_MIN);
    await app.reopenAt(parseTime('2027-01-12 00:00'));
    expect(app.scheduler.listArmed()).toMatchObject([
      { weeklyTime: { hour: 9 } },
      { weeklyTime: { hour: 10 } },
    ]);
  });

  test('a button on a weekly alert acts on the auto-started run', async () => {
    const app = await launchWithRoutine();
    await app.closeUntil(parseTime('2027-01-18 10:02'));
    await app.pressAction(app.deliveries.at(-1).id, COMPLETE);
    expect(app.storage.readJson('timers')[0].state).toBe('completed');
  });

  test('a skipped start delivers nothing until the week after', async () => {
    const app = await launchWithRoutine();
    await app.runCommand('Routine', SKIP);
    await app.closeUntil(parseTime('2027-01-19 00:00'));
    expect(app.deliveries.map(delivery => delivery.deliveredAt)).toEqual([
      parseTime('2027-01-18 09:00'),
      parseTime('2027-01-18 10:00'),
    ]);
  });

  test('undoing a skip restores the weekly triggers', async () => {
    const app = await launchWithRoutine();
    const expectedTriggers = app.scheduler.listArmed();
    await app.runCommand('Routine', SKIP);
    await app.runCommand('Routine', UNDO_SKIP);
    expect(app.scheduler.listArmed()).toEqual(expectedTriggers);
  });

  test('editing the schedule leaves only the new triggers', async () => {
    const app = await launchWithRoutine();
    await app.updateTimer('Routine', {
      repeatDays: [2],
      autoStartTime: '14:00',
    });
    expect(app.scheduler.listArmed().map(item => item.fireAt)).toEqual([
      parseTime('2027-01-12 14:00'),
      parseTime('2027-01-12 15:00'),
    ]);
  });

  test('a duplicate keeps its triggers when the original is deleted', async () => {
    const app = await launchWithRoutine();
    await app.dispatch(
      duplicateTimer({ timerId: 'Routine', duplicateId: 'copy' }),
    );
    await app.dispatch(deleteTimer('Routine'));
    expect(app.scheduler.listArmed().map(item => item.id)).toEqual([
      expect.stringMatching(/^start:copy:/),
      expect.stringMatching(/^end:copy:/),
    ]);
  });

  test.each([
    ['deleting', () => deleteTimer('Routine')],
    ['clearing', () => clearCompleted({ keepRoutines: false })],
  ])('%s a routine leaves nothing scheduled', async (_, createAction) => {
    const app = await launchMidRun();
    await app.runCommand('Routine', COMPLETE);
    await app.dispatch(createAction());
    expect(app.scheduler.listArmed()).toEqual([]);
    expect(app.storage.readJson('notices')).toEqual([]);
  });

  test('a run across a clock change ends after its elapsed duration', async () => {
    setTimeZone('America/New_York');
    const app = await launchWithRoutine(
      { repeatDays: [6], autoStartTime: '23:00', durationSec: 8 * 3600 },
      parseTime('2027-03-01 12:00'),
    );
    await app.closeUntil(parseTime('2027-03-22 00:00'));
    expect(app.listEndTimes()).toEqual(
      ['2027-03-07 07:00', '2027-03-14 08:00', '2027-03-21 07:00'].map(
        parseTime,
      ),
    );
  });

  test('opening the app in a new time zone moves the triggers', async () => {
    const app = await launchWithRoutine();
    await app.sendToBackground();
    setTimeZone('Australia/Sydney');
    await app.openApp();
    await app.closeUntil(parseTime('2027-01-13 00:00'));
    expect(app.listEndTimes()).toEqual([parseTime('2027-01-11 10:00+11:00')]);
  });

  test('three weekday routines deliver 180 alerts in 12 unopened weeks', async () => {
    setTimeZone('Europe/Berlin');
    const now = parseTime('2027-01-10 12:00');
    const app = await launchApp({ platform, now });
    for (const autoStartTime of ['07:00', '12:30', '18:00']) {
      await app.addTimer({
        name: autoStartTime,
        repeatDays: WEEKDAYS,
        autoStartTime,
      });
    }
    await app.closeUntil(now + 12 * WEEK);
    const clockTimes = app
      .listEndTimes()
      .map(instant => new Date(instant).toTimeString().slice(0, 5));
    expect(clockTimes).toEqual(
      Array(60).fill(['07:10', '12:40', '18:10']).flat(),
    );
  });
});
