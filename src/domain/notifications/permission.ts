/**
 * On Android, notifications can be allowed while exact alarms are not
 * (`inexact`), or while a tone's channel is turned off (`channelBlocked`).
 */
export type AlertPermission =
  'undetermined' | 'denied' | 'inexact' | 'channelBlocked' | 'granted';

export function canNotify(permission: AlertPermission): boolean {
  return permission !== 'undetermined' && permission !== 'denied';
}
