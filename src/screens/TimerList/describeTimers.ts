import { PAUSED_ROUTINE_HINT } from '../../constants/messages';
import { getTotalSec } from '../../domain/countdown';
import { listRunningEnds } from '../../domain/notifications/runEvents';
import {
  getNextStart,
  getSkippedStart,
  isRoutine,
} from '../../domain/schedule';
import type { Timer } from '../../domain/timer';
import { formatDuration } from '../../utils/formatDuration';
import {
  formatMoment,
  formatShortTime,
  formatWeekday,
  formatWeekdayTime,
} from '../../utils/formatInstant';

export function describeList(
  timers: Timer[],
  today: number,
  isNarrow: boolean,
): string {
  const ends = listRunningEnds(timers);
  if (ends[0] === undefined) {
    return timers.length === 0
      ? 'Time several things at once'
      : 'Nothing running';
  }
  const { timer, dueAt } = ends[0];
  const runningCount = `${ends.length} running`;
  return isNarrow
    ? runningCount
    : `${runningCount} · ${timer.name} ends ${formatMoment(dueAt, today)}`;
}

export function describeRun(timer: Timer, today: number): string | null {
  if (timer.endAt !== null) {
    return `Ends ${formatShortTime(timer.endAt, today)}`;
  }
  if (timer.endedAt !== null) {
    return `Ended ${formatMoment(timer.endedAt, today)}`;
  }
  return timer.state === 'idle'
    ? null
    : `of ${formatDuration(getTotalSec(timer))}`;
}

export function describeSchedule(timer: Timer, today: number): string | null {
  const nextStart = getNextStart(timer);
  if (nextStart === null) {
    return isRoutine(timer) ? PAUSED_ROUTINE_HINT : null;
  }
  const next = `Next ${formatWeekdayTime(nextStart.startAt, today)}`;
  const skippedStart = getSkippedStart(timer);
  return skippedStart === null
    ? next
    : `Skipping ${formatWeekday(skippedStart.startAt, today)} · ${next}`;
}
