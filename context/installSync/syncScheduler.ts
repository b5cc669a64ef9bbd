import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export type SyncScheduler = {
  /** Runs now, or once more after the run in progress. */
  requestSync(): void;
  /** Cancels the retry and the requested run. A later `requestSync` resumes. */
  stopSync(): void;
};

/** Runs `performSync` one call at a time, and retries while it resolves to false. */
export function createSyncScheduler(
  performSync: () => Promise<boolean>,
): SyncScheduler {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runSync(): Promise<void> {
    isRunning = true;
    isRequested = false;
    const isComplete = await performSync();
    isRunning = false;
    if (isComplete) retryDelayMs = INITIAL_RETRY_DELAY_MS;
    if (isStopped) return;
    if (isRequested) return runSync();
    if (isComplete) return;
    retryTimer = setTimeout(requestSync, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function requestSync(): void {
    clearTimeout(retryTimer);
    isStopped = false;
    isRequested = true;
    if (!isRunning) void runSync();
  }

  return {
    requestSync,
    stopSync() {
      clearTimeout(retryTimer);
      isStopped = true;
    },
  };
}
