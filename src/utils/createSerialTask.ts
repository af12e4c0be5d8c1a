export interface SerialTask {
  /** Queues one run, unless one is already waiting to begin. */
  requestRun(): void;
  waitUntilIdle(): Promise<void>;
}

/** Runs `task` without overlap. A failed run is logged under `taskName`. */
export function createSerialTask(
  taskName: string,
  task: () => Promise<void>,
): SerialTask {
  let lastRun = Promise.resolve();
  let isQueued = false;

  async function runTask() {
    isQueued = false;
    try {
      await task();
    } catch (error) {
      console.error(`${taskName} failed`, error);
    }
  }

  return {
    requestRun() {
      if (!isQueued) {
        isQueued = true;
        lastRun = lastRun.then(runTask);
      }
    },
    async waitUntilIdle() {
      let awaitedRun;
      while (awaitedRun !== lastRun) {
        awaitedRun = lastRun;
        await awaitedRun;
      }
    },
  };
}
