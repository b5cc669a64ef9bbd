import { sleepUnlessAborted } from "./sleep";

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
