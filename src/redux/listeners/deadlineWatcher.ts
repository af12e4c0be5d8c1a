import { getNextDeadline } from '../../domain/advance';
import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  getUtcOffsetMs,
  toInstant,
} from '../../domain/wallTime';
import { selectIsForeground, selectTimers } from '../selectors';
import { advanceClock } from '../sharedActions';
import type { Store, StoreState } from '../store';
import { observeState } from './observeState';

function getEarliestDeadline({ timers, runtime }: StoreState): number {
  const nextMidnight = toInstant((runtime.calendar.today + 1) * DAY_MS);
  return Math.min(nextMidnight, ...timers.map(getNextDeadline));
}

/** A timeout ignores clock changes, so a long wait is split into short ones. */
function getMaxWaitMs({ timers }: StoreState): number {
  return timers.some(timer => timer.state === 'running')
    ? SECOND_MS
    : MINUTE_MS;
}

/**
 * In the foreground, dispatches `advanceClock` at each end, each auto-start and
 * midnight, and after a change of the device's clock or time zone.
 */
export function startDeadlineWatcher(store: Store): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function waitUntil(deadline: number) {
    const state = store.getState();
    const waitStartedAt = Date.now();
    const waitMs = Math.min(deadline - waitStartedAt, getMaxWaitMs(state));
    timeout = setTimeout(() => {
      const now = Date.now();
      const hasClockChanged =
        now < waitStartedAt ||
        getUtcOffsetMs(now) !== state.runtime.calendar.utcOffsetMs;
      if (now >= deadline || hasClockChanged) {
        store.dispatch(advanceClock({ now }));
        restartWatcher();
      } else {
        waitUntil(deadline);
      }
    }, waitMs);
  }

  function restartWatcher() {
    clearTimeout(timeout);
    const state = store.getState();
    if (selectIsForeground(state)) {
      waitUntil(getEarliestDeadline(state));
    }
  }

  observeState(store, [selectTimers, selectIsForeground], restartWatcher);
}
