import type { ScreenWakeLock } from '../../services/wakeLock/ScreenWakeLock';
import {
  selectIsForeground,
  selectRingingAlert,
  selectTimers,
} from '../selectors';
import type { Store, StoreState } from '../store';
import { observeState } from './observeState';

const LEAD_MS = 10_000;

/** Returns the instant from which the screen must stay on, or Infinity. */
function getAcquireTime(state: StoreState): number {
  if (!selectIsForeground(state)) {
    return Infinity;
  }
  const endTimes = state.timers.map(timer => timer.endAt ?? Infinity);
  return selectRingingAlert(state) ? 0 : Math.min(...endTimes) - LEAD_MS;
}

/**
 * Keeps the screen on from shortly before an end until the ringing stops. An
 * auto-lock just after the end would silence the overlay with the notification
 * already withdrawn, and common durations equal common auto-lock timeouts.
 */
export function startAutoLockGuard(
  store: Store,
  wakeLock: ScreenWakeLock,
): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isAcquired = false;

  function setAcquired(shouldAcquire: boolean) {
    if (shouldAcquire && !isAcquired) {
      wakeLock.acquire();
    } else if (!shouldAcquire && isAcquired) {
      wakeLock.release();
    }
    isAcquired = shouldAcquire;
  }

  function updateWakeLock() {
    clearTimeout(timeout);
    const delayMs = getAcquireTime(store.getState()) - Date.now();
    setAcquired(delayMs <= 0);
    if (delayMs > 0 && delayMs !== Infinity) {
      timeout = setTimeout(updateWakeLock, delayMs);
    }
  }

  observeState(
    store,
    [selectTimers, selectIsForeground, selectRingingAlert],
    updateWakeLock,
  );
}
