import { setPreviewTone } from '../../src/redux/slices/runtimeSlice';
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
  RESET,
  ROUTINE_FIELDS,
  SECOND,
  START,
  STOP_ALERT,
  buildRunningTimer,
  buildTimer,
  parseTime,
} from '../support/fixtures';

const END_AT = NOW + 10 * SECOND;

describe.each(['ios', 'android'])('alerts in the app on %s', platform => {
  async function launchWithTimer(options) {
    const app = await launchApp({ platform, ...options });
    await app.addRunningTimer({ durationSec: 10, toneId: 'bell' });
    return app;
  }

  async function launchWithAlert() {
    const app = await launchWithTimer();
    await app.advanceTo(END_AT);
    return app;
  }

  describe('a run that ends in the foreground', () => {
    test('opens the overlay exactly at its deadline', async () => {
      const app = await launchWithTimer();
      await app.advanceTo(END_AT - 1);
      expect(app.listAlertNames()).toEqual([]);
      await app.advanceTo(END_AT);
      expect(app.listAlertNames()).toEqual(['Pasta']);
    });

    test('loops its own tone', async () => {
      const app = await launchWithAlert();
      expect(app.soundPlayer.playbacks).toMatchObject([
        { toneId: 'bell', loop: true },
      ]);
    });

    test('leaves no system notification', async () => {
      const app = await launchWithAlert();
      expect(await app.scheduler.getDisplayedIds()).toEqual([]);
      expect(await app.scheduler.getPending()).toEqual([]);
    });

    test.each([true, false])(
      'vibrates if the setting is on: %s',
      async vibrate => {
        const app = await launchWithTimer();
        await app.dispatch(updateSettings({ vibrate }));
        await app.advanceTo(END_AT);
        expect(app.haptics.isVibrating).toBe(vibrate);
      },
    );

    test('rings for 60 s', async () => {
      const app = await launchWithAlert();
      await app.advanceBy(MINUTE - 1);
      expect(app.soundPlayer.current).not.toBeNull();
      await app.advanceBy(1);
      expect(app.soundPlayer.current).toBeNull();
      expect(app.haptics.isVibrating).toBe(false);
    });

    test('stays on the overlay after the sound ends', async () => {
      const app = await launchWithAlert();
      await app.advanceBy(HOUR);
      expect(app.listAlertNames()).toEqual(['Pasta']);
    });

    test('interrupts a preview, which does not resume', async () => {
      const app = await launchWithTimer();
      await app.dispatch(setPreviewTone('pulse'));
      await app.advanceTo(END_AT);
      await app.runCommand('Pasta', STOP_ALERT);
      expect(app.soundPlayer.playbacks.map(item => item.toneId)).toEqual([
        'pulse',
        'bell',
      ]);
    });

    test('goes quiet when the user leaves the app', async () => {
      const app = await launchWithAlert();
      await app.sendToBackground();
      expect(app.soundPlayer.current).toBeNull();
      expect(app.haptics.isVibrating).toBe(false);
    });

    test('rings after 300 s if edited from 10:00 to 5:00', async () => {
      const app = await launchApp({ platform, timers: [buildTimer()] });
      await app.updateTimer('Pasta', { durationSec: 300 });
      await app.runCommand('Pasta', START);
      await app.advanceBy(10 * MINUTE);
      expect(app.soundPlayer.playbacks).toMatchObject([
        { startedAt: NOW + 300 * SECOND },
      ]);
    });

    test('rings within its total after the clock jumps back', async () => {
      const app = await launchWithTimer();
      jest.setSystemTime(NOW - HOUR);
      await app.advanceBy(11 * SECOND);
      expect(app.soundPlayer.current).toMatchObject({ toneId: 'bell' });
    });
  });

  describe('ending an alert', () => {
    test.each([STOP_ALERT, RESET, COMPLETE, EXTEND_1_MIN])(
      '$type ends it',
      async command => {
        const app = await launchWithAlert();
        await app.runCommand('Pasta', command);
        expect(app.listAlertNames()).toEqual([]);
        expect(app.soundPlayer.current).toBeNull();
      },
    );

    test('deleting the timer ends it', async () => {
      const app = await launchWithAlert();
      await app.dispatch(deleteTimer('Pasta'));
      expect(app.listAlertNames()).toEqual([]);
      expect(app.soundPlayer.current).toBeNull();
    });

    test('a stopped alert does not return after a relaunch', async () => {
      const app = await launchWithAlert();
      await app.runCommand('Pasta', STOP_ALERT);
      await app.relaunchApp();
      expect(app.listAlertNames()).toEqual([]);
    });
  });

  describe('several alerts', () => {
    test('stopping one affects no other timer', async () => {
      const timers = [
        buildRunningTimer({ name: 'A' }),
        buildRunningTimer({ name: 'B', durationSec: 10, toneId: 'bell' }),
        buildRunningTimer({ name: 'C', durationSec: 10, toneId: 'pulse' }),
      ];
      const app = await launchApp({ platform, timers });
      await app.advanceTo(END_AT);
      await app.runCommand('B', STOP_ALERT);
      expect(app.soundPlayer.current).toMatchObject({ toneId: 'pulse' });
      expect(app.scheduler.listArmed()).toMatchObject([{ title: 'A' }]);
    });

    test('50 ends in one second give one sound and 50 ordered alerts', async () => {
      const timers = Array.from({ length: 50 }, (_, index) =>
        buildRunningTimer(
          {
            name: `Timer ${index}`,
            durationSec: 10,
            toneId: index % 2 ? 'bell' : 'pulse',
          },
          NOW - index * 19,
        ),
      );
      const app = await launchApp({ platform, timers });
      await app.advanceBy(2 * MINUTE);
      expect(app.listAlertNames()).toEqual(
        timers.map(timer => timer.name).reverse(),
      );
      expect(app.soundPlayer.playbacks).toHaveLength(1);
    });
  });

  describe.each([
    ['launch', app => app.forceQuit()],
    ['return from the background', app => app.sendToBackground()],
  ])('on %s', (_, leaveApp) => {
    async function returnAt(app, instant) {
      await leaveApp(app);
      await app.advanceTo(instant);
      await app.openApp();
    }

    test.each([
      [20, ['Pasta']],
      [60, ['Pasta']],
      [61, []],
    ])(
      '%i s after the end, the overlay shows %j',
      async (ageSec, expectedNames) => {
        const app = await launchWithTimer();
        await returnAt(app, END_AT + ageSec * SECOND);
        expect(app.listAlertNames()).toEqual(expectedNames);
      },
    );

    test('the overlay is silent if the notification rang', async () => {
      const app = await launchWithTimer();
      await returnAt(app, END_AT + 20 * SECOND);
      expect(app.soundPlayer.playbacks).toEqual([]);
    });

    test('the overlay is silent if a weekly notification rang', async () => {
      const app = await launchApp({
        platform,
        timers: [buildTimer(ROUTINE_FIELDS)],
      });
      await returnAt(app, parseTime('2027-01-18 10:00:20'));
      expect(app.listAlertNames()).toEqual(['Routine']);
      expect(app.soundPlayer.playbacks).toEqual([]);
    });

    test('the overlay rings if notifications are denied', async () => {
      const app = await launchWithTimer({ permission: 'denied' });
      await returnAt(app, END_AT + 20 * SECOND);
      expect(app.soundPlayer.current).toMatchObject({ toneId: 'bell' });
    });

    test('the overlay rings if scheduling had failed', async () => {
      const app = await launchApp({ platform });
      app.scheduler.shouldFail = () => true;
      await app.addRunningTimer({ durationSec: 10 });
      await returnAt(app, END_AT + 20 * SECOND);
      takeLoggedErrors();
      expect(app.soundPlayer.current).toMatchObject({ toneId: 'chime' });
    });
  });

  test('no timeout is pending in the background', async () => {
    const app = await launchWithTimer();
    await app.sendToBackground();
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('the overlay rings if a force-stop kept the notification from firing', async () => {
  const app = await launchApp({
    platform: 'android',
    timers: [buildRunningTimer({ durationSec: 10 })],
  });
  app.forceStop();
  await app.reopenAt(END_AT + 20 * SECOND);
  expect(app.soundPlayer.current).toMatchObject({ toneId: 'chime' });
});
