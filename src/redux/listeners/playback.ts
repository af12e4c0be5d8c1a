import { ALERT_WINDOW_MS } from '../../domain/alerts';
import { getTone } from '../../domain/tones';
import { SECOND_MS } from '../../domain/wallTime';
import type { Services } from '../../services/Services';
import { selectOpenAlerts } from '../selectors';
import { setAlertSound } from '../slices/alertsSlice';
import { setPreviewTone } from '../slices/runtimeSlice';
import type { Store, StoreState } from '../store';
import { observeState } from './observeState';

const selectRingingAlert = (state: StoreState) =>
  selectOpenAlerts(state).find(alert => alert.sound === 'ringing');

const selectRingingSince = (state: StoreState) =>
  selectRingingAlert(state)?.endedAt;

const selectRingingToneId = (state: StoreState) =>
  selectRingingAlert(state)?.timer.toneId;

const selectPreviewToneId = (state: StoreState) => state.runtime.previewToneId;

const selectIsVibrating = (state: StoreState) =>
  state.settings.vibrate && selectRingingAlert(state) !== undefined;

/** Keeps sound and vibration in line with the ringing alert or the preview. */
export function startPlayback(
  store: Store,
  { soundPlayer, haptics }: Services,
): void {
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  // Alerts from the same second expire together, or each would get a brief turn.
  function silenceAlerts(endedAt: number) {
    const timerIds = store
      .getState()
      .alerts.filter(alert => alert.endedAt < endedAt + SECOND_MS)
      .map(alert => alert.timerId);
    store.dispatch(setAlertSound({ timerIds, sound: 'silent' }));
  }

  function scheduleExpiry(state: StoreState) {
    clearTimeout(expiryTimeout);
    const endedAt = selectRingingSince(state);
    if (endedAt === undefined) {
      return;
    }
    const remainingMs = ALERT_WINDOW_MS - Math.max(0, Date.now() - endedAt);
    if (remainingMs > 0) {
      expiryTimeout = setTimeout(() => silenceAlerts(endedAt), remainingMs);
    } else {
      silenceAlerts(endedAt);
    }
  }

  function updateSound(state: StoreState) {
    const ringingToneId = selectRingingToneId(state);
    const previewToneId = selectPreviewToneId(state);
    if (ringingToneId !== undefined) {
      soundPlayer.play(getTone(ringingToneId), { loop: true });
    } else if (previewToneId !== null) {
      soundPlayer.play(getTone(previewToneId), {
        loop: false,
        onEnd: () => store.dispatch(setPreviewTone(null)),
      });
    } else {
      soundPlayer.stop();
    }
  }

  function updateVibration(state: StoreState) {
    if (selectIsVibrating(state)) {
      haptics.startVibration();
    } else {
      haptics.stopVibration();
    }
  }

  // Expiry is observed first, so an alert that is already too old never sounds.
  observeState(store, [selectRingingSince], scheduleExpiry);
  observeState(store, [selectRingingToneId, selectPreviewToneId], updateSound);
  observeState(store, [selectIsVibrating], updateVibration);
}
