import { SIMULATION_TIMEOUT_MS, runSimulations } from './runSimulations';

/**
 * Defines one scenario's suite for each platform. `getOptions(platform)` returns
 * the options of `runSimulations`, and the `minimumCounts` the seeds must reach.
 */
export function describeSimulation(title, getOptions) {
  describe.each(['ios', 'android'])(`${title} on %s`, platform => {
    const { minimumCounts, ...options } = getOptions(platform);
    let report;

    beforeAll(async () => {
      report = await runSimulations({ ...options, platform });
    }, SIMULATION_TIMEOUT_MS);

    test('alerts and cards equal those of the oracle', () => {
      expect(report.violations).toEqual([]);
    });

    test('the seeds exercise each path', () => {
      expect(report.listShortfalls(minimumCounts)).toEqual([]);
    });
  });
}
