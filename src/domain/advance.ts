import { getTotalSec } from './countdown';
import { autoStartTimer, getNextStart, getSkippedStart } from './schedule';
import type { Timer } from './timer';
import { finishTimer } from './transitions';
import { DAY_MS, SECOND_MS, WEEK_MS } from './wallTime';

const CLOCK_CORRECTION_THRESHOLD_MS = 2 * DAY_MS;

/**
 * Every auto-start overwrites the previous run, so only the latest occurrences
 * determine the state. Three weeks hold at least two that are not skipped.
 */
const REPLAY_WINDOW_MS = 3 * WEEK_MS;

function capEndAt(timer: Timer, now: number): Timer {
  const latestEndAt = now + getTotalSec(timer) * SECOND_MS;
  return timer.endAt !== null && timer.endAt > latestEndAt
    ? { ...timer, endAt: latestEndAt }
    : timer;
}

/** Drops schedule progress recorded while the clock was set too far ahead. */
function dropFutureProgress(timer: Timer, now: number): Timer {
  return timer.scheduleHandledUntil > now + CLOCK_CORRECTION_THRESHOLD_MS
    ? { ...timer, scheduleHandledUntil: now, lastAutoStartDate: null }
    : timer;
}

function replayAutoStarts(timer: Timer, now: number): Timer {
  const occurrence = getNextStart(timer);
  if (occurrence === null || occurrence.startAt > now) {
    return timer;
  }
  const windowStart = now - REPLAY_WINDOW_MS;
  const replayed =
    occurrence.startAt < windowStart
      ? { ...timer, scheduleHandledUntil: windowStart }
      : autoStartTimer(finishTimer(timer, occurrence.startAt), occurrence);
  return replayAutoStarts(replayed, now);
}

function consumeSkippedStart(timer: Timer, now: number): Timer {
  const skipped = getSkippedStart(timer);
  return skipped !== null && skipped.startAt <= now
    ? { ...timer, scheduleHandledUntil: skipped.startAt }
    : timer;
}

/**
 * Applies every end and auto-start up to `now`, in order. The result does not
 * depend on how often this is called. Returns `timer` itself if nothing is due.
 */
export function advanceTimer(timer: Timer, now: number): Timer {
  const corrected = dropFutureProgress(capEndAt(timer, now), now);
  const started = replayAutoStarts(corrected, now);
  return consumeSkippedStart(finishTimer(started, now), now);
}

/** Returns the next instant at which `advanceTimer` changes `timer`. */
export function getNextDeadline(timer: Timer): number {
  return Math.min(
    timer.endAt ?? getNextStart(timer)?.startAt ?? Infinity,
    getSkippedStart(timer)?.startAt ?? Infinity,
  );
}

/** Applies a user's `change` to the timer as it is at `now`. */
export function changeTimer(
  timer: Timer,
  now: number,
  change: (current: Timer) => Timer,
): Timer {
  const current = advanceTimer(timer, now);
  const changed = change(current);
  if (changed === current) {
    return current;
  }
  return {
    ...changed,
    // Occurrences that passed while running or paused must not start it later.
    scheduleHandledUntil: Math.max(changed.scheduleHandledUntil, now),
    updatedAt: now,
  };
}
