import { act } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText/AppText';
import {
  MINUTE,
  NOW,
  buildRunningTimer,
  buildTimer,
} from '../support/fixtures';
import { pressButton, renderApp } from './renderApp';

// Every part of a card renders text, so its calls show what rendered.
jest.mock('../../src/components/AppText/AppText', () => ({
  AppText: jest.fn(
    jest.requireActual('../../src/components/AppText/AppText').AppText,
  ),
}));

async function listTextsRenderedUntil(app, instant) {
  AppText.mockClear();
  await act(() => app.advanceTo(instant));
  return AppText.mock.calls.map(([props]) => props.children);
}

test("a tick renders only that card's readout, on its own second", async () => {
  const timers = [
    buildRunningTimer(),
    buildRunningTimer({ name: 'Rice', durationSec: 60 }, NOW - 400),
  ];
  const app = await renderApp({ timers });
  expect(await listTextsRenderedUntil(app, NOW + 599)).toEqual([]);
  expect(await listTextsRenderedUntil(app, NOW + 600)).toEqual(['0:00:59']);
  expect(await listTextsRenderedUntil(app, NOW + 1000)).toEqual(['0:09:59']);
});

test('nothing renders while no timer runs', async () => {
  const app = await renderApp({ timers: [buildTimer()] });
  expect(await listTextsRenderedUntil(app, NOW + 2 * MINUTE)).toEqual([]);
});

test('nothing renders in the background', async () => {
  const app = await renderApp({ timers: [buildRunningTimer()] });
  await act(() => app.sendToBackground());
  expect(await listTextsRenderedUntil(app, NOW + MINUTE)).toEqual([]);
});

test('cards do not tick beneath another screen', async () => {
  const app = await renderApp({ timers: [buildRunningTimer()] });
  await pressButton('Settings');
  expect(await listTextsRenderedUntil(app, NOW + MINUTE)).toEqual([]);
});
