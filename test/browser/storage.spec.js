import { buildTimer } from '../support/fixtures';
import { expect, test } from './AppPage';

/** Runs in the page: makes the next `method` call on the `timers` key throw. */
function failOnce(method) {
  const original = Storage.prototype[method];
  Storage.prototype[method] = function callOrFail(key, ...rest) {
    if (key !== 'timers' || document.readyState === 'loading') {
      return original.call(this, key, ...rest);
    }
    Storage.prototype[method] = original;
    throw new Error(`Simulated ${method} failure`);
  };
}

test('a failed write shows a toast and is retried', async ({ app, page }) => {
  await app.openApp({ timers: [buildTimer()] });
  await page.clock.resume();
  await page.evaluate(failOnce, 'setItem');
  await app.pressButtons('Start Pasta');
  await expect(page.getByText("Couldn't save, retrying")).toBeInViewport();
  expect(await app.readStoredTimers()).toMatchObject([{ state: 'running' }]);
});

test('the toast outlives the sheet whose action failed to save', async ({
  app,
  page,
}) => {
  await app.openApp({ timers: [buildTimer()] });
  await page.evaluate(failOnce, 'setItem');
  await app.pressButtons('More Pasta', 'Complete');
  await expect(app.errors).toHaveText("Couldn't save, retrying");
});

test('a failed read offers "Try again" instead of an empty list', async ({
  app,
  page,
}) => {
  await app.openApp({ timers: [buildTimer()] });
  await page.addInitScript(failOnce, 'getItem');
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText([
    'Timers',
    "Couldn't open your timers",
  ]);
  await app.pressButtons('Try again');
  await expect(app.getCard('Pasta')).toBeVisible();
});

test('a damaged record is reported beside the valid ones', async ({
  app,
  page,
}) => {
  await app.openApp({ timers: [{ name: 'Rice' }, buildTimer()] });
  await expect(
    page.getByText("Some saved data couldn't be read"),
  ).toBeVisible();
  await expect(app.cards).toHaveCount(1);
});
