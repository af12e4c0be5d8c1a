/** The ids of the notification channels that the Android project creates. */
export const NOTICE_CHANNEL_ID = 'notices';

export function getAlertChannelId(toneId: string, vibrate: boolean): string {
  return `alert_${toneId}_vibration_${vibrate ? 'on' : 'off'}`;
}
