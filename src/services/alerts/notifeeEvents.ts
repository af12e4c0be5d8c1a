import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationEvent, NotificationListener } from './AlertScheduler';
import { findActionCommand } from './notificationActions';

function parseEvent({ type, detail }: Event): NotificationEvent | null {
  const notificationId = detail.notification?.id;
  if (notificationId === undefined) {
    return null;
  }
  switch (type) {
    case EventType.DELIVERED:
      return { type: 'delivered', notificationId };
    case EventType.PRESS:
      return { type: 'opened', notificationId };
    case EventType.ACTION_PRESS: {
      const command = findActionCommand(detail.pressAction?.id);
      return command ? { type: 'action', notificationId, command } : null;
    }
    default:
      // Reacting to TRIGGER_NOTIFICATION_CREATED would reschedule endlessly.
      return null;
  }
}

export function subscribeToNotifeeEvents(listener: NotificationListener): void {
  async function handleEvent(notifeeEvent: Event) {
    const event = parseEvent(notifeeEvent);
    if (event !== null) {
      await listener(event);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // Android drops the PRESS event that launches the app. iOS queues it.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }))
      .catch(error => console.error('getInitialNotification failed', error));
  }
}
