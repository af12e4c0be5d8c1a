import {
  isOpenAlertId,
  parseNotificationId,
} from '../../domain/notifications/notificationId';
import { findTimer } from '../../domain/timerList';
import type { NotificationEvent } from '../../services/alerts/AlertScheduler';
import { advanceClock } from '../sharedActions';
import { setAlertSound } from '../slices/alertsSlice';
import { setScrollTarget } from '../slices/runtimeSlice';
import { runCommand } from '../slices/timersSlice';
import type { Store } from '../store';

export function applyNotificationEvent(
  store: Store,
  event: NotificationEvent,
): void {
  store.dispatch(advanceClock({ now: Date.now() }));
  const { timerId } = parseNotificationId(event.notificationId);
  const timer = findTimer(store.getState().timers, timerId);
  if (timer === undefined) {
    return;
  }
  if (event.type === 'opened') {
    store.dispatch(setScrollTarget(timerId));
    return;
  }
  if (!isOpenAlertId(timer, event.notificationId)) {
    return;
  }
  const timerIds = [timerId];
  if (event.type === 'action') {
    // After an auto-start the button must not affect the new run.
    const command =
      timer.state === 'finished'
        ? event.command
        : { type: 'stopAlert' as const };
    store.dispatch(runCommand({ timerIds, command }));
  } else {
    // A notification delivered in the foreground is hidden or withdrawn.
    store.dispatch(setAlertSound({ timerIds, sound: 'ringing' }));
  }
}
