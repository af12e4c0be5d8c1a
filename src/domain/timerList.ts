/** List operations. One that changes nothing returns `timers` itself. */
import { advanceTimer } from './advance';
import { applyCommand } from './commands';
import { createTimer, editTimer } from './editing/editTimer';
import { type TimerFields, areFieldsValid } from './editing/timerFields';
import { MAX_TIMER_COUNT } from './limits';
import { isRoutine } from './schedule';
import type { Timer } from './timer';

export function mapTimers(
  timers: Timer[],
  transform: (timer: Timer, index: number) => Timer,
): Timer[] {
  const mapped = timers.map(transform);
  const isUnchanged = mapped.every((timer, index) => timer === timers[index]);
  return isUnchanged ? timers : mapped;
}

function assignSortIndexes(timers: Timer[]): Timer[] {
  return mapTimers(timers, (timer, sortIndex) =>
    timer.sortIndex === sortIndex ? timer : { ...timer, sortIndex },
  );
}

export function findTimer(
  timers: Timer[],
  timerId: string | null | undefined,
): Timer | undefined {
  return timers.find(timer => timer.id === timerId);
}

export function canAddTimer(timers: Timer[]): boolean {
  return timers.length < MAX_TIMER_COUNT;
}

export function advanceTimers(timers: Timer[], now: number): Timer[] {
  return mapTimers(timers, timer => advanceTimer(timer, now));
}

export function appendTimer(
  timers: Timer[],
  id: string,
  fields: TimerFields,
  now: number,
): Timer[] {
  return canAddTimer(timers) && areFieldsValid(fields)
    ? assignSortIndexes([...timers, createTimer(id, fields, now)])
    : timers;
}

export function updateTimerFields(
  timers: Timer[],
  timerId: string,
  changes: Partial<TimerFields>,
  now: number,
): Timer[] {
  return mapTimers(timers, timer =>
    timer.id === timerId && areFieldsValid({ ...timer, ...changes })
      ? editTimer(timer, changes, now)
      : timer,
  );
}

export function insertDuplicate(
  timers: Timer[],
  timerId: string,
  duplicateId: string,
  now: number,
): Timer[] {
  if (!canAddTimer(timers)) {
    return timers;
  }
  return assignSortIndexes(
    timers.flatMap(timer =>
      timer.id === timerId
        ? [timer, createTimer(duplicateId, timer, now)]
        : [timer],
    ),
  );
}

/** With `keepRoutines`, completed routines are reset instead of removed. */
export function removeCompletedTimers(
  timers: Timer[],
  keepRoutines: boolean,
  now: number,
): Timer[] {
  return advanceTimers(timers, now)
    .map(timer =>
      timer.state === 'completed' && keepRoutines && isRoutine(timer)
        ? applyCommand(timer, { type: 'reset' }, now)
        : timer,
    )
    .filter(timer => timer.state !== 'completed');
}
