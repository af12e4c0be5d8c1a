import { launchApp } from '../support/AppDriver';
import { buildRunningTimer } from '../support/fixtures';

/** Fires the end notification in the background and withholds its event. */
async function fireWithoutEvent(platform) {
  const app = await launchApp({ platform, timers: [buildRunningTimer()] });
  await app.sendToBackground();
  const [notification] = app.scheduler.listArmed();
  app.scheduler.consumeTrigger(notification);
  await app.advanceTo(notification.fireAt);
  return { app, event: { type: 'delivered', notificationId: notification.id } };
}

test('a notification that rang does not ring again when reported in the foreground', async () => {
  const { app, event } = await fireWithoutEvent('android');
  await app.openApp();
  await app.emitEvent({ ...event, presentation: 'shownInBackground' });
  expect(app.listAlertNames()).toEqual(['Pasta']);
  expect(app.soundPlayer.playbacks).toEqual([]);
});

test('a notification hidden just before the foreground rings on the overlay', async () => {
  const { app, event } = await fireWithoutEvent('ios');
  await app.emitEvent({ ...event, presentation: 'hidden' });
  await app.openApp();
  expect(app.soundPlayer.current).toMatchObject({ toneId: 'chime' });
});
