import fc from 'fast-check';
import { advanceTimer, getNextDeadline } from '../../src/domain/advance';
import { applyCommand } from '../../src/domain/commands';
import { getRemainingSec } from '../../src/domain/countdown';
import { editTimer } from '../../src/domain/editing/editTimer';
import { getNextStart, getSkippedStart } from '../../src/domain/schedule';
import { insertDuplicate } from '../../src/domain/timerList';
import { getUtcOffsetMs } from '../../src/domain/wallTime';
import {
  COMPLETE,
  DAY,
  EVERY_DAY,
  NOW,
  PAUSE,
  RESET,
  ROUTINE_FIELDS,
  SKIP,
  START,
  UNDO_SKIP,
  buildTimer,
  parseTime,
} from '../support/fixtures';

const routine = buildTimer(ROUTINE_FIELDS);

const advanceTo = (timer, time) => advanceTimer(timer, parseTime(time));
const applyAt = (timer, command, time) =>
  applyCommand(timer, command, parseTime(time));
const buildRoutineAt = (time, overrides) =>
  buildTimer({ ...ROUTINE_FIELDS, ...overrides }, parseTime(time));

function expectNextStart(timer, expectedTime) {
  expect(new Date(getNextStart(timer).startAt)).toEqual(
    new Date(parseTime(expectedTime)),
  );
}

describe('catch-up', () => {
  test('a missed start is backdated', () => {
    expect(advanceTo(routine, '2027-01-11 09:20')).toMatchObject({
      state: 'running',
      endAt: parseTime('2027-01-11 10:00'),
      lastAutoStartDate: '2027-01-11',
    });
  });

  test('a finished routine starts again from its full duration', () => {
    const finished = advanceTo(routine, '2027-01-11 11:00');
    const now = parseTime('2027-01-18 09:10');
    expect(getRemainingSec(advanceTimer(finished, now), now)).toBe(50 * 60);
  });

  test('a completed routine starts again', () => {
    const completed = applyCommand(routine, COMPLETE, NOW);
    expect(advanceTo(completed, '2027-01-11 09:00').state).toBe('running');
  });

  test('after a year the card shows the latest run', () => {
    expect(advanceTo(routine, '2028-01-12 00:00')).toMatchObject({
      state: 'finished',
      endedAt: parseTime('2028-01-10 10:00'),
    });
  });

  test('an occurrence during a manual run never comes back', () => {
    const started = applyAt(routine, START, '2027-01-11 08:30');
    const completed = applyAt(started, COMPLETE, '2027-01-11 09:31');
    expect(advanceTo(completed, '2027-01-11 09:32').state).toBe('completed');
  });

  test('an occurrence during a pause never comes back', () => {
    const paused = applyCommand(applyCommand(routine, START, NOW), PAUSE, NOW);
    expectNextStart(
      applyAt(paused, RESET, '2027-01-11 09:05'),
      '2027-01-18 09:00',
    );
  });

  test('a run that ends exactly at a start keeps its alert open', () => {
    const started = applyAt(routine, START, '2027-01-11 08:00');
    expect(advanceTo(started, '2027-01-11 09:00')).toMatchObject({
      state: 'running',
      openAlertAt: parseTime('2027-01-11 09:00'),
    });
  });

  test('one catch-up equals advancing at every deadline', () => {
    setTimeZone('Europe/Berlin');
    const schedules = fc.record({
      repeatDays: fc.subarray(EVERY_DAY, { minLength: 1 }),
      autoStartTime: fc.constantFrom('00:00', '02:30', '09:00', '23:59'),
      durationSec: fc.constantFrom(1, 3600, 84_600, 86_399),
    });
    const instants = fc.integer({ min: NOW, max: NOW + 330 * DAY });
    const property = fc.property(
      schedules,
      fc.noBias(instants),
      (schedule, now) => {
        const initial = applyCommand(buildTimer(schedule), SKIP, NOW);
        let expected = initial;
        while (getNextDeadline(expected) <= now) {
          expected = advanceTimer(expected, getNextDeadline(expected));
        }
        expect(advanceTimer(initial, now)).toEqual(expected);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('editing a schedule', () => {
  test('a routine saved after its start time waits for next week', () => {
    expectNextStart(buildRoutineAt('2027-01-11 09:20'), '2027-01-18 09:00');
  });

  test('a duplicate made mid-run waits for next week', () => {
    const now = parseTime('2027-01-11 09:20');
    const [, duplicate] = insertDuplicate([routine], 'Routine', 'copy', now);
    expectNextStart(duplicate, '2027-01-18 09:00');
  });

  test('a routine that ran at 09:00 runs again when moved to 14:00', () => {
    const now = parseTime('2027-01-11 11:00');
    expectNextStart(
      editTimer(routine, { autoStartTime: '14:00' }, now),
      '2027-01-11 14:00',
    );
  });
});

describe('skipping', () => {
  const skipped = applyCommand(routine, SKIP, NOW);

  test('a skip moves the next start by one occurrence', () => {
    expectNextStart(skipped, '2027-01-18 09:00');
  });

  test('a skip survives adding another day', () => {
    const edited = editTimer(skipped, { repeatDays: [1, 2] }, NOW);
    expectNextStart(edited, '2027-01-12 09:00');
  });

  test('a skip that has passed does not block a later time that day', () => {
    const edited = editTimer(
      skipped,
      { autoStartTime: '14:00' },
      parseTime('2027-01-11 11:00'),
    );
    expectNextStart(edited, '2027-01-11 14:00');
  });

  test('a second skip changes nothing', () => {
    expect(applyCommand(skipped, SKIP, NOW)).toBe(skipped);
  });

  test('undo restores the skipped start', () => {
    expectNextStart(applyCommand(skipped, UNDO_SKIP, NOW), '2027-01-11 09:00');
  });

  test('a skip expires at the skipped start', () => {
    expect(getSkippedStart(advanceTo(skipped, '2027-01-11 09:00'))).toBeNull();
  });

  test('undo after the skipped start does not start the timer', () => {
    expectNextStart(
      applyAt(skipped, UNDO_SKIP, '2027-01-11 09:01'),
      '2027-01-18 09:00',
    );
  });
});

describe('wall time', () => {
  test('the UTC offset in UTC is positive zero', () => {
    expect(getUtcOffsetMs(NOW)).toBe(0);
  });

  test('a missing time moves forward by the gap', () => {
    setTimeZone('Europe/Berlin');
    const timer = buildRoutineAt('2027-03-27 12:00', {
      repeatDays: [7],
      autoStartTime: '02:30',
    });
    expectNextStart(timer, '2027-03-28 03:30+02:00');
  });

  test('a repeated time starts once, at its first instant', () => {
    setTimeZone('Europe/Berlin');
    const timer = buildRoutineAt('2027-10-30 12:00', {
      repeatDays: [7],
      autoStartTime: '02:30',
      durationSec: 60,
    });
    expect(advanceTo(timer, '2027-10-31 12:00').endedAt).toBe(
      parseTime('2027-10-31 02:31+02:00'),
    );
  });

  test('a duration across a clock change is elapsed time', () => {
    setTimeZone('America/New_York');
    const timer = buildRoutineAt('2027-03-13 12:00', {
      repeatDays: [6],
      autoStartTime: '23:00',
      durationSec: 8 * 3600,
    });
    expect(advanceTo(timer, '2027-03-13 23:00').endAt).toBe(
      parseTime('2027-03-14 08:00'),
    );
  });

  test('a run from Sunday 23:50 ends on Monday', () => {
    const timer = buildTimer({
      repeatDays: [7],
      autoStartTime: '23:50',
      durationSec: 1200,
    });
    expect(advanceTo(timer, '2027-01-11 00:05')).toMatchObject({
      endAt: parseTime('2027-01-11 00:10'),
      lastAutoStartDate: '2027-01-10',
    });
  });

  test('a new time zone leaves a running end alone', () => {
    const started = advanceTo(routine, '2027-01-11 09:10Z');
    setTimeZone('America/New_York');
    expect(advanceTo(started, '2027-01-11 09:20Z').endAt).toBe(
      parseTime('2027-01-11 10:00Z'),
    );
  });

  test('travelling west does not repeat a date', () => {
    const finished = advanceTo(routine, '2027-01-11 11:00Z');
    setTimeZone('America/New_York');
    expectNextStart(finished, '2027-01-18 09:00-05:00');
  });

  test('a routine continues after a date set a year ahead is corrected', () => {
    const ahead = advanceTo(routine, '2028-01-12 12:00');
    expectNextStart(advanceTimer(ahead, NOW), '2027-01-11 09:00');
  });

  test('a clock set back an hour does not repeat a start', () => {
    const reset = applyAt(routine, RESET, '2027-01-11 09:30');
    expectNextStart(advanceTo(reset, '2027-01-11 08:30'), '2027-01-18 09:00');
  });
});
