import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Condition not met within timeoutMs=${timeoutMs}: ${String(getValue)}`,
  );
}
