import { shouldStayDisplayed } from '../../domain/notifications/retention';
import type { AlertScheduler } from '../../services/alerts/AlertScheduler';
import {
  type SerialTask,
  createSerialTask,
} from '../../utils/createSerialTask';
import { selectIsLoaded, selectTimers } from '../selectors';
import { advanceClock } from '../sharedActions';
import type { Store } from '../store';
import { observeState } from './observeState';

/**
 * Dismisses displayed notifications that are out of date. Dismissal also stops
 * a notification's sound, so it does not queue behind the scheduling calls.
 */
export function startTrayCleanup(
  store: Store,
  scheduler: AlertScheduler,
): SerialTask {
  const task = createSerialTask('Dismissing notifications', async () => {
    if (!selectIsLoaded(store.getState())) {
      return;
    }
    const displayedIds = await scheduler.getDisplayedIds();
    // One of them can announce a run that ended since the last clock check.
    store.dispatch(advanceClock({ now: Date.now() }));
    const { timers, alerts, runtime } = store.getState();
    for (const id of displayedIds) {
      if (!shouldStayDisplayed(id, timers, alerts, runtime.isForeground)) {
        await scheduler.dismiss(id);
      }
    }
  });
  observeState(store, [selectTimers, state => state.alerts], task.requestRun);
  return task;
}
