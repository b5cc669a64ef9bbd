import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { waitForRunner } from "./waitForRunner";

const SHUTDOWN_TIMEOUT_MS = 1;

/** A runner whose shutdown starts and never ends. */
function createHangingRunner() {
  const events = new EventEmitter();
  return {
    events,
    promise: new Promise(() => {}),
    stop: async () => events.emit("pool:gracefulShutdown"),
  };
}

test("a runner that hangs while it stops by itself is given up", async () => {
  const runner = createHangingRunner();
  const result = waitForRunner(
    runner,
    new AbortController().signal,
    SHUTDOWN_TIMEOUT_MS,
  );
  runner.events.emit("pool:gracefulShutdown");
  await expect(result).resolves.toBeUndefined();
});

test("a runner that hangs after an abort is given up", async () => {
  const result = waitForRunner(
    createHangingRunner(),
    AbortSignal.abort(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await expect(result).resolves.toBeUndefined();
});

test("a runner that is not stopping has no timeout", async () => {
  const result = waitForRunner(
    createHangingRunner(),
    new AbortController().signal,
    SHUTDOWN_TIMEOUT_MS,
  );
  expect(await Promise.race([result, sleep(50, "running")])).toBe("running");
});
