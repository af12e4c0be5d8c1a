import {
  listAlertsOnForeground,
  listNewAlerts,
  listUnshownAlerts,
} from '../../domain/alerts';
import type { AppLifecycle } from '../../services/lifecycle/AppLifecycle';
import { selectIsForeground, selectIsLoaded, selectTimers } from '../selectors';
import {
  advanceClock,
  enterBackground,
  enterForeground,
} from '../sharedActions';
import { presentAlerts } from '../slices/alertsSlice';
import { recordUnshownAlerts } from '../slices/timersSlice';
import type { Store } from '../store';
import { observeState } from './observeState';

/** Tracks the foreground, and puts ended runs on the overlay while it lasts. */
export function startAlertPresenter(
  store: Store,
  lifecycle: AppLifecycle,
): void {
  function handleForeground() {
    const now = Date.now();
    store.dispatch(advanceClock({ now }));
    const { timers } = store.getState();
    const alerts = listAlertsOnForeground(timers, now);
    store.dispatch(enterForeground({ alerts }));
  }

  function updateForeground() {
    const state = store.getState();
    const isForeground = selectIsLoaded(state) && lifecycle.isForeground();
    if (isForeground === selectIsForeground(state)) {
      return;
    }
    if (isForeground) {
      handleForeground();
    } else {
      store.dispatch(enterBackground());
    }
  }

  // Timers are observed first, so the restored ones are seen before the catch-up.
  observeState(store, [selectTimers], ({ timers }, previousState) => {
    const { timers: previousTimers, notices } = previousState;
    const alerts = listNewAlerts(previousTimers, timers);
    if (alerts.length === 0 || !selectIsLoaded(previousState)) {
      return;
    }
    store.dispatch(
      selectIsForeground(previousState)
        ? presentAlerts(alerts)
        : recordUnshownAlerts(
            listUnshownAlerts(previousTimers, notices, timers),
          ),
    );
  });
  observeState(store, [selectIsLoaded], updateForeground);
  lifecycle.subscribe(updateForeground);
}
