/** Step sequences that random seeds reach too rarely for the default run. */
import { Report } from './Report';
import { Simulation } from './Simulation';
import { EVERY_DAY, NO_SCHEDULE } from './drawFields';
import { HOUR_MS, SECOND_MS } from './oracle/durations';

const timerId = 'pasta';
const FIELDS = {
  name: 'Pasta',
  note: '',
  toneId: 'chime',
  durationSec: 10,
  ...NO_SCHEDULE,
};
const OPEN_APP = { type: 'openApp' };
const FORCE_QUIT = { type: 'forceQuit' };
const DENY = { type: 'setPermission', permission: 'denied' };
const GRANT = { type: 'setPermission', permission: 'granted' };

async function applySteps(simulation, steps) {
  for (const step of steps) {
    await simulation.applyStep(step);
  }
}

async function startTimerAndQuit({
  platform,
  startTime = '2027-01-08T12:00+01:00',
  durationSec = 60,
}) {
  const report = new Report();
  report.beginSeed('scripted');
  const simulation = new Simulation(
    {
      platform,
      permission: 'granted',
      timeZone: 'Europe/Berlin',
      now: Date.parse(startTime),
    },
    report,
  );
  const fields = { ...FIELDS, durationSec };
  await applySteps(simulation, [
    OPEN_APP,
    { type: 'addTimer', timerId, fields },
    { type: 'pressCardButton', timerId, command: { type: 'start' } },
    FORCE_QUIT,
  ]);
  return simulation;
}

describe.each(['ios', 'android'])('revoked permission on %s', platform => {
  test('a tone replaced meanwhile does not ring after a new grant', async () => {
    const simulation = await startTimerAndQuit({ platform });
    const changeTone = {
      type: 'updateTimer',
      timerId,
      changes: { toneId: 'bell' },
    };
    await applySteps(simulation, [
      DENY,
      OPEN_APP,
      changeTone,
      FORCE_QUIT,
      GRANT,
    ]);
    await simulation.advanceTo(Date.now() + 70 * SECOND_MS);
    expect(simulation.report.violations).toEqual([]);
  });

  test('the overlay is silent if the trigger rang after a new grant', async () => {
    const simulation = await startTimerAndQuit({ platform });
    await applySteps(simulation, [DENY, OPEN_APP, FORCE_QUIT, GRANT]);
    await simulation.advanceTo(Date.now() + 70 * SECOND_MS);
    await simulation.applyStep(OPEN_APP);
    expect(simulation.report.violations).toEqual([]);
  });

  test('the overlay rings if the notification was blocked', async () => {
    const simulation = await startTimerAndQuit({ platform });
    await simulation.applyStep(DENY);
    await simulation.advanceTo(Date.now() + 70 * SECOND_MS);
    await simulation.applyStep(OPEN_APP);
    expect(simulation.report.violations).toEqual([]);
  });
});

test('on iOS, an end rounded up into a repeated hour does not alert early', async () => {
  const simulation = await startTimerAndQuit({
    platform: 'ios',
    startTime: '2027-10-31T00:59:59.500+02:00',
    durationSec: 7200,
  });
  await simulation.advanceTo(Date.now() + 4 * HOUR_MS);
  expect(simulation.report.violations).toEqual([]);
});

test('on iOS, a due trigger does not take the slot of an extended run', async () => {
  const startTime = '2027-01-08T12:00:00.500+01:00';
  const simulation = await startTimerAndQuit({ platform: 'ios', startTime });
  const addRoutines = [1, 2, 3, 4, 5].map(hour => ({
    type: 'addTimer',
    timerId: `routine-${hour}`,
    fields: { ...FIELDS, repeatDays: EVERY_DAY, autoStartTime: `0${hour}:00` },
  }));
  await applySteps(simulation, [
    OPEN_APP,
    ...addRoutines,
    { type: 'addTimer', timerId: 'egg', fields: FIELDS },
    { type: 'pressCardButton', timerId: 'egg', command: { type: 'start' } },
    FORCE_QUIT,
  ]);
  await simulation.advanceTo(Date.now() + 20 * SECOND_MS);
  await applySteps(simulation, [OPEN_APP, { type: 'sendToBackground' }]);
  await simulation.advanceTo(simulation.oracle.getTimer(timerId).endAt);
  await simulation.applyStep({
    type: 'pressNotificationButton',
    notificationId: simulation.device.deliveries[0].id,
    command: { type: 'extend', extendSec: 60 },
  });
  await simulation.advanceTo(Date.now() + 70 * SECOND_MS);
  expect(simulation.report.violations).toEqual([]);
});
