import type { Timer } from './timer';
import { restartTimer } from './transitions';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  formatIsoDate,
  getIsoWeekday,
  getLocalDay,
  parseIsoDate,
  toInstant,
} from './wallTime';

/** One scheduled start of a routine. */
export interface Occurrence {
  date: string;
  weekday: number;
  wallTime: number;
  startAt: number;
}

type Routine = Timer & { autoStartTime: string };

export function isRoutine(timer: Timer): timer is Routine {
  return timer.repeatDays.length > 0 && timer.autoStartTime !== null;
}

function getOccurrence(routine: Routine, localDay: number): Occurrence | null {
  const weekday = getIsoWeekday(localDay);
  if (!routine.repeatDays.includes(weekday)) {
    return null;
  }
  const [hour = 0, minute = 0] = routine.autoStartTime.split(':').map(Number);
  const wallTime = localDay * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
  return {
    date: formatIsoDate(localDay),
    weekday,
    wallTime,
    startAt: toInstant(wallTime),
  };
}

/**
 * Returns the occurrence at which `timer` next starts if the user leaves it
 * alone. The catch-up, the notification plan and all "next start" text use it.
 */
export function getNextStart(timer: Timer): Occurrence | null {
  if (!isRoutine(timer) || timer.state === 'paused') {
    return null;
  }
  const earliest = Math.max(timer.scheduleHandledUntil + 1, timer.endAt ?? 0);
  // A daylight-saving gap can move the previous day's start past midnight.
  for (let localDay = getLocalDay(earliest - HOUR_MS); ; localDay += 1) {
    const occurrence = getOccurrence(timer, localDay);
    if (
      occurrence !== null &&
      occurrence.startAt >= earliest &&
      occurrence.date !== timer.lastAutoStartDate &&
      occurrence.date !== timer.skippedDate
    ) {
      return occurrence;
    }
  }
}

export function autoStartTimer(timer: Timer, occurrence: Occurrence): Timer {
  return {
    ...restartTimer(timer, occurrence.startAt),
    openAlertAt: timer.openAlertAt,
    unshownAlertSound: timer.unshownAlertSound,
    lastAutoStartDate: occurrence.date,
    scheduleHandledUntil: occurrence.startAt,
    updatedAt: occurrence.startAt,
  };
}

/** Returns the occurrence that the user skipped, while it is still ahead. */
export function getSkippedStart(timer: Timer): Occurrence | null {
  if (!isRoutine(timer) || timer.skippedDate === null) {
    return null;
  }
  const occurrence = getOccurrence(timer, parseIsoDate(timer.skippedDate));
  return occurrence !== null && occurrence.startAt > timer.scheduleHandledUntil
    ? occurrence
    : null;
}

export function skipNextStart(timer: Timer): Timer {
  const nextStart = getNextStart(timer);
  return nextStart === null || getSkippedStart(timer) !== null
    ? timer
    : { ...timer, skippedDate: nextStart.date };
}

export function undoSkip(timer: Timer): Timer {
  return getSkippedStart(timer) === null
    ? timer
    : { ...timer, skippedDate: null };
}
