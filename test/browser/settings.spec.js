import { applyCommand } from '../../src/domain/commands';
import {
  COMPLETE,
  NOW,
  ROUTINE_FIELDS,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';
import { expect, test } from './AppPage';

test('one preview plays at a time, until the sheet closes', async ({ app }) => {
  await app.openApp();
  await app.pressButtons('New timer', 'Tone: Chime', 'Preview Marimba');
  await app.expectPlayingTones(['marimba']);
  await app.pressButtons('Preview Bell');
  await app.expectPlayingTones(['bell']);
  await app.pressButtons('Close');
  await app.expectPlayingTones([]);
});

test('a new timer takes the default tone', async ({ app }) => {
  await app.openApp();
  await app.pressButtons('Settings', 'Default tone: Chime');
  await app.getControl('radio', 'Silent (vibrate only)').click();
  await app.pressButtons('Done', 'New timer');
  await expect(app.getButton('Tone: Silent (vibrate only)')).toBeVisible();
});

test('the extend button shows and adds the chosen amount', async ({ app }) => {
  await app.openApp({ timers: [buildRunningTimer()] });
  await app.pressButtons('Settings');
  await app.getControl('radio', '5 min').check();
  await app.pressButtons('Done', '+5 min Pasta');
  await expect(app.getReadout('Pasta')).toHaveText('0:15:00');
});

test('vibration stays off after a relaunch', async ({ app }) => {
  await app.openApp();
  await app.pressButtons('Settings');
  await app.getControl('switch', 'Vibration').uncheck();
  await app.reopenAfter(0);
  await app.pressButtons('Settings');
  await expect(app.getControl('switch', 'Vibration')).not.toBeChecked();
});

for (const [answer, expectedTimers] of [
  ['Keep repeating timers', [{ name: 'Routine', state: 'idle' }]],
  ['Remove all', []],
]) {
  test(`clearing a completed routine asks, and obeys "${answer}"`, async ({
    app,
  }) => {
    const timers = [buildTimer(), buildTimer(ROUTINE_FIELDS)].map(timer =>
      applyCommand(timer, COMPLETE, NOW),
    );
    await app.openApp({ timers });
    await app.pressButtons('Settings', 'Clear completed timers', answer);
    expect(await app.readStoredTimers()).toMatchObject(expectedTimers);
  });
}
