import { applyCommand } from '../../src/domain/commands';
import {
  DAY,
  MINUTE,
  NOW,
  PAUSE,
  ROUTINE_FIELDS,
  SECOND,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';
import { SETTLE_MS, expect, test } from './AppPage';

const buildTimers = count =>
  Array.from({ length: count }, (_, index) =>
    buildRunningTimer({ name: `Timer ${index}` }),
  );

test('a first timer replaces the empty state with an idle card', async ({
  app,
  page,
}) => {
  await app.openApp();
  await expect(page.getByText('No timers yet')).toBeVisible();
  await app.pressButtons('Create');
  await app.fillInputs({ Name: 'Pasta', Minutes: '10' });
  await app.pressButtons('Save');
  await expect(app.cards).toHaveCount(1);
  await expect(app.getButton('Pasta Idle 0:10:00')).toBeVisible();
});

test('two timers count down independently', async ({ app }) => {
  await app.openApp({
    timers: [
      buildTimer({ durationSec: 10 }),
      buildTimer({ name: 'Rice', durationSec: 20 }),
    ],
  });
  await app.pressButtons('Start Pasta', 'Start Rice');
  await app.advanceClock(SECOND);
  await expect(app.cards.getByTestId('readout')).toHaveText([
    '0:00:09',
    '0:00:19',
  ]);
  await app.advanceClock(9 * SECOND);
  await expect(app.getCard('Pasta')).toContainText('Finished');
  await expect(app.getReadout('Rice')).toHaveText('0:00:10');
});

test('a paused timer resumes where it stopped', async ({ app }) => {
  await app.openApp({ timers: [buildRunningTimer({ durationSec: 60 })] });
  await app.advanceClock(15 * SECOND);
  await app.pressButtons('Pause Pasta');
  await app.advanceClock(10 * SECOND);
  await app.pressButtons('Resume Pasta');
  await expect(app.getReadout('Pasta')).toHaveText('0:00:45');
});

test('+1 min moves the end and its notification', async ({ app }) => {
  await app.openApp({ timers: [buildRunningTimer({ durationSec: 30 })] });
  await app.pressButtons('+1 min Pasta');
  await expect(app.getReadout('Pasta')).toHaveText('0:01:30');
  expect(await app.readStoredTimers()).toMatchObject([
    { notificationId: `end:Pasta:${NOW + 90 * SECOND}` },
  ]);
});

test('Reset removes the extension', async ({ app }) => {
  const extended = applyCommand(
    buildRunningTimer(),
    { type: 'extend', extendSec: 20 },
    NOW,
  );
  await app.openApp({ timers: [applyCommand(extended, PAUSE, NOW)] });
  await app.pressButtons('Reset Pasta');
  await expect(app.getButton('Pasta Idle 0:10:00')).toBeVisible();
  expect(await app.readStoredTimers()).toMatchObject([{ extraSec: 0 }]);
});

test('the ring shows the elapsed fraction', async ({ app }) => {
  await app.openApp({ timers: [buildRunningTimer({ durationSec: 8 })] });
  await app.advanceClock(2 * SECOND);
  await expect(app.getReadout('Pasta')).toHaveText('0:00:06');
  await app.advanceClock(100);
  const arc = app.cards.locator('circle[stroke-dasharray]');
  const arcLength = parseFloat(await arc.getAttribute('stroke-dasharray'));
  const offset = parseFloat(await arc.getAttribute('stroke-dashoffset'));
  expect(1 - offset / arcLength).toBeCloseTo(0.25);
});

test('a timer keeps running while the app is closed', async ({ app }) => {
  await app.openApp({ timers: [buildTimer({ durationSec: 120 })] });
  await app.pressButtons('Start Pasta');
  await app.reopenAfter(30 * SECOND);
  await expect(app.getButton('Pasta Running 0:01:30 Ends 12:02')).toBeVisible();
});

test('an end on an earlier day shows on the card alone', async ({ app }) => {
  await app.openApp({ timers: [buildRunningTimer({}, NOW - DAY)] });
  await expect(app.getCard('Pasta')).toContainText('Ended Thu at 12:10');
  await expect(app.alertCards).toHaveCount(0);
});

for (const width of [320, 360, 375, 390]) {
  test(`a card keeps its size and main button in every state at ${width} pt`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    const name = 'Garlic flatbread';
    await app.openApp({
      timers: [
        buildRunningTimer(
          { ...ROUTINE_FIELDS, name, note: 'Top shelf' },
          NOW - DAY,
        ),
      ],
    });
    await page.evaluate(() => document.fonts.ready);
    const expectedBox = await app.cards.boundingBox();
    const { x, y } = await app.getButton(`Stop alert ${name}`).boundingBox();
    await app.pressButtons(`Complete ${name}`);
    for (const label of ['Reset', 'Start', 'Pause', 'Resume']) {
      const button = app.getButton(`${label} ${name}`);
      expect(await button.boundingBox()).toMatchObject({ x, y });
      expect(await app.cards.boundingBox()).toEqual(expectedBox);
      await button.click();
    }
  });
}

test.describe('with many timers', () => {
  test('the limit disables New timer, with a hint', async ({ app, page }) => {
    await app.openApp({ timers: buildTimers(50) });
    await expect(app.getButton('New timer')).toBeDisabled();
    await expect(page.getByText('Limit of 50 timers reached')).toBeVisible();
  });

  test('the limit disables Duplicate', async ({ app }) => {
    await app.openApp({ timers: buildTimers(50) });
    await app.pressButtons('More Timer 0');
    await expect(app.getButton('Duplicate')).toBeDisabled();
  });

  test('a timer outside the viewport alerts at its deadline', async ({
    app,
  }) => {
    await app.openApp({
      timers: [...buildTimers(49), buildRunningTimer({ durationSec: 5 })],
    });
    await app.advanceClock(5 * SECOND);
    await expect(app.alertCards).toContainText('Pasta');
  });

  test('a card scrolled into view shows the current time and ticks', async ({
    app,
    page,
  }) => {
    await app.openApp({ timers: buildTimers(50) });
    await app.advanceClock(MINUTE);
    await app.getCard('Timer 0').hover();
    await page.mouse.wheel(0, 700);
    await app.advanceClock(SETTLE_MS);
    await expect(app.getReadout('Timer 6')).toHaveText('0:09:00');
    await app.advanceClock(SETTLE_MS);
    await expect(app.getReadout('Timer 6')).toHaveText('0:08:59');
  });

  test('a saved timer is scrolled into view', async ({ app, page }) => {
    await app.openApp({ timers: buildTimers(30) });
    await page.clock.resume();
    await app.pressButtons('New timer', '5 min');
    await app.fillInputs({ Name: 'Rice' });
    await app.pressButtons('Save');
    await expect(app.getCard('Rice')).toBeInViewport({ ratio: 1 });
  });
});
