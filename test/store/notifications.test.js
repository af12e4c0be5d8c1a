import { updateSettings } from '../../src/redux/slices/settingsSlice';
import { deleteTimer } from '../../src/redux/slices/timersSlice';
import { launchApp } from '../support/AppDriver';
import { takeLoggedErrors } from '../support/failOnConsoleError';
import {
  COMPLETE,
  EXTEND_1_MIN,
  HOUR,
  MINUTE,
  NOW,
  PAUSE,
  RESET,
  ROUTINE_FIELDS,
  SECOND,
  START,
  STOP_ALERT,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';

const END_AT = NOW + 15 * SECOND;

describe.each(['ios', 'android'])('end notifications on %s', platform => {
  async function launchWithTimer(overrides) {
    const app = await launchApp({ platform });
    await app.addRunningTimer({ durationSec: 15, ...overrides });
    return app;
  }

  /** Leaves the process dead, with the end notification displayed. */
  async function deliverNotification() {
    const app = await launchWithTimer();
    await app.closeUntil(END_AT + 5 * SECOND);
    app.forceQuit();
    return { app, notificationId: app.deliveries[0].id };
  }

  describe('scheduling', () => {
    test('a closed app alerts once, at the end, with its tone', async () => {
      const app = await launchWithTimer({ toneId: 'bell' });
      await app.closeUntil(NOW + HOUR);
      expect(app.deliveries).toMatchObject([
        {
          deliveredAt: END_AT,
          title: 'Pasta',
          body: 'Time is up',
          toneId: 'bell',
        },
      ]);
    });

    test('the stored timer records its notification', async () => {
      const app = await launchWithTimer();
      expect(app.storage.readJson('timers')[0].notificationId).toBe(
        app.scheduler.listArmed()[0].id,
      );
    });

    test('extending moves the notification', async () => {
      const app = await launchWithTimer();
      await app.runCommand('Pasta', EXTEND_1_MIN);
      expect(app.scheduler.listArmed()).toMatchObject([
        { fireAt: END_AT + MINUTE },
      ]);
    });

    test.each([PAUSE, RESET, COMPLETE])('$type cancels it', async command => {
      const app = await launchWithTimer();
      await app.runCommand('Pasta', command);
      expect(app.scheduler.listArmed()).toEqual([]);
    });

    test('an edit during the run changes its content', async () => {
      const app = await launchWithTimer();
      await app.updateTimer('Pasta', {
        name: 'Rice',
        note: 'Drain',
        toneId: 'pulse',
      });
      expect(app.scheduler.listArmed()).toMatchObject([
        { title: 'Rice', body: 'Drain', toneId: 'pulse' },
      ]);
    });

    test('new content replaces the trigger without cancelling it', async () => {
      const app = await launchWithTimer();
      app.scheduler.calls = [];
      await app.updateTimer('Pasta', { name: 'Rice' });
      expect(app.scheduler.calls).toMatchObject([{ method: 'schedule' }]);
    });

    test('new settings change its vibration and extend button', async () => {
      const app = await launchWithTimer();
      await app.dispatch(
        updateSettings({ vibrate: false, defaultExtendSec: 300 }),
      );
      expect(app.scheduler.listArmed()).toMatchObject([
        { vibrate: false, extendSec: 300 },
      ]);
    });

    test("a command changes only that timer's notifications", async () => {
      const timers = [
        buildTimer(ROUTINE_FIELDS),
        buildRunningTimer({ name: 'Rice' }),
        buildRunningTimer(),
      ];
      const app = await launchApp({ platform, timers });
      await app.advanceBy(MINUTE);
      app.scheduler.calls = [];
      await app.runCommand('Pasta', EXTEND_1_MIN);
      expect(app.scheduler.calls).toEqual([
        { method: 'cancel', id: expect.stringContaining('Pasta') },
        { method: 'schedule', id: expect.stringContaining('Pasta') },
      ]);
    });

    test('50 timers that end together each alert once', async () => {
      const timers = Array.from({ length: 50 }, (_, index) =>
        buildRunningTimer({ name: `Timer ${index}` }),
      );
      const app = await launchApp({ platform, timers });
      await app.closeUntil(NOW + HOUR);
      expect(app.deliveries.map(item => item.title)).toEqual(
        timers.map(timer => timer.name),
      );
      expect(await app.scheduler.getDisplayedIds()).toHaveLength(50);
    });

    test('a cold start cancels notifications of unknown timers', async () => {
      const app = await launchWithTimer();
      app.storage.entries.set('timers', '[]');
      await app.relaunchApp();
      expect(app.scheduler.listArmed()).toEqual([]);
    });
  });

  describe('a scheduling failure', () => {
    async function launchWithFailure() {
      const app = await launchApp({ platform });
      app.scheduler.shouldFail = ({ title }) => title === 'Pasta';
      await app.addRunningTimer({ durationSec: 15 });
      await app.addRunningTimer({ name: 'Rice' });
      return { app, loggedErrors: takeLoggedErrors() };
    }

    test('is logged', async () => {
      const { loggedErrors } = await launchWithFailure();
      expect(loggedErrors[0]).toMatch(/Scheduling notification end:Pasta/);
    });

    test('leaves the timer running', async () => {
      const { app } = await launchWithFailure();
      expect(app.storage.readJson('timers')[0].state).toBe('running');
    });

    test('does not block the other alerts', async () => {
      const { app } = await launchWithFailure();
      expect(app.scheduler.listArmed()).toMatchObject([{ title: 'Rice' }]);
    });

    test('is repaired by the next foreground check', async () => {
      const { app } = await launchWithFailure();
      await app.sendToBackground();
      takeLoggedErrors();
      app.scheduler.shouldFail = () => false;
      await app.openApp();
      expect(app.scheduler.listArmed()).toMatchObject([
        { title: 'Pasta' },
        { title: 'Rice' },
      ]);
    });
  });

  describe('a delivered notification', () => {
    test.each([
      [STOP_ALERT, { state: 'finished', openAlertAt: null }],
      [COMPLETE, { state: 'completed' }],
      [EXTEND_1_MIN, { state: 'running', endAt: END_AT + 65 * SECOND }],
    ])('saves %j from a dead process', async (command, expected) => {
      const { app, notificationId } = await deliverNotification();
      await app.pressAction(notificationId, command);
      expect(app.storage.readJson('timers')).toMatchObject([expected]);
    });

    test('schedules the next alert before its extend handler resolves', async () => {
      const { app, notificationId } = await deliverNotification();
      await app.pressAction(notificationId, EXTEND_1_MIN);
      expect(app.scheduler.listArmed()).toMatchObject([
        { fireAt: END_AT + 65 * SECOND },
      ]);
    });

    test.each([
      ['deleted', app => app.dispatch(deleteTimer('Pasta'))],
      ['reset', app => app.runCommand('Pasta', RESET)],
      ['started again', app => app.runCommand('Pasta', START)],
      [
        'finished again',
        async app => {
          await app.runCommand('Pasta', START);
          await app.advanceBy(MINUTE);
        },
      ],
    ])('has no effect once the timer was %s', async (_, changeTimer) => {
      const { app, notificationId } = await deliverNotification();
      await app.openApp();
      await changeTimer(app);
      const expectedTimers = app.getState().timers;
      for (const command of [STOP_ALERT, EXTEND_1_MIN, COMPLETE]) {
        await app.pressAction(notificationId, command);
      }
      expect(app.getState().timers).toBe(expectedTimers);
    });

    test('is applied even if the first read of the state fails', async () => {
      const { app, notificationId } = await deliverNotification();
      jest
        .spyOn(app.storage, 'getItem')
        .mockRejectedValueOnce(new Error('Simulated read failure'));
      await app.pressAction(notificationId, COMPLETE);
      takeLoggedErrors();
      expect(app.storage.readJson('timers')[0].state).toBe('completed');
    });

    test('opens the app at its timer', async () => {
      const { app, notificationId } = await deliverNotification();
      await app.pressNotification(notificationId);
      expect(app.getState().runtime.scrollTargetId).toBe('Pasta');
    });

    test('stays until the user acts on the timer in the app', async () => {
      const { app, notificationId } = await deliverNotification();
      await app.openApp();
      expect(await app.scheduler.getDisplayedIds()).toEqual([notificationId]);
      await app.runCommand('Pasta', RESET);
      expect(await app.scheduler.getDisplayedIds()).toEqual([]);
    });
  });
});

test('a launch after an Android force-stop sets the alarms again', async () => {
  const app = await launchApp({
    platform: 'android',
    timers: [buildRunningTimer()],
  });
  app.forceStop();
  await app.openApp();
  expect(app.scheduler.listArmed()).toMatchObject([{ title: 'Pasta' }]);
});

test('setting the alarms again is repeated if it failed', async () => {
  const app = await launchApp({
    platform: 'android',
    timers: [buildRunningTimer()],
  });
  app.forceStop();
  app.scheduler.shouldFail = () => true;
  await app.openApp();
  takeLoggedErrors();
  app.scheduler.shouldFail = () => false;
  await app.sendToBackground();
  await app.openApp();
  expect(app.scheduler.listArmed()).toMatchObject([{ title: 'Pasta' }]);
});
