import { Random } from './Random';
import { RandomUser } from './RandomUser';
import { Report } from './Report';
import { Simulation } from './Simulation';
import { drawStepTime } from './drawStepTime';

const SCALE = Number(process.env.SIMULATION_SCALE ?? 1);
if (!Number.isInteger(SCALE) || SCALE < 1) {
  throw new Error(
    `SIMULATION_SCALE must be a positive integer, got "${process.env.SIMULATION_SCALE}"`,
  );
}

export const SIMULATION_TIMEOUT_MS = SCALE * 180_000;

async function runSeed({ label, platform, createScenario }, seedIndex, report) {
  const seed = `${platform}/${label}/${seedIndex}`;
  report.beginSeed(seed);
  const random = new Random(seed);
  const scenario = createScenario(random, seedIndex);
  const { timeZone, startAt, endAt, timerCount } = scenario;
  const simulation = new Simulation(
    { platform, permission: 'undetermined', timeZone, now: startAt },
    report,
  );
  simulation.device.scheduler.permissionAnswer = random.drawBoolean(0.9)
    ? 'granted'
    : 'denied';
  simulation.device.killsHeadlessProcess = random.drawBoolean(0.3);
  const user = new RandomUser(simulation, scenario, random);

  await simulation.applyStep({ type: 'openApp' });
  while (simulation.oracle.timers.length < timerCount) {
    await simulation.applyStep(user.drawCreation());
  }
  while (simulation.oracle.now < endAt && !report.hasSeedFailed()) {
    await simulation.advanceTo(drawStepTime(simulation, scenario, random));
    await simulation.applyStep(user.drawStep());
  }
  await simulation.applyStep({ type: 'openApp' });
  simulation.ledger.countOutcomes();
}

/**
 * Runs `seedCount` × SIMULATION_SCALE simulations and returns their `Report`.
 * Seeds derive from `label`. Setting SIMULATION_SCALE also prints the counts.
 */
export async function runSimulations(options) {
  const report = new Report();
  for (let index = 0; index < options.seedCount * SCALE; index += 1) {
    await runSeed(options, index, report);
  }
  if (process.env.SIMULATION_SCALE !== undefined) {
    process.stdout.write(
      `${options.platform}/${options.label} ${report.formatCounts()}\n`,
    );
  }
  return report;
}
