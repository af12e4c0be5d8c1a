import { SECOND, buildRunningTimer, buildTimer } from '../support/fixtures';
import { SETTLE_MS, expect, test } from './AppPage';

const pasta = buildRunningTimer({
  durationSec: 5,
  note: 'Drain',
  toneId: 'bell',
});
const rice = buildRunningTimer({
  name: 'Rice',
  durationSec: 7,
  toneId: 'pulse',
});

test.describe('one alert', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ timers: [pasta] });
    await app.advanceClock(5 * SECOND);
    await expect(app.alertCards).toHaveCount(1);
  });

  test('shows the name, the note and how long ago it ended', async ({
    app,
  }) => {
    await app.advanceClock(12 * SECOND);
    await expect(app.alertCards).toContainText(
      'PastaDrainEnded at 12:00 · 0:12 ago',
    );
  });

  test('rings until Stop', async ({ app }) => {
    await app.expectPlayingTones(['bell']);
    await app.pressAlertButton('Stop Pasta');
    await app.expectPlayingTones([]);
  });

  test('Stop is remembered after a relaunch', async ({ app }) => {
    await app.pressAlertButton('Stop Pasta');
    await app.reopenAfter(SECOND);
    await expect(app.getButton('Stop alert Pasta')).toBeDisabled();
    await expect(app.alertCards).toHaveCount(0);
  });

  test('+1 min runs the timer for one more minute', async ({ app }) => {
    await app.pressAlertButton('+1 min Pasta');
    await expect(app.getReadout('Pasta')).toHaveText('0:01:00');
  });

  test('a completed timer goes quiet and can be cleared', async ({
    app,
    page,
  }) => {
    await app.pressAlertButton('Complete Pasta');
    await app.expectPlayingTones([]);
    await expect(app.getCard('Pasta')).toContainText('Completed');
    await app.pressButtons('Settings', 'Clear completed timers', 'Done');
    await expect(page.getByText('No timers yet')).toBeVisible();
  });

  test('goes quiet after 60 s and stays on screen', async ({ app }) => {
    await app.advanceClock(60 * SECOND);
    await app.expectPlayingTones([]);
    await expect(app.alertCards).toHaveCount(1);
  });

  test('a tap at the moment it appears does not dismiss it', async ({
    app,
  }) => {
    await app.clickCenter(await app.getButton('Stop Pasta').boundingBox());
    await expect(app.alertCards).toHaveCount(1);
  });

  test('continued typing does not dismiss it', async ({ app, page }) => {
    await app.advanceClock(SETTLE_MS);
    await page.keyboard.type('a b\n');
    await expect(app.alertCards).toHaveCount(1);
  });
});

test.describe('several alerts', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ timers: [rice, pasta] });
    await app.advanceClock(7 * SECOND);
  });

  test('stack in order of end time', async ({ app }) => {
    await expect(app.alertCards).toContainText(['Pasta', 'Rice']);
  });

  test('ring one at a time, earliest first', async ({ app }) => {
    await app.expectPlayingTones(['bell']);
    await app.pressAlertButton('Stop Pasta');
    await app.expectPlayingTones(['pulse']);
  });

  test('"Stop all" ends them together', async ({ app }) => {
    await app.pressAlertButton('Stop all');
    await expect(app.alertCards).toHaveCount(0);
    await app.expectPlayingTones([]);
  });
});

test('an alert covers the tone picker and loses nothing beneath it', async ({
  app,
}) => {
  await app.openApp({ timers: [pasta] });
  await app.pressButtons('New timer');
  await app.fillInputs({ Name: 'Draft' });
  await app.pressButtons('Tone: Chime');
  await expect(app.getControl('dialog', 'Alert tone')).toBeVisible();
  await app.advanceClock(5 * SECOND);
  await app.pressAlertButton('Stop Pasta');
  await app.getControl('radio', 'Ripple').click();
  await expect(app.getInput('Name')).toHaveValue('Draft');
});

for (const [ageSec, expectedCount] of [
  [20, 1],
  [61, 0],
]) {
  test(`opening ${ageSec} s after the end shows ${expectedCount} silent alerts`, async ({
    app,
  }) => {
    await app.openApp({ timers: [pasta] });
    await app.reopenAfter((5 + ageSec) * SECOND);
    await expect(app.getCard('Pasta')).toContainText('Ended at 12:00');
    await expect(app.alertCards).toHaveCount(expectedCount);
    await app.expectPlayingTones([]);
  });
}

test('a hidden tab alerts by notification, not by overlay', async ({
  app,
  page,
}) => {
  await app.openApp({ timers: [pasta] });
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.advanceClock(5 * SECOND);
  await app.expectPlayingTones(['bell']);
  await expect(app.alertCards).toHaveCount(0);
});

test.describe('with notifications denied', () => {
  test.use({ permissions: [] });

  test('the banner shows and timers still count down', async ({
    app,
    page,
  }) => {
    await app.openApp({ timers: [buildTimer()] });
    await app.pressButtons('Start Pasta');
    await app.advanceClock(3 * SECOND);
    await expect(page.getByText('Background alerts are off')).toBeVisible();
    await expect(app.getReadout('Pasta')).toHaveText('0:09:57');
  });
});
