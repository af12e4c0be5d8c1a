/** A notification id has the form `<kind>:<timerId>:<time>`. */
import type { Timer } from '../timer';
import { WEEK_MS, toWallTime } from '../wallTime';

export type NotificationKind = 'start' | 'end' | 'reminder';

const WEEKLY_PREFIX = 'weekly-';

/**
 * Android deletes a delivered one-shot by id, asynchronously. With `dueAt` in
 * the id, that deletion cannot remove the trigger of the next run.
 */
export function getOneShotId(
  kind: NotificationKind,
  timerId: string,
  dueAt: number,
): string {
  return `${kind}:${timerId}:${dueAt}`;
}

export function getWeeklyId(
  kind: NotificationKind,
  timerId: string,
  dueAt: number,
): string {
  return `${kind}:${timerId}:${WEEKLY_PREFIX}${toWallTime(dueAt) % WEEK_MS}`;
}

export function parseNotificationId(id: string) {
  const [, timerId = '', time = ''] = id.split(':');
  return { timerId, isWeekly: time.startsWith(WEEKLY_PREFIX) };
}

/** Lists both ids under which the event at `dueAt` can be scheduled. */
export function listCandidateIds(
  kind: NotificationKind,
  timerId: string,
  dueAt: number,
): string[] {
  return [
    getOneShotId(kind, timerId, dueAt),
    getWeeklyId(kind, timerId, dueAt),
  ];
}

/** Tells whether notification `id` announces the open alert of `timer`. */
export function isOpenAlertId(timer: Timer, id: string): boolean {
  if (timer.openAlertAt === null) {
    return false;
  }
  // After a time zone change, only the recorded id still matches a weekly one.
  const isRecordedId =
    timer.state === 'finished' && timer.notificationId === id;
  return (
    isRecordedId ||
    listCandidateIds('end', timer.id, timer.openAlertAt).includes(id)
  );
}
