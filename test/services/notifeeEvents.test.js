import { COMPLETE, EXTEND_5_MIN, STOP_ALERT } from '../support/fixtures';
import { loadNotifeeScheduler } from './loadNotifeeScheduler';

const notification = { id: 'id' };

function subscribeListener(platform) {
  const context = loadNotifeeScheduler(platform);
  const listener = jest.fn(async () => {});
  context.scheduler.subscribe(listener);
  return { ...context, listener };
}

describe.each([
  ['android', 'emitForegroundEvent', 'shownInForeground'],
  ['android', 'emitBackgroundEvent', 'shownInBackground'],
  ['ios', 'emitForegroundEvent', 'hidden'],
  ['ios', 'emitBackgroundEvent', 'hidden'],
])('%s, %s', (platform, emitMethod, presentation) => {
  test.each([
    ['DELIVERED', undefined, { type: 'delivered', presentation }],
    ['PRESS', 'default', { type: 'opened' }],
    ['ACTION_PRESS', 'stop', { type: 'action', command: STOP_ALERT }],
    ['ACTION_PRESS', 'extend-300', { type: 'action', command: EXTEND_5_MIN }],
    ['ACTION_PRESS', 'complete', { type: 'action', command: COMPLETE }],
  ])('%s with action %s reaches the listener', (typeName, id, expected) => {
    const context = subscribeListener(platform);
    context[emitMethod]({
      type: context.EventType[typeName],
      detail: { notification, pressAction: { id } },
    });
    expect(context.listener.mock.calls).toEqual([
      [{ ...expected, notificationId: 'id' }],
    ]);
  });

  test.each(['TRIGGER_NOTIFICATION_CREATED', 'DISMISSED'])(
    '%s is ignored',
    typeName => {
      const context = subscribeListener(platform);
      context[emitMethod]({
        type: context.EventType[typeName],
        detail: { notification },
      });
      expect(context.listener).not.toHaveBeenCalled();
    },
  );
});

test("Android's headless task lasts until the listener has finished", async () => {
  const { listener, emitBackgroundEvent, EventType } =
    subscribeListener('android');
  listener.mockReturnValue(new Promise(resolve => setTimeout(resolve, 1000)));
  const onFinish = jest.fn();
  emitBackgroundEvent({
    type: EventType.DELIVERED,
    detail: { notification },
  }).then(onFinish);

  await jest.advanceTimersByTimeAsync(999);
  expect(onFinish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFinish).toHaveBeenCalled();
});

test('the notification that launched the Android app is reported as opened', async () => {
  const { scheduler, native } = loadNotifeeScheduler('android');
  native.getInitialNotification.mockResolvedValue({ notification });
  const event = await new Promise(resolve => scheduler.subscribe(resolve));
  expect(event).toEqual({ type: 'opened', notificationId: 'id' });
});
