import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationEvent,
  NotificationListener,
  Presentation,
} from './AlertScheduler';
import { findActionCommand } from './notificationActions';

function getPresentation(isForeground: boolean): Presentation {
  // iOS reports only the deliveries that it hides in the foreground.
  if (Platform.OS === 'ios') {
    return 'hidden';
  }
  return isForeground ? 'shownInForeground' : 'shownInBackground';
}

function parseEvent(
  { type, detail }: Event,
  isForeground: boolean,
): NotificationEvent | null {
  const notificationId = detail.notification?.id;
  if (notificationId === undefined) {
    return null;
  }
  switch (type) {
    case EventType.DELIVERED:
      return {
        type: 'delivered',
        notificationId,
        presentation: getPresentation(isForeground),
      };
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
  async function handleEvent(
    notifeeEvent: Event,
    { isForeground }: { isForeground: boolean },
  ) {
    const event = parseEvent(notifeeEvent, isForeground);
    if (event !== null) {
      await listener(event);
    }
  }

  notifee.onBackgroundEvent(event =>
    handleEvent(event, { isForeground: false }),
  );
  notifee.onForegroundEvent(event =>
    handleEvent(event, { isForeground: true }),
  );
  // Android drops the PRESS event that launches the app. iOS queues it.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(
        detail =>
          detail &&
          handleEvent(
            { type: EventType.PRESS, detail },
            { isForeground: true },
          ),
      )
      .catch(error => console.error('getInitialNotification failed', error));
  }
}
