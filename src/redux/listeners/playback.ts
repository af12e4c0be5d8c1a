import { ALERT_WINDOW_MS } from '../../domain/alerts';
import { getTone } from '../../domain/tones';
import { SECOND_MS } from '../../domain/wallTime';
import type { Services } from '../../services/Services';
import { selectRingingAlert, selectSettings } from '../selectors';
import { setAlertSound } from '../slices/alertsSlice';
import { setPreviewTone } from '../slices/runtimeSlice';
import type { Store, StoreState } from '../store';
import { observeState } from './observeState';

/** Keeps sound and vibration in line with the ringing alert or the preview. */
export function startPlayback(
  store: Store,
  { soundPlayer, haptics }: Services,
): void {
  let currentSound: { toneId: string | null; loop: boolean } = {
    toneId: null,
    loop: false,
  };
  let isVibrating = false;
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  // Alerts from the same second expire together, or each tone would play for a
  // few milliseconds.
  function silenceAlerts(endedAt: number) {
    const timerIds = store
      .getState()
      .alerts.filter(alert => alert.endedAt < endedAt + SECOND_MS)
      .map(alert => alert.timerId);
    store.dispatch(setAlertSound({ timerIds, sound: 'silent' }));
  }

  function setSound(toneId: string | null, { loop }: { loop: boolean }) {
    if (toneId === currentSound.toneId && loop === currentSound.loop) {
      return;
    }
    currentSound = { toneId, loop };
    if (toneId === null) {
      soundPlayer.stop();
    } else {
      const onEnd = () => store.dispatch(setPreviewTone(null));
      soundPlayer.play(getTone(toneId), { loop, onEnd });
    }
  }

  function setVibration(shouldVibrate: boolean) {
    if (shouldVibrate && !isVibrating) {
      haptics.startVibration();
    } else if (!shouldVibrate && isVibrating) {
      haptics.stopVibration();
    }
    isVibrating = shouldVibrate;
  }

  function updatePlayback(state: StoreState) {
    clearTimeout(expiryTimeout);
    const alert = selectRingingAlert(state);
    if (alert === undefined) {
      setSound(state.runtime.previewToneId, { loop: false });
      setVibration(false);
      return;
    }
    const { endedAt, timer } = alert;
    const remainingMs = ALERT_WINDOW_MS - Math.max(0, Date.now() - endedAt);
    if (remainingMs <= 0) {
      silenceAlerts(endedAt);
      return;
    }
    expiryTimeout = setTimeout(() => silenceAlerts(endedAt), remainingMs);
    setSound(timer.toneId, { loop: true });
    setVibration(state.settings.vibrate);
  }

  observeState(
    store,
    [selectRingingAlert, selectSettings, state => state.runtime.previewToneId],
    updatePlayback,
  );
}
