import { SIMULATION_TIMEOUT_MS, runSimulations } from './runSimulations';
import { createPendingLimitScenario } from './scenarios';

describe.each(['ios', 'android'])('over the pending limit on %s', platform => {
  let report;

  beforeAll(async () => {
    report = await runSimulations({
      label: 'pendingLimit',
      platform,
      seedCount: platform === 'ios' ? 6 : 3,
      createScenario: createPendingLimitScenario,
    });
  }, SIMULATION_TIMEOUT_MS);

  test('alerts and cards equal those of the oracle', () => {
    expect(report.violations).toEqual([]);
  });

  test('the seeds exercise each path', () => {
    expect(
      report.listShortfalls({
        'end.notification': 150,
        'start.notification': 100,
        'start.exempt.displacedByEnds': 1,
        'step.pressCardButton.start': 5,
        ...(platform === 'ios' && {
          'delivery.reminder': 3,
          'end.exempt.afterReminder': 10,
        }),
      }),
    ).toEqual([]);
  });
});
