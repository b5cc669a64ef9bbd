import { setTimeout as sleep } from "node:timers/promises";

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export async function sleepUnlessAborted(
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  try {
    await sleep(durationMs, undefined, { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}
