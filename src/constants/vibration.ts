/** Alternating pause and vibration times in ms. Notifee rejects a zero. */
export const ALERT_VIBRATION_PATTERN = [400, 600, 400, 600];
