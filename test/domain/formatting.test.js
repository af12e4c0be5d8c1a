import { getLocalDay } from '../../src/domain/wallTime';
import {
  formatDelay,
  formatDuration,
  formatElapsed,
} from '../../src/utils/formatDuration';
import { formatMoment, formatShortTime } from '../../src/utils/formatInstant';
import { DAY, HOUR, MINUTE, NOW, parseTime } from '../support/fixtures';

test.each([
  [0, '0:00:00'],
  [65, '0:01:05'],
  [86_399, '23:59:59'],
])('formatDuration(%i) is %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

test.each([
  [12, '0:12'],
  [3600, '1:00:00'],
])('formatElapsed(%i) is %s', (totalSec, expected) => {
  expect(formatElapsed(totalSec)).toBe(expected);
});

test.each([
  [1, '1 min'],
  [HOUR - 1, '1 h'],
  [21 * HOUR + 25 * MINUTE, '21 h 25 min'],
  [DAY, '1 day'],
  [2 * DAY + 3 * HOUR + MINUTE, '2 days 3 h'],
])('formatDelay(%i) is %s', (delayMs, expected) => {
  expect(formatDelay(delayMs)).toBe(expected);
});

test.each([
  ['2027-01-08 00:05', 'at 00:05'],
  ['2027-01-07 23:59', 'Thu at 23:59'],
  ['2027-01-04 10:00', 'Mon at 10:00'],
  ['2027-01-01 10:00', 'Fri 1 Jan at 10:00'],
])('on 8 January, formatMoment(%s) is "%s"', (time, expected) => {
  expect(formatMoment(parseTime(time), getLocalDay(NOW))).toBe(expected);
});

test.each([
  ['2027-01-08 18:42', '18:42'],
  ['2027-01-09 06:00', 'Sat 06:00'],
  ['2027-01-15 06:00', 'Fri 15 Jan 06:00'],
])('on 8 January, formatShortTime(%s) is "%s"', (time, expected) => {
  expect(formatShortTime(parseTime(time), getLocalDay(NOW))).toBe(expected);
});
