import { buildRunningTimer, buildTimer } from '../support/fixtures';
import { SETTLE_MS, expect, test } from './AppPage';

test.beforeEach(({ app }) =>
  app.openApp({ timers: [buildRunningTimer(), buildTimer({ name: 'Rice' })] }),
);

test('a long press opens the menu', async ({ app, page }) => {
  await app.getReadout('Pasta').hover();
  await page.mouse.down();
  await app.advanceClock(SETTLE_MS);
  await page.mouse.up();
  await expect(
    app.getControl('dialog', 'Pasta').getByRole('button'),
  ).toContainText([
    'Edit',
    'Duplicate',
    '+5 min',
    'Reset',
    'Complete',
    'Delete',
  ]);
});

test('Duplicate adds an idle copy below the original', async ({ app }) => {
  await app.pressButtons('More Pasta', 'Duplicate');
  const copy = await app.getButton('Start Pasta').boundingBox();
  expect(copy.y).toBeGreaterThan(
    (await app.getButton('Pause Pasta').boundingBox()).y,
  );
  expect(copy.y).toBeLessThan(
    (await app.getButton('Start Rice').boundingBox()).y,
  );
});

test('+5 min extends a running timer', async ({ app }) => {
  await app.pressButtons('More Pasta', '+5 min');
  await expect(app.getReadout('Pasta')).toHaveText('0:15:00');
});

test('+5 min is disabled for an idle timer', async ({ app }) => {
  await app.pressButtons('More Rice');
  await expect(app.getButton('+5 min')).toBeDisabled();
});

test('Complete ends a running timer early', async ({ app }) => {
  await app.pressButtons('More Pasta', 'Complete');
  await expect(app.getCard('Pasta')).toContainText('Completed');
});

test('a confirmed Delete removes the timer', async ({ app }) => {
  await app.pressButtons('More Pasta', 'Delete', 'Delete');
  await expect(app.cards).toContainText(['Rice']);
  expect(await app.readStoredTimers()).toHaveLength(1);
});

test('a cancelled Delete keeps the timer', async ({ app }) => {
  await app.pressButtons('More Pasta', 'Delete', 'Cancel');
  await expect(app.cards).toHaveCount(2);
});
