import { SIMULATION_TIMEOUT_MS, runSimulations } from './runSimulations';
import { createRoutineScenario } from './scenarios';

describe.each(['ios', 'android'])('months of routines on %s', platform => {
  let report;

  beforeAll(async () => {
    report = await runSimulations({
      label: 'routines',
      platform,
      seedCount: 3,
      createScenario: createRoutineScenario,
    });
  }, SIMULATION_TIMEOUT_MS);

  test('alerts and cards equal those of the oracle', () => {
    expect(report.violations).toEqual([]);
  });

  test('the seeds exercise each path', () => {
    expect(
      report.listShortfalls({
        'end.notification': 250,
        'end.overlay': 10,
        'start.notification': 250,
        'start.card': 3,
        'delivery.weekly': 400,
        'delivery.oneShot': 50,
        'check.card': 1500,
        'notificationButton.current': 15,
        'step.pressCardButton.extend': 10,
        'step.pressCardButton.pause': 3,
        'step.pressCardButton.skipNextStart': 15,
        'step.pressCardButton.undoSkip': 3,
        'step.setPermission': 10,
        'step.updateTimer': 40,
      }),
    ).toEqual([]);
  });
});
