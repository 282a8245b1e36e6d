/**
 * Returns a function that requests a run of `run` and resolves when that run has ended. Runs never overlap, and the
 * requests made while one is waiting share it. A failed run rejects only its own requests.
 */
export function createSerialTask(run: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | undefined;

  return () => {
    if (!waitingRun) {
      waitingRun = latestRun.then(() => {
        waitingRun = undefined;
        return run();
      });
      latestRun = waitingRun.catch(() => undefined);
    }
    return waitingRun;
  };
}
