import { SECOND_MS } from '@rotalight/core/time/dates';
import type { CrashReporter } from '../device/types';
import { isBug } from './problem';

const FIRST_WAIT_MS = SECOND_MS;

/** Runs a task one at a time, and again with a growing wait until it succeeds. */
export function retrying(
  task: () => Promise<void>,
  longestWaitMs: number,
  crashReporter: CrashReporter,
) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;

  function retryLater(error: unknown) {
    if (isBug(error) && failures === 0) crashReporter.report(error);
    const waitMs = Math.min(FIRST_WAIT_MS * 2 ** failures++, longestWaitMs);
    // Spread out, so that every phone doesn't return to a server at once.
    if (!isStopped)
      timer = setTimeout(runNow, waitMs * (0.5 + Math.random() / 2));
  }

  function runNow() {
    isWantedAgain = isRunning;
    if (isRunning || isStopped) return;

    clearTimeout(timer);
    isRunning = true;
    void task()
      .then(() => (failures = 0), retryLater)
      .finally(() => {
        isRunning = false;
        if (isWantedAgain) runNow();
      });
  }

  return {
    runNow,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
