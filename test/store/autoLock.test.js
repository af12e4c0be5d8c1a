import { launchApp } from '../support/AppDriver';
import {
  NOW,
  SECOND,
  STOP_ALERT,
  buildRunningTimer,
} from '../support/fixtures';

async function launchAndAdvance(elapsedSec) {
  const app = await launchApp({
    timers: [buildRunningTimer({ durationSec: 30 })],
  });
  await app.advanceTo(NOW + elapsedSec * SECOND);
  return app;
}

test.each([
  [19, false],
  [20, true],
  [89, true],
  [90, false],
])(
  '%i s after a 30 s timer starts, the screen is kept on: %s',
  async (elapsedSec, expected) => {
    expect((await launchAndAdvance(elapsedSec)).wakeLock.isAcquired).toBe(
      expected,
    );
  },
);

test('the wake lock is not released at the moment of the end', async () => {
  const app = await launchAndAdvance(25);
  const release = jest.spyOn(app.wakeLock, 'release');
  await app.advanceBy(10 * SECOND);
  expect(release).not.toHaveBeenCalled();
});

test('stopping the alert releases the wake lock', async () => {
  const app = await launchAndAdvance(35);
  await app.runCommand('Pasta', STOP_ALERT);
  expect(app.wakeLock.isAcquired).toBe(false);
});

test('leaving the app releases the wake lock', async () => {
  const app = await launchAndAdvance(25);
  await app.sendToBackground();
  expect(app.wakeLock.isAcquired).toBe(false);
});

test('the wake lock is acquired once for an end and its ringing', async () => {
  const app = await launchAndAdvance(0);
  const acquire = jest.spyOn(app.wakeLock, 'acquire');
  await app.advanceBy(40 * SECOND);
  expect(acquire).toHaveBeenCalledTimes(1);
});
