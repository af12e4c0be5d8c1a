import type { AlertCommand } from '../../domain/commands';
import type { SchedulerCapabilities } from '../../domain/notifications/capabilities';
import type { AlertPermission } from '../../domain/notifications/permission';

export interface NotificationOptions {
  vibrate: boolean;
  /** The amount on the extend button, or null to omit the button. */
  extendSec: number | null;
  /** An opaque value that `getPending` returns unchanged. */
  fingerprint: string;
}

export interface WeeklyOptions extends NotificationOptions {
  second: number;
  toneId: string | null;
}

export interface PendingNotification {
  id: string;
  fingerprint: string;
}

/** How the system presented a notification. The event can arrive seconds later. */
export type Presentation = 'hidden' | 'shownInForeground' | 'shownInBackground';

export type NotificationEvent =
  | { type: 'delivered'; notificationId: string; presentation: Presentation }
  | { type: 'opened'; notificationId: string }
  | { type: 'action'; notificationId: string; command: AlertCommand };

/** The process stays alive until the returned promise settles. */
export type NotificationListener = (event: NotificationEvent) => Promise<void>;

/**
 * Local notifications. Scheduling replaces a pending notification with the same
 * `id` and resolves to that `id`, or to null without permission. A null `toneId`
 * makes a notice, which has no sound and no buttons.
 */
export interface AlertScheduler {
  readonly capabilities: SchedulerCapabilities;
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Opens the system page for the permission that is missing. */
  openSettings(): Promise<void>;
  scheduleAt(
    id: string,
    fireAtMs: number,
    title: string,
    body: string,
    toneId: string | null,
    options: NotificationOptions,
  ): Promise<string | null>;
  scheduleWeekly(
    id: string,
    isoWeekday: number,
    hour: number,
    minute: number,
    title: string,
    body: string,
    options: WeeklyOptions,
  ): Promise<string | null>;
  getPending(): Promise<PendingNotification[]>;
  /** Cancels a pending notification and leaves a displayed one alone. */
  cancel(id: string): Promise<void>;
  getDisplayedIds(): Promise<string[]>;
  /** Removes a displayed notification and leaves its weekly trigger alone. */
  dismiss(id: string): Promise<void>;
  subscribe(listener: NotificationListener): void;
}
