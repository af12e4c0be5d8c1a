import { getNextStart } from '../schedule';
import type { Settings } from '../settings';
import type { Timer } from '../timer';
import {
  DAY_MS,
  MINUTE_MS,
  WEEK_MS,
  ceilToSecond,
  toInstant,
  toWallTime,
} from '../wallTime';
import type { SchedulerCapabilities } from './capabilities';
import {
  type PlannedNotification,
  createNotification,
  createReminder,
} from './content';
import {
  type FutureEvent,
  type RunEvent,
  getEndEvent,
  getStartEvent,
  listFutureRuns,
  listRunningEnds,
} from './runEvents';
import { listWeeklySeries } from './weeklySeries';

export interface NotificationPlan {
  /** In order of priority. */
  notifications: PlannedNotification[];
  /** If the pending limit cuts the plan: the start of the first run left out. */
  truncatedAt: number | null;
}

/** The triggers to schedule if there were no pending limit. */
interface Candidates {
  runningEnds: RunEvent[];
  weeklyFirings: RunEvent[];
  oneShots: FutureEvent[];
  /** The start of the first run beyond `oneShots`, or Infinity. */
  coveredUntil: number;
}

/** Returns null unless every series gets at least one pending slot. */
function listWeeklyCandidates(
  timers: Timer[],
  capabilities: SchedulerCapabilities,
  now: number,
): Candidates | null {
  const routines = timers.filter(timer => getNextStart(timer) !== null);
  const seriesCount = 2 * routines.flatMap(timer => timer.repeatDays).length;
  if (seriesCount > capabilities.maxPendingCount) {
    return null;
  }
  const allSeries = routines.flatMap(timer =>
    listWeeklySeries(timer, capabilities, now),
  );
  const weeklyFirings = allSeries.flatMap(series => series.firstFiring ?? []);
  const datedSeries = allSeries.filter(series => series.firstFiring === null);
  const runningEnds = listRunningEnds(timers).filter(
    end => !weeklyFirings.some(firing => firing.timer === end.timer),
  );
  const needsReminder = datedSeries.length > 0 && !capabilities.wakesOnDelivery;
  const slotCount = seriesCount + runningEnds.length + (needsReminder ? 1 : 0);
  if (slotCount > capabilities.maxPendingCount) {
    return null;
  }
  const uncoveredStarts = datedSeries
    .flatMap(series => series.events.slice(-1))
    .map(event => toInstant(event.occurrence.wallTime + WEEK_MS));
  return {
    runningEnds,
    weeklyFirings,
    oneShots: datedSeries.flatMap(series => series.events),
    coveredUntil: Math.min(...uncoveredStarts),
  };
}

function listOneShotCandidates(
  timers: Timer[],
  { maxPendingCount }: SchedulerCapabilities,
): Candidates {
  // More runs than slots, so the limit always determines where coverage ends.
  const runs = listFutureRuns(timers, maxPendingCount + 1);
  return {
    runningEnds: listRunningEnds(timers),
    weeklyFirings: [],
    oneShots: [...runs.map(getEndEvent), ...runs.map(getStartEvent)],
    coveredUntil: Infinity,
  };
}

/** Sooner runs first; ends before starts, so no cut leaves a start alone. */
function compareByPriority(a: FutureEvent, b: FutureEvent): number {
  return (
    a.occurrence.startAt - b.occurrence.startAt ||
    Number(a.kind === 'start') - Number(b.kind === 'start')
  );
}

/** The reminder leads by a quarter of the covered period, at most a day. */
function getReminderTime(coveredUntil: number, now: number): number {
  const leadMs = Math.min(DAY_MS, (coveredUntil - now) / 4);
  return coveredUntil - Math.floor(leadMs / MINUTE_MS) * MINUTE_MS;
}

/**
 * A wall-time trigger for the second pass of a repeated hour would fire in the
 * first pass. While that pass is ahead, this defers it to the end of the hour.
 */
function avoidEarlyFiring(fireAt: number, now: number): number {
  // Rounding up to the trigger's whole second can enter the second pass.
  const triggerAt = ceilToSecond(fireAt);
  const firstPassAt = toInstant(toWallTime(triggerAt));
  if (firstPassAt === triggerAt || firstPassAt <= now) {
    return fireAt;
  }
  const nextMinute = (Math.floor(fireAt / MINUTE_MS) + 1) * MINUTE_MS;
  return avoidEarlyFiring(nextMinute, now);
}

/**
 * Returns the notifications that should be pending. `timers` must already be
 * advanced to `now`.
 */
export function planNotifications(
  timers: Timer[],
  settings: Settings,
  capabilities: SchedulerCapabilities,
  now: number,
): NotificationPlan {
  const { runningEnds, weeklyFirings, oneShots, coveredUntil } =
    listWeeklyCandidates(timers, capabilities, now) ??
    listOneShotCandidates(timers, capabilities);

  const needsReminder = oneShots.length > 0 && !capabilities.wakesOnDelivery;
  const reservedCount =
    runningEnds.length + weeklyFirings.length + (needsReminder ? 1 : 0);
  const freeCount = Math.max(0, capabilities.maxPendingCount - reservedCount);
  const ranked = [...oneShots].sort(compareByPriority);
  const droppedEnd = ranked.slice(freeCount).find(({ kind }) => kind === 'end');
  const truncatedAt = droppedEnd?.occurrence.startAt ?? null;

  const createAll = (events: RunEvent[], options: { isWeekly: boolean }) =>
    events.map(event => createNotification(event, settings, options));
  const notifications = [
    ...createAll(runningEnds, { isWeekly: false }),
    ...createAll(weeklyFirings, { isWeekly: true }),
    ...createAll(ranked.slice(0, freeCount), { isWeekly: false }),
  ];
  if (needsReminder) {
    const expiresAt = Math.min(coveredUntil, truncatedAt ?? Infinity);
    notifications.push(createReminder(getReminderTime(expiresAt, now)));
  }
  if (capabilities.timeBase === 'wallTime') {
    for (const notification of notifications) {
      notification.fireAt = avoidEarlyFiring(notification.fireAt, now);
    }
  }
  return { notifications, truncatedAt };
}
