import { updateSettings } from '../../src/redux/slices/settingsSlice';
import { requestLoad } from '../../src/redux/slices/storageSlice';
import { AppDriver, launchApp } from '../support/AppDriver';
import { takeLoggedErrors } from '../support/failOnConsoleError';
import {
  NOW,
  PAUSE,
  SECOND,
  START,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';

const listStoredNames = app =>
  app.storage.readJson('timers').map(timer => timer.name);

describe('saving', () => {
  test('a running timer survives a force-quit', async () => {
    const app = await launchApp();
    await app.addRunningTimer({ durationSec: 120 });
    await app.reopenAt(NOW + 30 * SECOND);
    expect(app.getRemainingSec('Pasta')).toBe(90);
  });

  test('settings survive a force-quit', async () => {
    const app = await launchApp();
    const settings = {
      defaultToneId: 'bell',
      defaultExtendSec: 300,
      vibrate: false,
    };
    await app.dispatch(updateSettings(settings));
    await app.relaunchApp();
    expect(app.getState().settings).toMatchObject(settings);
  });

  test('a first launch writes nothing', async () => {
    expect((await launchApp()).storage.writes).toEqual([]);
  });

  test('passing seconds cause no dispatch and no write', async () => {
    const app = await launchApp({ timers: [buildRunningTimer()] });
    const subscriber = jest.fn();
    app.store.subscribe(subscriber);
    app.storage.writes = [];
    await app.advanceBy(90 * SECOND);
    expect(subscriber).not.toHaveBeenCalled();
    expect(app.storage.writes).toEqual([]);
  });

  test('a failed write is reported and retried', async () => {
    const app = await launchApp();
    app.storage.failingWriteCount = 1;
    await app.addTimer();
    expect(app.getState().storage.writeFailureCount).toBe(1);
    expect(listStoredNames(app)).toEqual(['Pasta']);
  });

  test('a failed retry is logged and not repeated', async () => {
    const app = await launchApp();
    app.storage.failingWriteCount = Infinity;
    await app.addTimer();
    expect(app.storage.writes).toHaveLength(2);
    expect(takeLoggedErrors()).toEqual([
      expect.stringMatching(/Persistence failed/),
    ]);
  });

  test('after a failed retry, a change to another key writes both', async () => {
    const app = await launchApp();
    app.storage.failingWriteCount = 2;
    await app.addTimer();
    takeLoggedErrors();
    await app.dispatch(updateSettings({ vibrate: false }));
    expect(listStoredNames(app)).toEqual(['Pasta']);
  });

  describe('with a write in flight', () => {
    async function launchWithBlockedWrite() {
      const app = await launchApp({ timers: [buildTimer()] });
      let rejectWrite;
      jest.spyOn(app.storage, 'setItem').mockReturnValueOnce(
        new Promise((_, reject) => {
          rejectWrite = reject;
        }),
      );
      await app.runCommand('Pasta', START);
      await app.runCommand('Pasta', PAUSE);
      return { app, rejectWrite };
    }

    test('no second write begins', async () => {
      const { app } = await launchWithBlockedWrite();
      expect(app.storage.setItem).toHaveBeenCalledTimes(1);
    });

    test('its retry writes the newest state', async () => {
      const { app, rejectWrite } = await launchWithBlockedWrite();
      rejectWrite(new Error('Simulated write failure'));
      await app.waitUntilIdle();
      const states = app.storage.writes.map(
        ({ text }) => JSON.parse(text)[0].state,
      );
      expect(states).toEqual(['paused']);
    });
  });
});

describe('after a failed read', () => {
  async function relaunchWithFailingRead() {
    const app = await launchApp({ timers: [buildRunningTimer()] });
    Object.assign(app.storage, { isReadFailing: true, writes: [] });
    app.scheduler.calls = [];
    await app.relaunchApp();
    takeLoggedErrors();
    return app;
  }

  test('nothing is written, scheduled or cancelled', async () => {
    const app = await relaunchWithFailingRead();
    await app.sendToBackground();
    await app.openApp();
    takeLoggedErrors();
    expect(app.storage.writes).toEqual([]);
    expect(app.scheduler.calls).toEqual([]);
  });

  test('returning to the app reads again', async () => {
    const app = await relaunchWithFailingRead();
    await app.sendToBackground();
    takeLoggedErrors();
    app.storage.isReadFailing = false;
    await app.openApp();
    expect(app.getTimer('Pasta').state).toBe('running');
  });

  test('another attempt loads the timers', async () => {
    const app = await relaunchWithFailingRead();
    app.storage.isReadFailing = false;
    await app.dispatch(requestLoad());
    expect(app.getTimer('Pasta').state).toBe('running');
  });
});

describe('damaged data', () => {
  const partlyDamagedText = JSON.stringify([buildTimer(), { name: 'Rice' }]);

  function createAppWithEntry(key, text) {
    const app = new AppDriver();
    app.storage.entries.set(key, text);
    return app;
  }

  test.each([
    ['a missing field', { ...buildTimer({ name: 'Rice' }), note: undefined }],
    ['a later version', { ...buildTimer({ name: 'Rice' }), version: 2 }],
    [
      'running without endAt',
      { ...buildTimer({ name: 'Rice' }), state: 'running' },
    ],
    ['a repeated id', { ...buildTimer(), name: 'Rice' }],
    ['null', null],
  ])('a valid record loads beside one with %s', async (_, record) => {
    const app = await launchApp({ timers: [buildTimer(), record] });
    expect(app.getState().timers).toEqual([buildTimer()]);
  });

  test.each([
    ['timers', partlyDamagedText],
    ['timers', '[{"name":"Pas'],
    ['timers', '{}'],
    ['settings', 'not JSON'],
  ])('damaged %s text %# is kept under a backup key', async (key, text) => {
    const app = createAppWithEntry(key, text);
    await app.openApp();
    expect(app.storage.entries.get(`${key}.backup.${NOW}`)).toBe(text);
  });

  test('the text is not overwritten while its backup fails', async () => {
    const app = createAppWithEntry('timers', partlyDamagedText);
    app.storage.failingWriteCount = Infinity;
    await app.openApp();
    takeLoggedErrors();
    expect(app.storage.writes.map(write => write.key)).not.toContain('timers');
  });

  test('the user is told once', async () => {
    const app = createAppWithEntry('timers', partlyDamagedText);
    await app.openApp();
    expect(app.getState().storage.damageNotice).toBe('visible');
    await app.relaunchApp();
    expect(app.getState().storage.damageNotice).toBe('none');
  });

  test('damage found by a headless process is reported at the next launch', async () => {
    const app = createAppWithEntry('timers', partlyDamagedText);
    await app.emitEvent({ type: 'delivered', notificationId: 'end:Rice:1' });
    await app.relaunchApp();
    expect(app.getState().storage.damageNotice).toBe('visible');
  });
});
