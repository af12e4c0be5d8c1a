const TRACE_LENGTH = 12;
const INSTANT_KEY = /^at$|At$/;

function formatRecord(record) {
  const text = JSON.stringify(record, (key, value) =>
    INSTANT_KEY.test(key) && value ? new Date(value).toISOString() : value,
  );
  return `${new Date().toISOString()} ${text}`;
}

/** Collects the counts and the violations of a series of simulations. */
export class Report {
  counts = {};
  /** The first violation of each seed, with the steps that led to it. */
  violations = [];

  beginSeed(seed) {
    this.seed = seed;
    this.steps = [];
  }

  hasSeedFailed() {
    return this.violations.at(-1)?.seed === this.seed;
  }

  addCount(name) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  addStep(step) {
    this.steps.push(formatRecord(step));
    const name = step.command ? `${step.type}.${step.command.type}` : step.type;
    this.addCount(`step.${name}`);
  }

  addViolation(type, detail) {
    if (!this.hasSeedFailed()) {
      this.violations.push({
        seed: this.seed,
        type,
        detail: formatRecord(detail),
        lastSteps: this.steps.slice(-TRACE_LENGTH),
      });
    }
  }

  formatCounts() {
    return JSON.stringify(this.counts, Object.keys(this.counts).sort());
  }

  /** Lists the counts that are below their entry in `minimums`. */
  listShortfalls(minimums) {
    return Object.entries(minimums)
      .map(([name, minimum]) => ({
        name,
        minimum,
        count: this.counts[name] ?? 0,
      }))
      .filter(({ count, minimum }) => count < minimum);
  }
}
