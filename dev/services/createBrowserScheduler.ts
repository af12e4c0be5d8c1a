import { IOS_CAPABILITIES } from '../../src/domain/notifications/capabilities';
import { getTone } from '../../src/domain/tones';
import {
  DAY_MS,
  type WeeklyTime,
  getNextWallTime,
  toInstant,
} from '../../src/domain/wallTime';
import type {
  AlertScheduler,
  NotificationListener,
} from '../../src/services/alerts/AlertScheduler';
import { createBrowserSoundPlayer } from './createBrowserSoundPlayer';

interface BrowserTrigger {
  id: string;
  title: string;
  body: string;
  toneId: string | null;
  fingerprint: string;
  weeklyTime?: WeeklyTime;
}

function getNextFireTime(weeklyTime: WeeklyTime): number {
  return toInstant(getNextWallTime(weeklyTime, Date.now()));
}

/** Shows web notifications, with their tone, while the tab is open but hidden. */
export function createBrowserScheduler(): AlertScheduler {
  const pending = new Map<string, BrowserTrigger & { timeout: number }>();
  const displayed = new Map<string, Notification>();
  const soundPlayer = createBrowserSoundPlayer();
  // Reading `Notification.permission` is a blocking call to the browser process.
  let permission = Notification.permission;
  let ringingId: string | null = null;
  let listener: NotificationListener | undefined;

  function dismissNotification(id: string) {
    displayed.get(id)?.close();
    displayed.delete(id);
    if (id === ringingId) {
      soundPlayer.stop();
    }
  }

  function displayNotification({ id, title, body, toneId }: BrowserTrigger) {
    const notification = new Notification(title, {
      body,
      tag: id,
      silent: true,
    });
    notification.onclick = () => {
      window.focus();
      dismissNotification(id);
      listener?.({ type: 'opened', notificationId: id });
    };
    displayed.set(id, notification);
    if (toneId !== null) {
      ringingId = id;
      soundPlayer.play(getTone(toneId), { loop: false });
    }
  }

  function fireTrigger(trigger: BrowserTrigger) {
    pending.delete(trigger.id);
    if (trigger.weeklyTime) {
      armTrigger(trigger, getNextFireTime(trigger.weeklyTime));
    }
    const isShown = document.visibilityState === 'hidden';
    if (isShown) {
      displayNotification(trigger);
    }
    listener?.({
      type: 'delivered',
      notificationId: trigger.id,
      presentation: isShown ? 'shownInBackground' : 'hidden',
    });
  }

  function cancelTrigger(id: string) {
    clearTimeout(pending.get(id)?.timeout);
    pending.delete(id);
  }

  function armTrigger(trigger: BrowserTrigger, fireAt: number): string | null {
    if (permission !== 'granted') {
      return null;
    }
    cancelTrigger(trigger.id);
    // A delay above about 24 days overflows, so long waits go a day at a time.
    const timeout = window.setTimeout(
      () =>
        Date.now() < fireAt
          ? armTrigger(trigger, fireAt)
          : fireTrigger(trigger),
      Math.min(fireAt - Date.now(), DAY_MS),
    );
    pending.set(trigger.id, { ...trigger, timeout });
    return trigger.id;
  }

  return {
    capabilities: IOS_CAPABILITIES,
    async getPermission() {
      permission = Notification.permission;
      return permission === 'default' ? 'undetermined' : permission;
    },
    async requestPermission() {
      const answer = await Notification.requestPermission();
      return answer === 'granted' ? 'granted' : 'denied';
    },
    async openSettings() {
      // eslint-disable-next-line no-alert -- A page cannot open browser settings.
      window.alert(
        'Allow notifications in the site settings beside the address bar.',
      );
    },
    async scheduleAt(id, fireAtMs, title, body, toneId, { fingerprint }) {
      return armTrigger({ id, title, body, toneId, fingerprint }, fireAtMs);
    },
    async scheduleWeekly(id, weekday, hour, minute, title, body, options) {
      const { second, toneId, fingerprint } = options;
      const weeklyTime = { weekday, hour, minute, second };
      return armTrigger(
        { id, title, body, toneId, fingerprint, weeklyTime },
        getNextFireTime(weeklyTime),
      );
    },
    getPending: async () => [...pending.values()],
    cancel: async id => cancelTrigger(id),
    getDisplayedIds: async () => [...displayed.keys()],
    dismiss: async id => dismissNotification(id),
    subscribe(newListener) {
      listener = newListener;
    },
  };
}
