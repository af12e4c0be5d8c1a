import { SIMULATION_TIMEOUT_MS, runSimulations } from './runSimulations';
import { EVERY_CLOCK_CHANGE, createClockChangeScenario } from './scenarios';

describe.each(['ios', 'android'])('clock-change nights on %s', platform => {
  let report;

  beforeAll(async () => {
    report = await runSimulations({
      label: 'clockChanges',
      platform,
      seedCount: 18,
      createScenario: createClockChangeScenario,
    });
  }, SIMULATION_TIMEOUT_MS);

  test('alerts and cards equal those of the oracle', () => {
    expect(report.violations).toEqual([]);
  });

  test('the seeds exercise each path', () => {
    expect(
      report.listShortfalls({
        ...EVERY_CLOCK_CHANGE,
        'end.notification': 60,
        'end.overlay': 10,
        'start.notification': 10,
        ...(platform === 'ios' && { 'end.deferredNotification': 1 }),
      }),
    ).toEqual([]);
  });
});
