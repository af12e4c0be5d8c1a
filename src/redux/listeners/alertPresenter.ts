import {
  listAlertsOnForeground,
  listNewAlerts,
  listBackgroundAlerts,
} from '../../domain/alerts';
import type { AppLifecycle } from '../../services/lifecycle/AppLifecycle';
import { selectIsForeground, selectIsLoaded, selectTimers } from '../selectors';
import {
  advanceClock,
  enterBackground,
  enterForeground,
} from '../sharedActions';
import { presentAlerts } from '../slices/alertsSlice';
import { requestLoad } from '../slices/storageSlice';
import { recordUnshownAlerts } from '../slices/timersSlice';
import type { Store, StoreState } from '../store';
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

  function handleEndedRuns({ timers }: StoreState, previousState: StoreState) {
    const { timers: previousTimers, notices } = previousState;
    const alerts = listNewAlerts(previousTimers, timers);
    if (alerts.length === 0) {
      return;
    }
    store.dispatch(
      selectIsForeground(previousState)
        ? presentAlerts(alerts)
        : recordUnshownAlerts(
            listBackgroundAlerts(alerts, previousTimers, notices),
          ),
    );
  }

  observeState(
    store,
    [selectTimers, selectIsLoaded],
    (state, previousState) => {
      if (selectIsLoaded(previousState)) {
        handleEndedRuns(state, previousState);
      } else {
        updateForeground();
      }
    },
  );
  lifecycle.subscribe(() => {
    // A read that failed in the background is retried when the app is opened.
    store.dispatch(requestLoad());
    updateForeground();
  });
}
