import fc from 'fast-check';
import { getRemainingSec } from '../../src/domain/countdown';
import {
  clearCompleted,
  deleteTimer,
} from '../../src/redux/slices/timersSlice';
import { launchApp } from '../support/AppDriver';
import {
  COMPLETE,
  DAY,
  EXTEND_1_MIN,
  EXTEND_5_MIN,
  PAUSE,
  RESET,
  START,
  STOP_ALERT,
} from '../support/fixtures';

const names = fc.constantFrom('Pasta', 'Rice');
const durations = fc.constantFrom(1, 30, 600, 86_100, 86_399);
const commands = fc.constantFrom(
  START,
  START,
  PAUSE,
  RESET,
  COMPLETE,
  STOP_ALERT,
  EXTEND_1_MIN,
  EXTEND_5_MIN,
);

const STEP_RUNNERS = {
  runCommand: (app, { name, command }) => app.runCommand(name, command),
  changeDuration: (app, { name, durationSec }) =>
    app.updateTimer(name, { durationSec }),
  deleteTimer: (app, { name }) => app.dispatch(deleteTimer(name)),
  clearCompleted: app => app.dispatch(clearCompleted({ keepRoutines: false })),
  advanceClock: (app, { waitMs }) => app.advanceBy(waitMs),
  async jumpClock(app, { jumpMs }) {
    await app.sendToBackground();
    jest.setSystemTime(Date.now() + jumpMs);
    await app.openApp();
  },
  async relaunchApp(app) {
    const expectedTimers = app.getState().timers;
    await app.relaunchApp();
    expect(app.getState().timers).toEqual(expectedTimers);
  },
};

const steps = fc.record({
  type: fc.oneof(
    fc.constant('runCommand'),
    fc.constantFrom(...Object.keys(STEP_RUNNERS)),
  ),
  name: names,
  command: commands,
  durationSec: durations,
  waitMs: fc.integer({ min: 1, max: 45_000 }),
  jumpMs: fc.integer({ min: -3 * DAY, max: 3 * DAY }),
  failingWriteCount: fc.integer({ min: 0, max: 1 }),
});

function expectInvariants(timer, now) {
  const totalSec = timer.durationSec + timer.extraSec;
  const remainingSec = getRemainingSec(timer, now);
  const hasEnded = timer.state === 'finished' || timer.state === 'completed';
  expect(totalSec).toBeLessThanOrEqual(86_399);
  expect(Number.isInteger(remainingSec)).toBe(true);
  expect(remainingSec).toBeLessThanOrEqual(totalSec);
  expect(remainingSec > 0).toBe(!hasEnded);
  expect(timer.endAt !== null).toBe(timer.state === 'running');
  expect(timer.endAt ?? now).toBeLessThanOrEqual(now + totalSec * 1000);
  if (timer.state === 'idle') {
    expect([remainingSec, timer.extraSec]).toEqual([timer.durationSec, 0]);
  }
}

test('timers stay valid and saved through random actions and failures', async () => {
  const stepLists = fc.array(steps, { minLength: 30, maxLength: 60 });
  const property = fc.asyncProperty(stepLists, async stepList => {
    const app = await launchApp({ timers: [] });
    for (const step of stepList) {
      if (app.getTimer(step.name) === undefined) {
        await app.addTimer({ name: step.name, durationSec: step.durationSec });
      }
      app.storage.failingWriteCount = step.failingWriteCount;
      await STEP_RUNNERS[step.type](app, step);

      const { timers } = app.getState();
      timers.forEach(timer => expectInvariants(timer, Date.now()));
      expect(app.storage.readJson('timers')).toEqual(timers);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
