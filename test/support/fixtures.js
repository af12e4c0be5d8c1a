import { applyCommand } from '../../src/domain/commands';
import { createTimer } from '../../src/domain/editing/editTimer';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** Friday, 8 January 2027, 12:00 UTC. */
export const NOW = Date.UTC(2027, 0, 8, 12);

export const WEEKDAYS = [1, 2, 3, 4, 5];
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Monday at 09:00 for one hour. */
export const ROUTINE_FIELDS = {
  name: 'Routine',
  durationSec: 3600,
  repeatDays: [1],
  autoStartTime: '09:00',
};

export const START = { type: 'start' };
export const PAUSE = { type: 'pause' };
export const RESET = { type: 'reset' };
export const COMPLETE = { type: 'complete' };
export const STOP_ALERT = { type: 'stopAlert' };
export const SKIP = { type: 'skipNextStart' };
export const UNDO_SKIP = { type: 'undoSkip' };
export const EXTEND_1_MIN = { type: 'extend', extendSec: 60 };
export const EXTEND_5_MIN = { type: 'extend', extendSec: 300 };

/** Parses "YYYY-MM-DD HH:MM[:SS][offset]", by default in the current zone. */
export function parseTime(text) {
  return new Date(text.replace(' ', 'T')).getTime();
}

export function buildFields(overrides) {
  return {
    name: 'Pasta',
    note: '',
    durationSec: 600,
    repeatDays: [],
    autoStartTime: null,
    toneId: 'chime',
    ...overrides,
  };
}

/** Builds an idle timer whose id is its name, reduced to valid characters. */
export function buildTimer(overrides, now = NOW) {
  const fields = buildFields(overrides);
  return createTimer(fields.name.replace(/\W/g, '-'), fields, now);
}

export function buildRunningTimer(overrides, now = NOW) {
  return applyCommand(buildTimer(overrides, now), START, now);
}
