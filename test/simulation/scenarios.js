/**
 * A scenario sets the distributions of one kind of simulation. `drawWaitMs`
 * applies outside the foreground, when a step is not aimed at a start or an end.
 */
import {
  CLOCK_CHANGE_TIMES,
  EVERY_DAY,
  NO_SCHEDULE,
  drawDurationSecEndingNear,
  drawRepeatDays,
  drawRoutineDurationSec,
  drawShortDurationSec,
  drawStartTime,
} from './drawFields';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  WEEK_MS,
} from './oracle/durations';

const CLOCK_CHANGES = {
  'America/New_York': ['2027-03-14T07:00Z', '2027-11-07T06:00Z'].map(
    Date.parse,
  ),
  'Europe/Berlin': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'].map(Date.parse),
  'Australia/Sydney': ['2027-04-03T16:00Z', '2027-10-02T16:00Z'].map(
    Date.parse,
  ),
};

const TIME_ZONES = Object.keys(CLOCK_CHANGES);

/** Minimum counts that require an alert next to each clock change. */
export const EVERY_CLOCK_CHANGE = Object.fromEntries(
  TIME_ZONES.flatMap(timeZone => [
    [`clockChange.${timeZone}.forward`, 1],
    [`clockChange.${timeZone}.back`, 1],
  ]),
);

const SUNDAY = 7;
const DAILY_ROUTINE_COUNTS = [5, 15, 50];

/** Half an hour of short timers and dense steps. */
export function createShortTimerScenario(random) {
  const startAt = Date.parse('2027-01-08T23:45Z');
  return {
    timeZone: 'UTC',
    clockChanges: [],
    startAt,
    endAt: startAt + 30 * MINUTE_MS,
    timerCount: random.drawInteger(4, 12),
    startWeight: 40,
    saveAndStartWeight: 3,
    drawDurationSec: () => drawShortDurationSec(random),
    drawSchedule: () => NO_SCHEDULE,
    drawWaitMs: () => random.drawInteger(0, 30 * SECOND_MS),
  };
}

/** A few routines, from before a year's first clock change to after its second. */
export function createRoutineScenario(random, seedIndex) {
  const timeZone = TIME_ZONES[seedIndex % TIME_ZONES.length];
  const clockChanges = CLOCK_CHANGES[timeZone];
  const sharedTime = drawStartTime(random);
  return {
    timeZone,
    clockChanges,
    startAt: clockChanges[0] - random.drawInteger(DAY_MS, 3 * WEEK_MS),
    endAt: clockChanges[1] + 2 * WEEK_MS,
    timerCount: 2 + (Math.floor(seedIndex / TIME_ZONES.length) % 3),
    startWeight: 3,
    saveAndStartWeight: 1,
    drawDurationSec: () => drawRoutineDurationSec(random),
    drawSchedule: () =>
      random.drawBoolean(0.1)
        ? NO_SCHEDULE
        : {
            repeatDays: drawRepeatDays(random),
            autoStartTime: random.drawItem([sharedTime, drawStartTime(random)]),
          },
    drawWaitMs: () =>
      random.drawInteger(
        0,
        random.drawWeighted([
          [20, HOUR_MS],
          [20, 2 * DAY_MS],
          [8, 2 * WEEK_MS],
          [1, 20 * WEEK_MS],
        ]),
      ),
  };
}

/** Routines and manual runs, with dense steps in the night of a clock change. */
export function createClockChangeScenario(random, seedIndex) {
  const scenario = createRoutineScenario(random, seedIndex);
  const changeAt = scenario.clockChanges[seedIndex % 2];
  return {
    ...scenario,
    startAt: changeAt - HOUR_MS - random.drawInteger(0, 30 * MINUTE_MS),
    endAt: changeAt + 2 * HOUR_MS,
    timerCount: random.drawInteger(4, 8),
    startWeight: 10,
    saveAndStartWeight: 40,
    drawDurationSec: now => drawDurationSecEndingNear(random, changeAt - now),
    drawSchedule: () =>
      random.drawBoolean()
        ? NO_SCHEDULE
        : {
            repeatDays: [SUNDAY],
            autoStartTime: random.drawItem(CLOCK_CHANGE_TIMES),
          },
    drawWaitMs: () => random.drawInteger(0, 2 * HOUR_MS),
  };
}

/** More daily routines than the pending limit holds, across one clock change. */
export function createPendingLimitScenario(random, seedIndex) {
  const timerCount =
    DAILY_ROUTINE_COUNTS[seedIndex % DAILY_ROUTINE_COUNTS.length];
  const sharedTime = drawStartTime(random);
  const sharedTimeProbability = seedIndex % 2 === 0 ? 0.6 : 0;
  const timeZone = random.drawItem(TIME_ZONES);
  const changeAt = random.drawItem(CLOCK_CHANGES[timeZone]);
  const periodMs = Math.round(DAY_MS + (50 * DAY_MS) / timerCount);
  const startAt = changeAt - random.drawInteger(0, periodMs);
  return {
    timeZone,
    clockChanges: [changeAt],
    startAt,
    endAt: startAt + periodMs,
    timerCount,
    startWeight: 6,
    saveAndStartWeight: 1,
    drawDurationSec: () => drawRoutineDurationSec(random),
    drawSchedule: () => ({
      repeatDays: EVERY_DAY,
      autoStartTime: random.drawBoolean(sharedTimeProbability)
        ? sharedTime
        : drawStartTime(random),
    }),
    drawWaitMs: () =>
      random.drawInteger(
        0,
        random.drawItem([HOUR_MS, Math.round(periodMs / 2)]),
      ),
  };
}
