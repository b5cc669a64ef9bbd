import type { Logger } from "pino";

import { sleepUnlessAborted } from "./sleep";

/** Runs `task` now and `intervalMs` after each run, until `signal` aborts. */
export async function repeatTask(
  task: () => Promise<void>,
  intervalMs: number,
  { logger, signal }: { logger: Logger; signal: AbortSignal },
): Promise<void> {
  while (!signal.aborted) {
    await task().catch((error: unknown) =>
      logger.error({ err: error, task: task.name }, "Periodic task failed"),
    );
    await sleepUnlessAborted(intervalMs, signal);
  }
}
