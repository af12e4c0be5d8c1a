import { type Occurrence, autoStartTimer, getNextStart } from '../schedule';
import type { Timer } from '../timer';
import { SECOND_MS } from '../wallTime';

/** The start or the end of a run. */
export interface RunEvent {
  kind: 'start' | 'end';
  dueAt: number;
  /** The timer as it is during the run. */
  timer: Timer;
  /** Null for the run that is already in progress. */
  occurrence: Occurrence | null;
}

export interface FutureRun {
  timer: Timer;
  occurrence: Occurrence;
}

export type FutureEvent = RunEvent & FutureRun;

export function listRunningEnds(timers: Timer[]): RunEvent[] {
  return timers
    .flatMap((timer): RunEvent[] =>
      timer.endAt === null
        ? []
        : [{ kind: 'end', dueAt: timer.endAt, timer, occurrence: null }],
    )
    .sort((a, b) => a.dueAt - b.dueAt);
}

function listNextRuns(timers: Timer[]): FutureRun[] {
  return timers.flatMap(timer => {
    const occurrence = getNextStart(timer);
    return occurrence === null
      ? []
      : [{ timer: autoStartTimer(timer, occurrence), occurrence }];
  });
}

/** Lists the first `runCount` auto-starts of `timers`, in order of start. */
export function listFutureRuns(timers: Timer[], runCount: number): FutureRun[] {
  const runs: FutureRun[] = [];
  const queue = listNextRuns(timers);
  while (runs.length < runCount) {
    queue.sort((a, b) => a.occurrence.startAt - b.occurrence.startAt);
    const run = queue.shift();
    if (run === undefined) {
      break;
    }
    runs.push(run);
    queue.push(...listNextRuns([run.timer]));
  }
  return runs;
}

export function getStartEvent(run: FutureRun): FutureEvent {
  return { ...run, kind: 'start', dueAt: run.occurrence.startAt };
}

export function getEndEvent(run: FutureRun): FutureEvent {
  const dueAt = run.occurrence.startAt + run.timer.durationSec * SECOND_MS;
  return { ...run, kind: 'end', dueAt };
}
