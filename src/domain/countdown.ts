import { MAX_DURATION_SEC } from './limits';
import type { Timer } from './timer';
import { SECOND_MS } from './wallTime';

export function getTotalSec(timer: Timer): number {
  return timer.durationSec + timer.extraSec;
}

export function getRemainingSec(timer: Timer, now: number): number {
  if (timer.endAt === null) {
    return timer.remainingSec;
  }
  const remainingSec = Math.ceil((timer.endAt - now) / SECOND_MS);
  return Math.min(getTotalSec(timer), Math.max(0, remainingSec));
}

/** Returns elapsed time divided by total time, from 0 to 1. */
export function getProgress(timer: Timer, now: number): number {
  const totalSec = getTotalSec(timer);
  return (totalSec - getRemainingSec(timer, now)) / totalSec;
}

export function isInProgress(timer: Timer): boolean {
  return timer.state === 'running' || timer.state === 'paused';
}

export function canExtend(timer: Timer, extendSec: number): boolean {
  return (
    (isInProgress(timer) || timer.state === 'finished') &&
    getTotalSec(timer) + extendSec <= MAX_DURATION_SEC
  );
}
