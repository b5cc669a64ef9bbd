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

export type Trigger = {
  fire(): void;
  /** Resolves on `fire()`, on abort or after `timeoutMs`, whichever is first. */
  wait(timeoutMs: number): Promise<void>;
};

/** Wakes one loop. Calls to `fire()` while the loop is busy count as one. */
export function createTrigger(signal: AbortSignal): Trigger {
  let controller = new AbortController();
  const fire = () => controller.abort();
  return {
    fire,
    async wait(timeoutMs) {
      if (signal.aborted) return;
      signal.addEventListener("abort", fire);
      await sleepUnlessAborted(timeoutMs, controller.signal);
      signal.removeEventListener("abort", fire);
      controller = new AbortController();
    },
  };
}
