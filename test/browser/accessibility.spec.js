import AxeBuilder from '@axe-core/playwright';
import { applyCommand } from '../../src/domain/commands';
import {
  COMPLETE,
  DAY,
  EVERY_DAY,
  NOW,
  PAUSE,
  SKIP,
  buildRunningTimer,
} from '../support/fixtures';
import { expect, test } from './AppPage';

const LONGEST_FIELDS = {
  name: 'W'.repeat(40),
  note: 'Stir well. '.repeat(30).slice(0, 300),
  durationSec: 86_399,
  repeatDays: EVERY_DAY,
  autoStartTime: '23:59',
};

const TIMERS = [
  applyCommand(buildRunningTimer(LONGEST_FIELDS), SKIP, NOW),
  applyCommand(buildRunningTimer({ name: 'Sauce' }), PAUSE, NOW),
  applyCommand(buildRunningTimer({ name: 'Rice' }), COMPLETE, NOW),
  buildRunningTimer({ name: 'Eggs' }, NOW - DAY),
];
const ENDED_TIMERS = [
  buildRunningTimer({ ...LONGEST_FIELDS, durationSec: 1 }, NOW - 3000),
  buildRunningTimer({ durationSec: 1 }, NOW - 2000),
];
const MORE = `More ${LONGEST_FIELDS.name}`;

const VIEWS = {
  'the empty list': { timers: [], buttons: [] },
  'the list': { timers: TIMERS, buttons: [] },
  'the menu': { timers: TIMERS, buttons: [MORE] },
  'the delete dialog': { timers: TIMERS, buttons: [MORE, 'Delete'] },
  'the filled editor': { timers: TIMERS, buttons: [MORE, 'Edit'] },
  'the editor with errors': {
    timers: [],
    buttons: ['New timer', 'Weekdays', 'Save'],
  },
  'the reset dialog': {
    timers: TIMERS,
    buttons: [MORE, 'Edit', '5 min', 'Save'],
  },
  'the tone picker': { timers: [], buttons: ['New timer', 'Tone: Chime'] },
  settings: { timers: TIMERS, buttons: ['Settings'] },
  'the alert overlay': { timers: ENDED_TIMERS, buttons: [] },
};

const SCREENS = {
  'a small phone': { width: 320, height: 568, path: '/' },
  'a small phone with 200% text': {
    width: 320,
    height: 568,
    path: '/?fontScale=2',
  },
  'a tablet': { width: 1024, height: 768, path: '/' },
};

/** Runs in the page: lists undersized controls and text that does not fit. */
function listLayoutFaults() {
  const maxColumnWidth = 560;
  const faults = [];
  const controls =
    '[role=button], [role=checkbox], [role=radio], [role=switch], input, textarea';
  for (const node of document.querySelectorAll(controls)) {
    const { width, height } = node.getBoundingClientRect();
    if (Math.min(width, height) < 44 || width > maxColumnWidth) {
      faults.push(`${node.ariaLabel} measures ${width}x${height}`);
    }
  }
  for (const node of document.querySelectorAll('[dir=auto]:not(input)')) {
    const { left, right } = node.getBoundingClientRect();
    const hasEllipsis = getComputedStyle(node).textOverflow === 'ellipsis';
    const isOverflowing =
      !hasEllipsis && node.scrollWidth > node.clientWidth + 1;
    if (left < 0 || right > window.innerWidth || isOverflowing) {
      faults.push(`"${node.textContent}" is clipped`);
    }
  }
  for (const node of document.querySelectorAll('[data-testid=readout]')) {
    if (node.clientHeight > 2 * parseFloat(getComputedStyle(node).fontSize)) {
      faults.push(`"${node.textContent}" wraps`);
    }
  }
  return faults;
}

async function openView(app, { timers, buttons }, path) {
  await app.openApp({ timers, path });
  await app.page.clock.resume();
  await app.pressButtons(...buttons);
  await app.page.evaluate(() => document.fonts.ready);
}

// Denied notifications put the banner on the list.
test.use({ permissions: [], contextOptions: { reducedMotion: 'reduce' } });

for (const [viewName, view] of Object.entries(VIEWS)) {
  test(`axe finds nothing on ${viewName}`, async ({ app, page }) => {
    await openView(app, view);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ).toEqual([]);
  });

  for (const [screenName, { path, ...size }] of Object.entries(SCREENS)) {
    test(`${viewName} fits ${screenName}`, async ({ app, page }) => {
      await page.setViewportSize(size);
      await openView(app, view, path);
      expect(await page.evaluate(listLayoutFaults)).toEqual([]);
    });
  }
}

test('the text size emulation doubles body text', async ({ app, page }) => {
  await app.openApp({ path: '/?fontScale=2' });
  await expect(page.getByText('Make one for each dish')).toHaveCSS(
    'font-size',
    '30px',
  );
});

test('with reduced motion a sheet opens without animation', async ({
  app,
  page,
}) => {
  await app.openApp({ timers: TIMERS });
  await page.evaluate(() => {
    window.animationCount = 0;
    document.addEventListener(
      'animationstart',
      () => (window.animationCount += 1),
    );
  });
  await app.pressButtons('More Sauce');
  await expect(app.getControl('dialog', 'Sauce')).toBeVisible();
  expect(await page.evaluate(() => window.animationCount)).toBe(0);
});
