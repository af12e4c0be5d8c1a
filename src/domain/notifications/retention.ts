/** Rules for notifications whose time has come, which the plan no longer lists. */
import type { Alert } from '../alerts';
import type { Timer } from '../timer';
import { findTimer } from '../timerList';
import { HOUR_MS, SECOND_MS } from '../wallTime';
import type { SchedulerCapabilities } from './capabilities';
import {
  isOpenAlertId,
  listCandidateIds,
  parseNotificationId,
} from './notificationId';

/** The longest that Android delays an inexact alarm. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/**
 * Returns the time of the open alert or the ongoing run that `id` announces, or
 * null if the notification is out of date.
 */
function getAnnouncedAt(id: string, timers: Timer[]): number | null {
  const timer = findTimer(timers, parseNotificationId(id).timerId);
  if (timer === undefined) {
    return null;
  }
  if (isOpenAlertId(timer, id)) {
    return timer.openAlertAt;
  }
  if (timer.endAt === null) {
    return null;
  }
  const startAt = timer.endAt - timer.durationSec * SECOND_MS;
  const startIds = listCandidateIds('start', timer.id, startAt);
  return startIds.includes(id) ? startAt : null;
}

/**
 * Tells whether pending trigger `id` is due but may be undelivered, in which
 * case a background check must neither cancel nor replace it.
 */
export function isAwaitingDelivery(
  id: string,
  timers: Timer[],
  capabilities: SchedulerCapabilities,
  now: number,
): boolean {
  const dueAt = getAnnouncedAt(id, timers);
  if (dueAt === null) {
    return false;
  }
  if (!parseNotificationId(id).isWeekly) {
    return true;
  }
  // A weekly trigger stays pending after it fires. Leaving it unchanged is safe
  // only where its delivery causes another check.
  return capabilities.wakesOnDelivery && now - dueAt < MAX_DELIVERY_DELAY_MS;
}

/** Tells whether displayed notification `id` should stay in the tray. */
export function shouldStayDisplayed(
  id: string,
  timers: Timer[],
  alerts: Alert[],
  isForeground: boolean,
): boolean {
  if (!isForeground) {
    return getAnnouncedAt(id, timers) !== null;
  }
  const timer = findTimer(timers, parseNotificationId(id).timerId);
  const isOverlayRinging = alerts.some(
    alert => alert.timerId === timer?.id && alert.sound === 'ringing',
  );
  return timer !== undefined && isOpenAlertId(timer, id) && !isOverlayRinging;
}
