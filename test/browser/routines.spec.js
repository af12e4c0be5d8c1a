import {
  EVERY_DAY,
  MINUTE,
  NOW,
  ROUTINE_FIELDS,
  buildTimer,
  parseTime,
} from '../support/fixtures';
import { expect, test } from './AppPage';

const routine = buildTimer(ROUTINE_FIELDS);

test.describe('in the editor', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.pressButtons('New timer', '5 min');
  });

  test('a routine saved for one minute from now starts by itself', async ({
    app,
  }) => {
    await app.getControl('checkbox', 'Friday').check();
    await app.fillInputs({
      Name: 'Tea',
      'Auto-start hour': '12',
      'Auto-start minute': '01',
    });
    await app.pressButtons('Save');
    await app.advanceClock(MINUTE);
    await expect(app.getCard('Tea')).toContainText('Running0:05:00');
    expect(await app.readStoredTimers()).toMatchObject([
      { lastAutoStartDate: '2027-01-08' },
    ]);
  });

  test('the start time is shown only while a day is on', async ({ app }) => {
    await app.getControl('checkbox', 'Monday').check();
    await expect(app.getInput('Auto-start hour')).toBeVisible();
    await app.getControl('checkbox', 'Monday').uncheck();
    await expect(app.getInput('Auto-start hour')).toHaveCount(0);
  });

  for (const [preset, expectedDays] of [
    ['Weekdays', 'MTWTF'],
    ['Weekends', 'SS'],
    ['Every day', 'MTWTFSS'],
  ]) {
    test(`"${preset}" selects its days`, async ({ app, page }) => {
      await app.pressButtons(preset);
      await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
        ...expectedDays,
      ]);
    });
  }

  test('the next start line follows the clock', async ({ app, page }) => {
    const line = page.getByText('Next start');
    await app.pressButtons('Weekends');
    await app.fillInputs({ 'Auto-start hour': '9', 'Auto-start minute': '25' });
    await expect(line).toHaveText(
      'Next start tomorrow at 09:25, in 21 h 25 min',
    );
    await app.advanceClock(MINUTE);
    await expect(line).toHaveText(
      'Next start tomorrow at 09:25, in 21 h 24 min',
    );
  });
});

test.describe('the card', () => {
  test.beforeEach(({ app }) => app.openApp({ timers: [routine] }));

  test('shows a skipped start until the skip is undone', async ({ app }) => {
    await app.pressButtons('More Routine', 'Skip next start');
    await expect(app.cards).toContainText(
      'Skipping Mon · Next Mon 18 Jan 09:00',
    );
    await app.pressButtons('More Routine', 'Undo skip');
    await expect(
      app.getButton('Routine Idle 1:00:00 Mon Next Mon 09:00'),
    ).toBeVisible();
  });

  test('says that a paused routine will not start', async ({ app }) => {
    await app.pressButtons('Start Routine', 'Pause Routine');
    await expect(app.cards).toContainText("Won't start while paused");
  });

  test('is mid-run when the app opens weeks later', async ({ app }) => {
    await app.reopenAfter(parseTime('2027-01-25 09:10Z') - NOW);
    await expect(app.getReadout('Routine')).toHaveText('0:50:00');
  });
});

test('the list says until when alerts are set if the limit cuts the plan', async ({
  app,
  page,
}) => {
  const timers = [13, 14, 15, 16, 17].map(hour =>
    buildTimer({
      name: `Break ${hour}`,
      repeatDays: EVERY_DAY,
      autoStartTime: `${hour}:00`,
    }),
  );
  await app.openApp({ timers });
  await expect(
    page.getByText('Alerts are set until Thu at 15:00'),
  ).toBeVisible();
});
