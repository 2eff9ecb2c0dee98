import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 30_000;
const RETRY_MS = 25;

/** Repeats a check of something that a job does in its own time. */
export async function eventually<Result>(
  check: () => Result | Promise<Result>,
) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await setTimeout(RETRY_MS);
    }
  }
}
