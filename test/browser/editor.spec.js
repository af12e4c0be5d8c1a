import {
  MINUTE,
  NOW,
  SECOND,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';
import { expect, test } from './AppPage';

test.describe('a new timer', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.pressButtons('New timer');
  });

  test('is named and running after three taps', async ({ app, page }) => {
    await page.keyboard.type('Pasta');
    await app.pressButtons('10 min', 'Save and start');
    await expect(
      app.getButton('Pasta Running 0:10:00 Ends 12:10'),
    ).toBeVisible();
  });

  test('saved empty, shows two errors and stores nothing', async ({ app }) => {
    await app.pressButtons('Save');
    await expect(app.errors).toHaveText([
      'Enter a name.',
      'Set a duration of at least 1 second.',
    ]);
    expect(await app.readStoredTimers()).toBeNull();
  });

  test('Save focuses the first invalid input', async ({ app }) => {
    await app.fillInputs({
      Name: 'Pasta',
      Seconds: '-5',
      Note: 'a'.repeat(301),
    });
    await app.pressButtons('Save');
    await expect(app.getInput('Seconds')).toBeFocused();
  });

  test('leaving an unchanged field shows no error', async ({ app }) => {
    await app.getInput('Note').focus();
    await expect(app.errors).toHaveCount(0);
  });

  test('an error appears on leaving a changed field', async ({ app }) => {
    await app.fillInputs({ Minutes: '1.5' });
    await expect(app.errors).toHaveCount(0);
    await app.getInput('Minutes').blur();
    await expect(app.errors).toContainText('whole number');
  });

  test('an error disappears as soon as it is corrected', async ({
    app,
    page,
  }) => {
    await app.pressButtons('1 min', 'Save');
    await expect(app.errors).toHaveCount(1);
    await page.keyboard.type('P');
    await expect(app.errors).toHaveCount(0);
  });

  for (const [minutes, expectedTime] of [
    ['90', '1:30:00'],
    ['562', '9:22:00'],
  ]) {
    test(`${minutes} minutes offers "Use ${expectedTime}"`, async ({ app }) => {
      await app.fillInputs({ Name: 'Stock', Minutes: minutes });
      await app.pressButtons('Save', `Use ${expectedTime}`, 'Save');
      await expect(app.getReadout('Stock')).toHaveText(expectedTime);
    });
  }

  test('typing replaces a number and keeps the focus', async ({
    app,
    page,
  }) => {
    await app.getInput('Minutes').click();
    await app.advanceClock(1);
    await page.keyboard.type('125');
    await expect(app.getInput('Minutes')).toHaveValue('125');
    await expect(app.getInput('Minutes')).toBeFocused();
  });

  test('pasted text is kept whole and counted', async ({ app, page }) => {
    await page.keyboard.insertText('🥚'.repeat(45));
    await expect(app.getInput('Name')).toHaveValue('🥚'.repeat(45));
    await expect(page.getByText('45 / 40')).toBeVisible();
  });

  test('the note grows with its lines', async ({ app }) => {
    const { height } = await app.getInput('Note').boundingBox();
    await app.fillInputs({ Note: 'Stir\n'.repeat(8) });
    expect((await app.getInput('Note').boundingBox()).height).toBeGreaterThan(
      2 * height,
    );
  });

  test('markup in the name stays text on the card', async ({ app }) => {
    const name = '<b>Crème</b> &amp; شاي 🍵';
    await app.fillInputs({ Name: name });
    await app.pressButtons('5 min', 'Save');
    await expect(app.cards).toContainText(name);
  });

  test('the card shows only the first line of the note', async ({ app }) => {
    await app.fillInputs({ Name: 'Rice', Note: 'Rinse\nDrain' });
    await app.pressButtons('5 min', 'Save');
    await expect(app.getButton('Rice Idle Rinse 0:05:00')).toBeVisible();
  });

  test('a double tap on Save saves once', async ({ app }) => {
    await app.fillInputs({ Name: 'Pasta', Minutes: '1' });
    await app.getButton('Save').dblclick();
    await expect(app.cards).toHaveCount(1);
  });

  test('can be completed with the keyboard alone', async ({ app, page }) => {
    async function tabTo(locator) {
      await expect(async () => {
        await page.keyboard.press('Tab');
        expect(
          await locator.evaluate(node => node === document.activeElement),
        ).toBe(true);
      }).toPass({ intervals: [0] });
    }
    await page.keyboard.type('Run');
    await tabTo(app.getButton('25 min'));
    await page.keyboard.press('Enter');
    await tabTo(app.getControl('checkbox', 'Sunday'));
    await page.keyboard.press('Space');
    await tabTo(app.getInput('Auto-start hour'));
    await page.keyboard.type('7');
    await tabTo(app.getButton('Save'));
    await page.keyboard.press('Enter');
    await expect(
      app.getButton('Run Idle 0:25:00 Sun Next Sun 07:00'),
    ).toBeVisible();
  });
});

test.describe('a running timer', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ timers: [buildRunningTimer({ durationSec: 60 })] });
    await app.getReadout('Pasta').click();
  });

  test('is not offered "Save and start"', async ({ app }) => {
    await expect(app.getButton('Save')).toBeVisible();
    await expect(app.getButton('Save and start')).toHaveCount(0);
  });

  test('keeps counting through a rename', async ({ app }) => {
    await app.fillInputs({ Name: 'Penne' });
    await app.advanceClock(10 * SECOND);
    await app.pressButtons('Save');
    await expect(app.getReadout('Penne')).toHaveText('0:00:50');
  });

  test('Cancel discards the changes', async ({ app }) => {
    await app.fillInputs({ Name: 'Penne' });
    await app.pressButtons('Cancel');
    await expect(app.getButton('Pause Pasta')).toBeVisible();
  });

  test('a confirmed new duration resets it', async ({ app }) => {
    await app.pressButtons('5 min', 'Save');
    await expect(
      app.getControl('dialog', 'Apply now and reset?'),
    ).toBeVisible();
    await app.pressButtons('Apply and reset');
    await expect(app.getButton('Pasta Idle 0:05:00')).toBeVisible();
  });

  test('a declined new duration stays in the editor and saves nothing', async ({
    app,
  }) => {
    const expectedTimers = await app.readStoredTimers();
    await app.fillInputs({ Name: 'Penne' });
    await app.pressButtons('5 min', 'Save', 'Keep editing');
    await expect(app.getInput('Name')).toHaveValue('Penne');
    expect(await app.readStoredTimers()).toEqual(expectedTimers);
  });

  test('Save keeps an extension made while the editor was open', async ({
    app,
  }) => {
    await app.fillInputs({ Name: 'Penne' });
    await app.advanceClock(MINUTE);
    await app.pressAlertButton('+1 min Pasta');
    await app.pressButtons('Save');
    expect(await app.readStoredTimers()).toMatchObject([
      { name: 'Penne', state: 'running', extraSec: 60 },
    ]);
  });
});

test('Save keeps a run that started while the editor was open', async ({
  app,
}) => {
  await app.openApp({
    timers: [buildTimer({ repeatDays: [5], autoStartTime: '12:01' })],
  });
  await app.pressButtons('More Pasta', 'Edit');
  await app.fillInputs({ Note: 'Drain' });
  await app.advanceClock(2 * MINUTE);
  await app.pressButtons('Save');
  expect(await app.readStoredTimers()).toMatchObject([
    {
      note: 'Drain',
      endAt: NOW + 11 * MINUTE,
      lastAutoStartDate: '2027-01-08',
    },
  ]);
});

test('the focused field, its error and Save fit above a keyboard at 320x568', async ({
  app,
  page,
}) => {
  const statusBarAndKeyboardHeight = 20 + 253;
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp();
  await page.clock.resume();
  await app.pressButtons('New timer');
  await app.fillInputs({ Name: 'Stock', Minutes: '90' });
  await page.setViewportSize({
    width: 320,
    height: 568 - statusBarAndKeyboardHeight,
  });
  await app.pressButtons('Save');
  for (const locator of [
    app.getInput('Minutes'),
    app.errors,
    app.getButton('Use 1:30:00'),
    app.getButton('Save'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});
