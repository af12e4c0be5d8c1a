import { HOUR_MS, MINUTE_MS, SECOND_MS } from './oracle/durations';

/** Distances from an event at which rounding or the 60 s window changes sides. */
const BOUNDARY_OFFSETS_MS = [
  -1000, -1, 0, 1, 500, 999, 1000, 59_999, 60_000, 60_001,
];

/** The open app polls its clock, so long foreground waits are slow to simulate. */
const MAX_FOREGROUND_WAIT_MS = 10 * MINUTE_MS;

/** Ends are exempt while notifications are blocked, so such periods are short. */
const MAX_BLOCKED_WAIT_MS = 12 * HOUR_MS;

function drawOffsetMs(random) {
  return random.drawWeighted([
    [4, random.drawItem(BOUNDARY_OFFSETS_MS)],
    [5, random.drawInteger(-3 * SECOND_MS, 3 * SECOND_MS)],
    [1, random.drawInteger(0, MINUTE_MS)],
  ]);
}

/** Returns the next start, end, or edge of an hour beside a clock change. */
function getNextTargetTime(oracle, { clockChanges }) {
  const hourEdges = clockChanges
    .flatMap(changeAt => [changeAt - HOUR_MS, changeAt, changeAt + HOUR_MS])
    .filter(instant => instant > oracle.now);
  return Math.min(oracle.getNextEventTime(), ...hourEdges);
}

/** Draws the instant of the user's next step, often close to a start or an end. */
export function drawStepTime({ oracle, device, policy }, scenario, random) {
  const { now } = oracle;
  const targetAt = Math.max(
    now,
    getNextTargetTime(oracle, scenario) + drawOffsetMs(random),
  );
  if (device.isForeground) {
    const isReachable = targetAt - now <= MAX_FOREGROUND_WAIT_MS;
    return isReachable && random.drawBoolean(0.2)
      ? targetAt
      : now + random.drawItem([0, random.drawInteger(1, 2 * SECOND_MS)]);
  }
  const isBlocked = policy.isForceStopped || !policy.isPermitted;
  const maxWaitMs = isBlocked ? MAX_BLOCKED_WAIT_MS : Infinity;
  return targetAt <= scenario.endAt && random.drawBoolean()
    ? targetAt
    : now + Math.min(scenario.drawWaitMs(), maxWaitMs);
}
