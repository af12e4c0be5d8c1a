import { getOneShotId } from './notifications/notificationId';
import { type AlertPermission, canNotify } from './notifications/permission';
import { type AutoStartNotice, wasEndScheduled } from './notifications/record';
import type { Timer } from './timer';
import { findTimer } from './timerList';

/** How long after its end an alert rings, and opens the overlay on return. */
export const ALERT_WINDOW_MS = 60_000;

/** An end-of-run alert on the overlay. */
export interface Alert {
  timerId: string;
  endedAt: number;
  /** `delegated`: silent because a notification is expected to have rung. */
  sound: 'ringing' | 'silent' | 'delegated';
}

/** Lists the alerts that are open in `timers` but not in `previousTimers`. */
export function listNewAlerts(
  previousTimers: Timer[],
  timers: Timer[],
): Alert[] {
  return timers.flatMap(({ id, openAlertAt }): Alert[] =>
    openAlertAt === null ||
    openAlertAt === findTimer(previousTimers, id)?.openAlertAt
      ? []
      : [{ timerId: id, endedAt: openAlertAt, sound: 'ringing' }],
  );
}

/**
 * Lists the alerts to show on launch or on return to the foreground.
 * `previousTimers` and `notices` are the state before the catch-up to `now`.
 */
export function listAlertsOnForeground(
  previousTimers: Timer[],
  notices: AutoStartNotice[],
  timers: Timer[],
  now: number,
): Alert[] {
  return timers.flatMap(({ id: timerId, openAlertAt: endedAt }): Alert[] => {
    const previous = findTimer(previousTimers, timerId);
    if (
      previous === undefined ||
      endedAt === null ||
      Math.abs(now - endedAt) > ALERT_WINDOW_MS
    ) {
      return [];
    }
    if (previous.openAlertAt === endedAt) {
      return [{ timerId, endedAt, sound: 'silent' }];
    }
    const wasScheduled = wasEndScheduled(previous, notices, endedAt);
    return [
      { timerId, endedAt, sound: wasScheduled ? 'delegated' : 'ringing' },
    ];
  });
}

/** Lists the alerts whose notification is still pending or was blocked. */
export function listUnannouncedAlerts(
  alerts: Alert[],
  pendingIds: string[],
  permission: AlertPermission,
): Alert[] {
  return alerts.filter(
    ({ timerId, endedAt, sound }) =>
      pendingIds.includes(getOneShotId('end', timerId, endedAt)) ||
      (sound === 'delegated' && !canNotify(permission)),
  );
}
