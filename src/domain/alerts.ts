import { getOneShotId } from './notifications/notificationId';
import { type AlertPermission, canNotify } from './notifications/permission';
import { type AutoStartNotice, wasEndScheduled } from './notifications/record';
import type { Timer } from './timer';
import { findTimer, mapTimers } from './timerList';

/** How long after its end an alert rings, and opens the overlay on return. */
export const ALERT_WINDOW_MS = 60_000;

/** An end-of-run alert on the overlay. */
export interface Alert {
  timerId: string;
  endedAt: number;
  /** `delegated`: silent because a notification is expected to have rung. */
  sound: 'ringing' | 'silent' | 'delegated';
}

export interface UnshownAlert {
  timerId: string;
  sound: 'ringing' | 'delegated';
}

/** Lists the alerts that are open in `timers` but not in `previousTimers`. */
export function listNewAlerts(
  previousTimers: Timer[],
  timers: Timer[],
): Alert[] {
  return timers.flatMap(({ id: timerId, openAlertAt: endedAt }): Alert[] => {
    const previous = findTimer(previousTimers, timerId);
    if (endedAt === null || endedAt === previous?.openAlertAt) {
      return [];
    }
    return [{ timerId, endedAt, sound: 'ringing' }];
  });
}

/**
 * Decides the overlay's sound for `alerts` that opened in the background.
 * `previousTimers` and `notices` are the state before their runs ended.
 */
export function listBackgroundAlerts(
  alerts: Alert[],
  previousTimers: Timer[],
  notices: AutoStartNotice[],
): UnshownAlert[] {
  return alerts.map(({ timerId, endedAt }) => {
    const previous = findTimer(previousTimers, timerId);
    const wasScheduled =
      previous !== undefined && wasEndScheduled(previous, notices, endedAt);
    return { timerId, sound: wasScheduled ? 'delegated' : 'ringing' };
  });
}

export function markAlertsUnshown(
  timers: Timer[],
  alerts: UnshownAlert[],
): Timer[] {
  return mapTimers(timers, timer => {
    const alert = alerts.find(({ timerId }) => timerId === timer.id);
    return alert ? { ...timer, unshownAlertSound: alert.sound } : timer;
  });
}

export function markAlertsShown(timers: Timer[]): Timer[] {
  return mapTimers(timers, timer =>
    timer.unshownAlertSound === null
      ? timer
      : { ...timer, unshownAlertSound: null },
  );
}

/** Lists the alerts to show on launch or on return to the foreground. */
export function listAlertsOnForeground(timers: Timer[], now: number): Alert[] {
  return timers.flatMap(
    ({ id: timerId, openAlertAt: endedAt, unshownAlertSound }): Alert[] =>
      endedAt === null || Math.abs(now - endedAt) > ALERT_WINDOW_MS
        ? []
        : [{ timerId, endedAt, sound: unshownAlertSound ?? 'silent' }],
  );
}

/** Lists the alerts whose notification is still pending or was blocked. */
export function listUndeliveredAlerts(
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
