import { changeTimer } from '../advance';
import { getSkippedStart } from '../schedule';
import type { Timer } from '../timer';
import { getIdleState } from '../transitions';
import { type TimerFields, getChangedFields } from './timerFields';

function getInitialScheduleState(
  now: number,
  skippedDate: string | null = null,
) {
  return {
    scheduleHandledUntil: now,
    lastAutoStartDate: null,
    skippedDate,
  };
}

export function createTimer(
  id: string,
  fields: TimerFields,
  now: number,
): Timer {
  return {
    ...fields,
    ...getIdleState(fields.durationSec),
    ...getInitialScheduleState(now),
    version: 1,
    id,
    sortIndex: 0,
    createdAt: now,
    updatedAt: now,
  };
}

/**
 * Applies `fields` to the timer as it is at `now`. A new duration resets it, and
 * a new schedule counts from `now`, keeping a skipped date that is still ahead.
 * Other changes leave the run alone.
 */
export function editTimer(
  timer: Timer,
  fields: Partial<TimerFields>,
  now: number,
): Timer {
  return changeTimer(timer, now, current => {
    const changes = getChangedFields(current, fields);
    const edited = { ...current, ...changes };
    const hasNewSchedule =
      'repeatDays' in changes || 'autoStartTime' in changes;
    return {
      ...edited,
      ...('durationSec' in changes && getIdleState(edited.durationSec)),
      ...(hasNewSchedule &&
        getInitialScheduleState(now, getSkippedStart(current)?.date)),
    };
  });
}
