import { getNextWeeklyMatch } from './platforms';

/** An in-memory `AlertScheduler`. Its state outlives the app's process. */
export class FakeScheduler {
  pending = new Map();
  displayed = new Map();
  /** Every schedule and cancel call as `{ method, id }`. */
  calls = [];
  peakPendingCount = 0;
  permissionRequestCount = 0;
  openSettingsCount = 0;
  /** The user's answer to the permission prompt, or a promise of it. */
  permissionAnswer = 'granted';
  /** Scheduling throws for each notification that this predicate accepts. */
  shouldFail = () => false;
  listener = null;

  constructor(platform, permission) {
    this.platform = platform;
    this.capabilities = platform.capabilities;
    this.permission = permission;
  }

  isAllowed() {
    return this.permission === 'granted' || this.permission === 'inexact';
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    this.permission = await this.permissionAnswer;
    return this.permission;
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }

  async scheduleAt(id, fireAtMs, title, body, toneId, options) {
    const fireAt = this.platform.getFireTime(fireAtMs);
    return this.addPending({ ...options, id, fireAt, title, body, toneId });
  }

  async scheduleWeekly(id, weekday, hour, minute, title, body, options) {
    const weeklyTime = { weekday, hour, minute, second: options.second };
    const fireAt = getNextWeeklyMatch(weeklyTime, Date.now());
    return this.addPending({ ...options, id, fireAt, title, body, weeklyTime });
  }

  addPending(notification) {
    this.calls.push({ method: 'schedule', id: notification.id });
    if (this.shouldFail(notification)) {
      throw new Error(`Simulated scheduling failure for ${notification.id}`);
    }
    if (!this.isAllowed()) {
      return null;
    }
    this.pending.set(notification.id, { ...notification, isArmed: true });
    this.peakPendingCount = Math.max(this.peakPendingCount, this.pending.size);
    return notification.id;
  }

  async getPending() {
    return [...this.pending.values()].map(({ id, fingerprint }) => ({
      id,
      fingerprint,
    }));
  }

  async cancel(id) {
    this.calls.push({ method: 'cancel', id });
    this.pending.delete(id);
  }

  async getDisplayedIds() {
    return [...this.displayed.keys()];
  }

  async dismiss(id) {
    this.displayed.delete(id);
  }

  subscribe(listener) {
    this.listener = listener;
  }

  /** Lists the notifications that will fire, soonest first. */
  listArmed() {
    return [...this.pending.values()]
      .filter(notification => notification.isArmed)
      .sort((a, b) => a.fireAt - b.fireAt);
  }

  /** Removes a fired one-shot, or moves a weekly trigger to its next firing. */
  consumeTrigger(notification) {
    if (!notification.weeklyTime) {
      this.pending.delete(notification.id);
      return;
    }
    while (notification.fireAt <= Date.now()) {
      notification.fireAt = this.platform.getRepeatTime(notification);
    }
  }
}
