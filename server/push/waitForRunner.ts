import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type { Runner } from "graphile-worker";

/**
 * Resolves when `runner` has stopped, by itself or because `signal` aborted.
 * After a job completion fails in a database outage, graphile-worker can wait
 * forever for its later ones, so its shutdown gets `shutdownTimeoutMs` at most.
 */
export async function waitForRunner(
  runner: Runner,
  signal: AbortSignal,
  shutdownTimeoutMs: number,
): Promise<void> {
  const shutdownTimeout = once(runner.events, "pool:gracefulShutdown").then(
    () => sleep(shutdownTimeoutMs, undefined, { ref: false }),
  );
  // `stop()` rejects for a runner that is already stopping.
  const stopRunner = () => void runner.stop().catch(() => {});
  signal.addEventListener("abort", stopRunner);
  if (signal.aborted) stopRunner();
  try {
    await Promise.race([runner.promise, shutdownTimeout]);
  } finally {
    signal.removeEventListener("abort", stopRunner);
  }
}
