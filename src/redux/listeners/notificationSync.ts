import { listUndeliveredAlerts } from '../../domain/alerts';
import { parseNotificationId } from '../../domain/notifications/notificationId';
import { canNotify } from '../../domain/notifications/permission';
import { planNotifications } from '../../domain/notifications/plan';
import { listNotices } from '../../domain/notifications/record';
import { isAwaitingDelivery } from '../../domain/notifications/retention';
import type { AlertScheduler } from '../../services/alerts/AlertScheduler';
import {
  type SerialTask,
  createSerialTask,
} from '../../utils/createSerialTask';
import {
  selectCalendar,
  selectIsForeground,
  selectIsLoaded,
  selectSettings,
  selectTimers,
} from '../selectors';
import { advanceClock, recordScheduled } from '../sharedActions';
import { setAlertSound } from '../slices/alertsSlice';
import { setPermission } from '../slices/runtimeSlice';
import type { Store } from '../store';
import { applyPlan } from './applyPlan';
import { observeState } from './observeState';

export interface NotificationSync extends SerialTask {
  /** Requests a run in which the delivered trigger is no longer protected. */
  reportDelivery(notificationId: string): void;
}

/** Keeps the device's pending notifications in line with the state. */
export function startNotificationSync(
  store: Store,
  scheduler: AlertScheduler,
): NotificationSync {
  const { capabilities } = scheduler;
  const reportedIds: string[] = [];
  // A force-stop on Android kills the alarms but leaves them listed as pending.
  // Only opening the app ends a force-stop, so the first foreground run resets.
  let hasRescheduledAll = false;
  // Recording a run's result changes the timers, but needs no further run.
  let isRecording = false;

  function dispatchRecord(action: ReturnType<typeof recordScheduled>) {
    isRecording = true;
    try {
      store.dispatch(action);
    } finally {
      isRecording = false;
    }
  }

  async function updatePending() {
    const deliveredIds = reportedIds.splice(0);
    const permission = await scheduler.getPermission();
    store.dispatch(setPermission(permission));
    const pending = await scheduler.getPending();
    const pendingIds = pending.map(({ id }) => id);

    const now = Date.now();
    store.dispatch(advanceClock({ now }));
    const { timers, settings, alerts, runtime } = store.getState();
    const timerIds = listUndeliveredAlerts(alerts, pendingIds, permission).map(
      alert => alert.timerId,
    );
    store.dispatch(setAlertSound({ timerIds, sound: 'ringing' }));

    const protectedIds = pendingIds.filter(
      id =>
        !runtime.isForeground &&
        !deliveredIds.includes(id) &&
        isAwaitingDelivery(id, timers, capabilities, now),
    );
    // A due one-shot is not in the plan, but keeps its slot until it fires.
    const maxPendingCount =
      capabilities.maxPendingCount -
      protectedIds.filter(id => !parseNotificationId(id).isWeekly).length;
    const plan = planNotifications(
      timers,
      settings,
      { ...capabilities, maxPendingCount },
      now,
    );
    const rescheduleAll = !hasRescheduledAll && runtime.isForeground;
    const { scheduled, isComplete } = await applyPlan(
      scheduler,
      plan.notifications,
      {
        permission,
        pending,
        rescheduleAll,
        protectedIds,
      },
    );
    hasRescheduledAll ||= rescheduleAll && isComplete;
    dispatchRecord(
      recordScheduled({
        scheduledIds: scheduled.map(({ id }) => id),
        notices: listNotices(scheduled),
        truncatedAt: canNotify(permission) ? plan.truncatedAt : null,
      }),
    );
  }

  const task = createSerialTask('Synchronizing notifications', async () => {
    if (selectIsLoaded(store.getState())) {
      await updatePending();
    }
  });
  observeState(
    store,
    [selectTimers, selectSettings, selectIsForeground, selectCalendar],
    () => {
      if (!isRecording) {
        task.requestRun();
      }
    },
  );
  return {
    ...task,
    reportDelivery(notificationId) {
      reportedIds.push(notificationId);
      task.requestRun();
    },
  };
}
