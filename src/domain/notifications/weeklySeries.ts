import type { Timer } from '../timer';
import {
  WEEK_MS,
  getNextWallTime,
  listInstants,
  toWeeklyTime,
} from '../wallTime';
import type { SchedulerCapabilities } from './capabilities';
import {
  type FutureEvent,
  type RunEvent,
  getEndEvent,
  getStartEvent,
  listFutureRuns,
  listRunningEnds,
} from './runEvents';

/** The coming starts, or the coming ends, of one routine on one weekday. */
export interface WeeklySeries {
  events: FutureEvent[];
  /**
   * The first firing of a weekly trigger that covers `events`, or null if such
   * a trigger would fire at a wrong time.
   */
  firstFiring: RunEvent | null;
}

const LOOKAHEAD_WEEKS = 13;
const LOOKAHEAD_WEEKS_WITH_WAKEUP = 2;

/** Returns null where a clock change omits or repeats `wallTime`. */
function getUniqueInstant(wallTime: number): number | null {
  const [first = null, second] = listInstants(wallTime);
  return second === undefined ? first : null;
}

function findFirstFiring(
  timer: Timer,
  events: FutureEvent[],
  { timeBase }: SchedulerCapabilities,
  now: number,
): RunEvent | null {
  if (events[0] === undefined) {
    return null;
  }
  const { kind, occurrence, dueAt } = events[0];
  const weeklyTime = toWeeklyTime(
    occurrence.wallTime + (dueAt - occurrence.startAt),
  );
  const firstWallTime = getNextWallTime(weeklyTime, now);
  const firstFireAt = getUniqueInstant(firstWallTime);
  if (firstFireAt === null) {
    return null;
  }
  const getFireAt = (weekIndex: number) =>
    timeBase === 'wallTime'
      ? getUniqueInstant(firstWallTime + weekIndex * WEEK_MS)
      : firstFireAt + weekIndex * WEEK_MS;

  // During an unmodified run, the weekly end fires for that run first.
  const runningEnds = listRunningEnds([timer]).filter(
    end => end.kind === kind && end.dueAt === firstFireAt,
  );
  const expectedFirings = [...runningEnds, ...events].slice(0, events.length);
  const isAccurate = expectedFirings.every(
    (event, weekIndex) => event.dueAt === getFireAt(weekIndex),
  );
  return isAccurate ? (expectedFirings[0] ?? null) : null;
}

export function listWeeklySeries(
  timer: Timer,
  capabilities: SchedulerCapabilities,
  now: number,
): WeeklySeries[] {
  const weekCount = capabilities.wakesOnDelivery
    ? LOOKAHEAD_WEEKS_WITH_WAKEUP
    : LOOKAHEAD_WEEKS;
  // Two extra weeks make up for occurrences that are skipped.
  const runs = listFutureRuns(
    [timer],
    (weekCount + 2) * timer.repeatDays.length,
  );
  return timer.repeatDays
    .map(weekday =>
      runs
        .filter(run => run.occurrence.weekday === weekday)
        .slice(0, weekCount),
    )
    .flatMap(weekdayRuns => [
      weekdayRuns.map(getEndEvent),
      weekdayRuns.map(getStartEvent),
    ])
    .map(events => ({
      events,
      firstFiring: findFirstFiring(timer, events, capabilities, now),
    }));
}
