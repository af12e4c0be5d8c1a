/** Random values for the Editor's fields. */
import tones from '../../src/assets/tones.json';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const NO_SCHEDULE = { repeatDays: [], autoStartTime: null };

/** In and around the hour that each simulated zone omits or repeats. */
export const CLOCK_CHANGE_TIMES = [
  '00:59',
  '01:00',
  '01:30',
  '01:59',
  '02:00',
  '02:30',
  '02:59',
  '03:00',
  '03:30',
];
const SHARED_TIMES = ['00:00', '09:00', '23:00', '23:50'];

export function drawToneId(random) {
  return random.drawItem(tones).id;
}

export function drawName(random) {
  return `Timer ${random.drawInteger(1, 999)}`;
}

export function drawNote(random) {
  return random.drawBoolean() ? '' : `Note ${random.drawInteger(1, 999)}`;
}

export function drawShortDurationSec(random) {
  return random.drawWeighted([
    [10, random.drawInteger(1, 20)],
    [6, random.drawItem([5, 10, 60])],
    [3, random.drawInteger(21, 180)],
    [1, random.drawInteger(86_000, 86_399)],
  ]);
}

export function drawRoutineDurationSec(random) {
  return random.drawWeighted([
    [2, random.drawInteger(1, 120)],
    [4, random.drawItem([600, 1800, 3600, 5400, 7200, 8 * 3600])],
    [1, random.drawInteger(121, 86_399)],
    [2, random.drawItem([23 * 3600, 23.5 * 3600, 86_100, 86_340, 86_399])],
  ]);
}

/** Aims the end within a second of a half hour next to `delayMs` from now. */
export function drawDurationSecEndingNear(random, delayMs) {
  const durationSec =
    Math.floor(delayMs / 1000) +
    random.drawInteger(-2, 2) * 1800 +
    random.drawInteger(0, 1);
  return durationSec > 0 ? durationSec : random.drawInteger(1, 3600);
}

export function drawStartTime(random) {
  const anyTime = [random.drawInteger(0, 23), random.drawInteger(0, 59)]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return random.drawWeighted([
    [2, random.drawItem(CLOCK_CHANGE_TIMES)],
    [1, random.drawItem(SHARED_TIMES)],
    [1, anyTime],
  ]);
}

/** Favours the weekend, on which the clocks change. */
export function drawRepeatDays(random) {
  const requiredDay = random.drawItem(EVERY_DAY);
  return random.drawWeighted([
    [3, random.drawItem([[6], [7], [6, 7]])],
    [
      2,
      EVERY_DAY.filter(day => day === requiredDay || random.drawBoolean(0.3)),
    ],
    [2, EVERY_DAY],
  ]);
}
