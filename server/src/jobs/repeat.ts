const PAUSE_MS = 500;

/** Runs a task now and then twice a second, never twice at once. It must not reject. */
export function repeat(task: () => Promise<unknown>) {
  let lastRun: Promise<unknown> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Resolves after a whole run that began after this call. */
  function runNow() {
    lastRun = lastRun.then(task);
    return lastRun;
  }

  async function keepRunning() {
    await runNow();
    if (!isStopped) timer = setTimeout(() => void keepRunning(), PAUSE_MS);
  }
  void keepRunning();

  return {
    runNow,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await lastRun;
    },
  };
}
