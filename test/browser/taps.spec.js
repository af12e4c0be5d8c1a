import { NOW, buildRunningTimer, buildTimer } from '../support/fixtures';
import { SETTLE_MS, expect, test } from './AppPage';

const runningTimers = Array.from({ length: 20 }, (_, index) =>
  buildRunningTimer({ name: `Timer ${index}` }),
);

test('a double tap on Start does not extend the timer', async ({ app }) => {
  await app.openApp({ timers: [buildTimer()] });
  await app.getButton('Start Pasta').dblclick();
  await expect(app.getButton('Pasta Running 0:10:00 Ends 12:10')).toBeVisible();
});

test('a double tap on Pause leaves the timer paused', async ({ app }) => {
  await app.openApp({ timers: [buildRunningTimer()] });
  await app.getButton('Pause Pasta').dblclick();
  await expect(app.cards).toContainText('Paused');
});

test('a double tap on an alert does not reach the list beneath it', async ({
  app,
}) => {
  await app.openApp({
    timers: [
      ...runningTimers,
      buildRunningTimer({ durationSec: 1 }, NOW - 2000),
    ],
  });
  await app.advanceClock(SETTLE_MS);
  const expectedTimers = (await app.readStoredTimers()).slice(0, -1);
  await app.getButton('Stop Pasta').dblclick();
  await expect(app.getButton('New timer')).toBeVisible();
  expect((await app.readStoredTimers()).slice(0, -1)).toEqual(expectedTimers);
});

for (const name of ['Timer 0', 'Timer 3']) {
  test(`a double tap on "More ${name}" only opens the menu`, async ({
    app,
  }) => {
    await app.openApp({ timers: runningTimers });
    await app.getButton(`More ${name}`).dblclick();
    await expect(app.getButton('Duplicate')).toBeVisible();
  });
}

test('a tap counts even if it makes an error appear above it', async ({
  app,
}) => {
  await app.openApp();
  await app.pressButtons('New timer');
  await app.fillInputs({ Minutes: '90' });
  await app.getControl('checkbox', 'Monday').click();
  await expect(app.errors).toHaveCount(1);
  await expect(app.getControl('checkbox', 'Monday')).toBeChecked();
});

test('deleting a timer keeps the scroll position', async ({ app, page }) => {
  await app.openApp({ timers: runningTimers });
  await page.clock.resume();
  await app.pressButtons('More Timer 6', 'Delete', 'Delete');
  await expect(app.getCard('Timer 6')).toHaveCount(0);
  await expect(app.getCard('Timer 5')).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the menu stays open when a long press ends', async ({
    app,
    page,
    context,
  }) => {
    await app.openApp({ timers: [buildTimer()] });
    const { x, y } = await app.getReadout('Pasta').boundingBox();
    const client = await context.newCDPSession(page);
    await client.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
    });
    await app.advanceClock(SETTLE_MS);
    await expect(app.getControl('dialog', 'Pasta')).toBeVisible();
    await client.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await app.getButton('Duplicate').tap();
    await expect(app.cards).toHaveCount(2);
  });
});
