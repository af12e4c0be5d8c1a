/** `inexact`: notifications are allowed, but Android's exact alarms are not. */
export type AlertPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

export function canNotify(permission: AlertPermission): boolean {
  return permission === 'granted' || permission === 'inexact';
}
