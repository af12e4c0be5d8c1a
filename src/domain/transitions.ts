/** State transitions. One that does not apply returns `timer` itself. */
import { canExtend, getRemainingSec } from './countdown';
import type { Timer } from './timer';
import { SECOND_MS } from './wallTime';

const CLEARED_RUN = {
  endAt: null,
  roundingMs: 0,
  endedAt: null,
  openAlertAt: null,
  unshownAlertSound: null,
  notificationId: null,
} as const;

function runUntil(timer: Timer, endAt: number): Timer {
  return { ...timer, ...CLEARED_RUN, state: 'running', endAt };
}

export function getIdleState(durationSec: number) {
  return {
    ...CLEARED_RUN,
    state: 'idle',
    remainingSec: durationSec,
    extraSec: 0,
  } as const;
}

/** Starts an idle timer or resumes a paused one. */
export function startTimer(timer: Timer, now: number): Timer {
  if (timer.state !== 'idle' && timer.state !== 'paused') {
    return timer;
  }
  const remainingMs = timer.remainingSec * SECOND_MS - timer.roundingMs;
  return runUntil(timer, now + remainingMs);
}

export function pauseTimer(timer: Timer, now: number): Timer {
  if (timer.endAt === null) {
    return timer;
  }
  const remainingSec = getRemainingSec(timer, now);
  return {
    ...timer,
    ...CLEARED_RUN,
    state: 'paused',
    remainingSec,
    roundingMs: remainingSec * SECOND_MS - (timer.endAt - now),
  };
}

export function resetTimer(timer: Timer): Timer {
  return { ...timer, ...getIdleState(timer.durationSec) };
}

/** Runs the timer for its full duration, counted from `startAt`. */
export function restartTimer(timer: Timer, startAt: number): Timer {
  const endAt = startAt + timer.durationSec * SECOND_MS;
  return {
    ...timer,
    ...getIdleState(timer.durationSec),
    state: 'running',
    endAt,
  };
}

export function extendTimer(
  timer: Timer,
  extendSec: number,
  now: number,
): Timer {
  if (!canExtend(timer, extendSec)) {
    return timer;
  }
  const extended = {
    ...timer,
    remainingSec: timer.remainingSec + extendSec,
    extraSec: timer.extraSec + extendSec,
  };
  return timer.state === 'paused'
    ? extended
    : runUntil(extended, (timer.endAt ?? now) + extendSec * SECOND_MS);
}

export function finishTimer(timer: Timer, now: number): Timer {
  if (timer.endAt === null || timer.endAt > now) {
    return timer;
  }
  return {
    ...timer,
    state: 'finished',
    endAt: null,
    remainingSec: 0,
    endedAt: timer.endAt,
    openAlertAt: timer.endAt,
    // Occurrences during the run are skipped; one exactly at `endAt` counts.
    scheduleHandledUntil: Math.max(timer.scheduleHandledUntil, timer.endAt - 1),
    updatedAt: timer.endAt,
  };
}

export function completeTimer(timer: Timer): Timer {
  return { ...timer, ...CLEARED_RUN, state: 'completed', remainingSec: 0 };
}

export function stopAlert(timer: Timer): Timer {
  return timer.openAlertAt === null ? timer : { ...timer, openAlertAt: null };
}
