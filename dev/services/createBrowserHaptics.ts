import type { Haptics } from '../../src/services/haptics/Haptics';

const TAP_MS = 10;
const PULSE_MS = 600;
const PULSE_INTERVAL_MS = 1000;

/** Browsers refuse to vibrate before the first interaction with the page. */
function vibrateFor(durationMs: number) {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(durationMs);
  }
}

export function createBrowserHaptics(): Haptics {
  let interval: number | undefined;
  return {
    playTap: () => vibrateFor(TAP_MS),
    startVibration() {
      vibrateFor(PULSE_MS);
      interval = window.setInterval(
        () => vibrateFor(PULSE_MS),
        PULSE_INTERVAL_MS,
      );
    },
    stopVibration() {
      clearInterval(interval);
      vibrateFor(0);
    },
  };
}
