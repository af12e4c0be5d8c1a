import { setImmediate } from 'timers';
import { startStore } from '../../src/redux/startStore';
import { createDeviceTapDetector } from '../../src/services/taps/createDeviceTapDetector';
import { FakeHaptics } from './FakeHaptics';
import { FakeScheduler } from './FakeScheduler';
import { FakeSoundPlayer } from './FakeSoundPlayer';
import { FakeWakeLock } from './FakeWakeLock';
import { InMemoryStorage } from './InMemoryStorage';
import { PLATFORMS } from './platforms';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Runs the real store on in-memory services under Jest's fake clock. */
export class FakeDevice {
  storage = new InMemoryStorage();
  soundPlayer = new FakeSoundPlayer();
  haptics = new FakeHaptics();
  wakeLock = new FakeWakeLock();
  /** Every notification that reached the user outside the foreground. */
  deliveries = [];
  /** Null while the app's process is dead. */
  store = null;
  isForeground = false;
  /** Whether a process ends as soon as it has handled a background event. */
  killsHeadlessProcess = false;

  constructor({ platform = 'ios', permission = 'granted', now }) {
    jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
    this.platform = PLATFORMS[platform];
    this.scheduler = new FakeScheduler(this.platform, permission);
  }

  async waitUntilIdle() {
    await new Promise(resolve => setImmediate(resolve));
    const { peakPendingCount } = this.scheduler;
    if (peakPendingCount > this.platform.pendingLimit) {
      throw new Error(
        `peakPendingCount ${peakPendingCount} exceeds pendingLimit ${this.platform.pendingLimit}`,
      );
    }
  }

  startProcess() {
    this.store ??= startStore({
      scheduler: this.scheduler,
      storage: this.storage,
      soundPlayer: this.soundPlayer,
      haptics: this.haptics,
      tapDetector: createDeviceTapDetector(),
      wakeLock: this.wakeLock,
      lifecycle: {
        isForeground: () => this.isForeground,
        subscribe: listener => {
          this.lifecycleListener = listener;
        },
      },
    });
  }

  async openApp() {
    this.isForeground = true;
    this.startProcess();
    this.lifecycleListener();
    await this.waitUntilIdle();
  }

  async sendToBackground() {
    this.isForeground = false;
    this.lifecycleListener();
    await this.waitUntilIdle();
  }

  /** Ends the process. Scheduled notifications still fire. */
  forceQuit() {
    // clearAllTimers also rewinds the fake clock to its initial time.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    this.soundPlayer.stop();
    this.haptics.stopVibration();
    this.isForeground = false;
    this.store = null;
  }

  /** Android's force-stop, which disarms alarms but leaves them listed. */
  forceStop() {
    this.forceQuit();
    this.scheduler.displayed.clear();
    for (const notification of this.scheduler.pending.values()) {
      notification.isArmed = false;
    }
  }

  /** A change in the system settings. Blocking the app also empties its tray. */
  setPermission(permission) {
    this.scheduler.permission = permission;
    if (!this.scheduler.isAllowed()) {
      this.scheduler.displayed.clear();
    }
  }

  async relaunchApp() {
    this.forceQuit();
    await this.openApp();
  }

  async dispatch(action) {
    this.store.dispatch(action);
    await this.waitUntilIdle();
  }

  async emitEvent(event) {
    this.startProcess();
    await this.scheduler.listener(event);
    if (this.killsHeadlessProcess && !this.isForeground) {
      this.forceQuit();
    }
  }

  async pressAction(notificationId, command) {
    this.scheduler.displayed.delete(notificationId);
    await this.emitEvent({ type: 'action', notificationId, command });
  }

  async pressNotification(notificationId) {
    this.scheduler.displayed.delete(notificationId);
    await Promise.all([
      this.openApp(),
      this.emitEvent({ type: 'opened', notificationId }),
    ]);
  }

  async deliverNotification(notification) {
    const { scheduler, platform, isForeground } = this;
    const delivery = { ...notification, deliveredAt: Date.now() };
    scheduler.consumeTrigger(notification);
    if (scheduler.isAllowed() && !isForeground) {
      this.deliveries.push(delivery);
    }
    if (
      scheduler.isAllowed() &&
      !(isForeground && platform.hidesInForeground)
    ) {
      scheduler.displayed.set(delivery.id, delivery);
    }
    if (isForeground || platform.runsCodeInBackground) {
      const inForeground = platform.hidesInForeground
        ? 'hidden'
        : 'shownInForeground';
      await this.emitEvent({
        type: 'delivered',
        notificationId: delivery.id,
        presentation: isForeground ? inForeground : 'shownInBackground',
      });
    }
  }

  /** Moves the clock to the next JavaScript timeout, or to `limit` if sooner. */
  runNextTimeout(limit) {
    const delayMs = Math.min(limit - Date.now(), MAX_TIMEOUT_MS);
    const limitTimeout = setTimeout(() => {}, delayMs);
    jest.advanceTimersToNextTimer();
    clearTimeout(limitTimeout);
  }

  /** Runs timeouts and delivers notifications, one at a time, up to `instant`. */
  async advanceTo(instant) {
    for (;;) {
      const [next] = this.scheduler.listArmed();
      const previousState = this.store?.getState();
      if (next?.fireAt <= Date.now()) {
        await this.deliverNotification(next);
      } else if (Date.now() < instant) {
        this.runNextTimeout(Math.min(instant, next?.fireAt ?? Infinity));
      } else {
        return this.waitUntilIdle();
      }
      if (this.store?.getState() !== previousState) {
        await this.waitUntilIdle();
      }
    }
  }

  advanceBy(durationMs) {
    return this.advanceTo(Date.now() + durationMs);
  }
}
