import type { TapDetector } from './TapDetector';

const MAX_INTERVAL_MS = 400;
/** Under half a touch target, so quick taps on adjacent controls both count. */
const MAX_DISTANCE = 20;

export function createDeviceTapDetector(): TapDetector {
  let lastTap = { timestamp: -Infinity, pageX: 0, pageY: 0 };
  return {
    isDoubleTap({ nativeEvent: { timestamp, pageX, pageY } }) {
      const intervalMs = timestamp - lastTap.timestamp;
      const distance = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
      lastTap = { timestamp, pageX, pageY };
      return intervalMs <= MAX_INTERVAL_MS && distance <= MAX_DISTANCE;
    },
  };
}
