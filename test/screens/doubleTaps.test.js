import { buildRunningTimer, buildTimer } from '../support/fixtures';
import { pressButton, renderApp } from './renderApp';

const FIRST_TAP = { timestamp: 1000, pageX: 200, pageY: 300 };

test.each([
  ['soon and nearby is ignored', { timestamp: 1250, pageX: 205 }, 0],
  ['later counts', { timestamp: 1500, pageX: 205 }, 60],
  ['elsewhere counts', { timestamp: 1250, pageX: 244 }, 60],
])(
  'after Start, a tap on +1 min %s',
  async (_, secondTap, expectedExtraSec) => {
    const app = await renderApp({ timers: [buildTimer()] });
    await pressButton('Start Pasta', FIRST_TAP);
    await pressButton('+1 min Pasta', { ...FIRST_TAP, ...secondTap });
    expect(app.getTimer('Pasta').extraSec).toBe(expectedExtraSec);
  },
);

test('two quick taps on the same control both count', async () => {
  const app = await renderApp({ timers: [buildRunningTimer()] });
  await pressButton('+1 min Pasta', FIRST_TAP);
  await pressButton('+1 min Pasta', { ...FIRST_TAP, timestamp: 1200 });
  expect(app.getTimer('Pasta').extraSec).toBe(120);
});
