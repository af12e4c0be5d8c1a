import { listAlertsOnForeground, listNewAlerts } from '../../domain/alerts';
import type { AppLifecycle } from '../../services/lifecycle/AppLifecycle';
import { selectIsForeground, selectIsLoaded, selectTimers } from '../selectors';
import {
  advanceClock,
  enterBackground,
  enterForeground,
} from '../sharedActions';
import { presentAlerts } from '../slices/alertsSlice';
import type { Store } from '../store';
import { observeState } from './observeState';

/** Tracks the foreground, and puts ended runs on the overlay while it lasts. */
export function startAlertPresenter(
  store: Store,
  lifecycle: AppLifecycle,
): void {
  function handleForeground() {
    const now = Date.now();
    const { timers: previousTimers, notices } = store.getState();
    store.dispatch(advanceClock({ now }));
    const { timers } = store.getState();
    const alerts = listAlertsOnForeground(previousTimers, notices, timers, now);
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

  lifecycle.subscribe(updateForeground);
  observeState(store, [selectIsLoaded], updateForeground);
  observeState(store, [selectTimers], (state, previousState) => {
    const alerts = listNewAlerts(previousState.timers, state.timers);
    if (selectIsForeground(previousState) && alerts.length > 0) {
      store.dispatch(presentAlerts(alerts));
    }
  });
}
