import { MINUTE } from '../support/fixtures';
import { expect, test } from './AppPage';

async function visitEveryScreen(app) {
  await app.openApp();
  await app.pressButtons('New timer', '1 min', 'Weekdays');
  await app.fillInputs({ Name: 'Tea', 'Auto-start hour': '9' });
  await app.pressButtons(
    'Tone: Chime',
    'Preview Bell',
    'Close',
    'Save and start',
  );
  await app.advanceClock(MINUTE);
  await app.expectPlayingTones(['chime']);
  await app.pressAlertButton('Complete Tea');
  await app.pressButtons('Settings', 'Done', 'More Tea', 'Delete', 'Delete');
  await expect(app.cards).toHaveCount(0);
}

test("a whole visit only fetches the app's own files", async ({
  app,
  context,
  baseURL,
}) => {
  const requests = new Set();
  context.on('request', request =>
    requests.add(`${request.method()} ${new URL(request.url()).origin}`),
  );
  await visitEveryScreen(app);
  expect([...requests]).toEqual([`GET ${baseURL}`]);
});

test('a whole visit logs no error', async ({ app, page }) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  await visitEveryScreen(app);
  expect(errors).toEqual([]);
});
