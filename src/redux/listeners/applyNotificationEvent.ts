import type { AlertCommand } from '../../domain/commands';
import {
  isOpenAlertId,
  parseNotificationId,
} from '../../domain/notifications/notificationId';
import type { Timer } from '../../domain/timer';
import { findTimer } from '../../domain/timerList';
import type {
  NotificationEvent,
  Presentation,
} from '../../services/alerts/AlertScheduler';
import { advanceClock } from '../sharedActions';
import { setAlertSound } from '../slices/alertsSlice';
import { setScrollTarget } from '../slices/runtimeSlice';
import { recordUnshownAlerts, runCommand } from '../slices/timersSlice';
import type { Store } from '../store';

function applyAction(store: Store, timer: Timer, command: AlertCommand) {
  store.dispatch(
    runCommand({
      timerIds: [timer.id],
      // After an auto-start the button must not affect the new run.
      command: timer.state === 'finished' ? command : { type: 'stopAlert' },
    }),
  );
}

/** The overlay rings for a notification that is hidden or will be withdrawn. */
function applyDelivery(store: Store, timer: Timer, presentation: Presentation) {
  if (presentation === 'hidden' && timer.unshownAlertSound !== null) {
    store.dispatch(
      recordUnshownAlerts([{ timerId: timer.id, sound: 'ringing' }]),
    );
  } else if (presentation !== 'shownInBackground') {
    store.dispatch(setAlertSound({ timerIds: [timer.id], sound: 'ringing' }));
  }
}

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
  const isCurrent = isOpenAlertId(timer, event.notificationId);
  if (event.type === 'opened') {
    store.dispatch(setScrollTarget(timerId));
  } else if (event.type === 'action' && isCurrent) {
    applyAction(store, timer, event.command);
  } else if (event.type === 'delivered' && isCurrent) {
    applyDelivery(store, timer, event.presentation);
  }
}
