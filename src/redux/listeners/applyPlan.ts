import type { PlannedNotification } from '../../domain/notifications/content';
import {
  type AlertPermission,
  canNotify,
} from '../../domain/notifications/permission';
import {
  WEEK_MS,
  getUtcOffsetMs,
  toWallTime,
  toWeeklyTime,
} from '../../domain/wallTime';
import type {
  AlertScheduler,
  PendingNotification,
} from '../../services/alerts/AlertScheduler';

interface ApplyOptions {
  permission: AlertPermission;
  pending: PendingNotification[];
  /** Pending ids that must be neither cancelled nor replaced. */
  protectedIds: string[];
  /** Schedules every notification, even those that are listed as pending. */
  rescheduleAll: boolean;
}

interface ApplyResult {
  /** The planned notifications that are now pending. */
  scheduled: PlannedNotification[];
  /** False if a scheduling call failed, or permission is missing. */
  isComplete: boolean;
}

/** Covers every input of a native trigger, including the zone and exactness. */
function getFingerprint(
  notification: PlannedNotification,
  permission: AlertPermission,
): string {
  const { fireAt, isWeekly, title, body, toneId, vibrate, extendSec } =
    notification;
  const time = [isWeekly ? fireAt % WEEK_MS : fireAt, getUtcOffsetMs(fireAt)];
  const content = [title, body, toneId, vibrate, extendSec];
  return JSON.stringify([...time, permission, ...content]);
}

function scheduleNotification(
  scheduler: AlertScheduler,
  notification: PlannedNotification,
  fingerprint: string,
): Promise<string | null> {
  const { id, fireAt, title, body, toneId, vibrate, extendSec } = notification;
  const options = { vibrate, extendSec, fingerprint };
  if (!notification.isWeekly) {
    return scheduler.scheduleAt(id, fireAt, title, body, toneId, options);
  }
  const { weekday, hour, minute, second } = toWeeklyTime(toWallTime(fireAt));
  return scheduler.scheduleWeekly(id, weekday, hour, minute, title, body, {
    ...options,
    second,
    toneId,
  });
}

/**
 * Makes the pending notifications equal `planned`. A failed call does not stop
 * the others. Calls are sequential, because concurrent ones race in Notifee's
 * database.
 */
export async function applyPlan(
  scheduler: AlertScheduler,
  planned: PlannedNotification[],
  { permission, pending, protectedIds, rescheduleAll }: ApplyOptions,
): Promise<ApplyResult> {
  const fingerprints = new Map(
    pending.map(item => [item.id, item.fingerprint]),
  );
  const retainedIds = new Set([
    ...protectedIds,
    // Without permission a trigger cannot be updated, so it is cancelled.
    ...(canNotify(permission) ? planned.map(({ id }) => id) : []),
  ]);

  for (const { id } of pending.filter(item => !retainedIds.has(item.id))) {
    try {
      await scheduler.cancel(id);
      fingerprints.delete(id);
    } catch (error) {
      console.error(`Cancelling notification ${id} failed`, error);
    }
  }
  if (!canNotify(permission)) {
    return { scheduled: [], isComplete: false };
  }

  let isComplete = true;
  for (const notification of planned) {
    const { id } = notification;
    const fingerprint = getFingerprint(notification, permission);
    const isUpToDate = !rescheduleAll && fingerprints.get(id) === fingerprint;
    const hasSlot =
      fingerprints.has(id) ||
      fingerprints.size < scheduler.capabilities.maxPendingCount;
    if (isUpToDate || !hasSlot || protectedIds.includes(id)) {
      continue;
    }
    try {
      if (await scheduleNotification(scheduler, notification, fingerprint)) {
        fingerprints.set(id, fingerprint);
      }
    } catch (error) {
      console.error(`Scheduling notification ${id} failed`, error);
      isComplete = false;
    }
  }
  const scheduled = planned.filter(({ id }) => fingerprints.has(id));
  return { scheduled, isComplete };
}
