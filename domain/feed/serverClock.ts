import { STATUS_MAX_AGE_MS } from "../display/freshness";
import { SECOND_MS } from "../time/durations";

/** Server times are truncated to the second and arrive with some latency. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

/** A network time correction moves the device clock back by less than this. */
const MAX_BACKWARD_STEP_MS = 30 * SECOND_MS;

export type ServerClock = {
  /** The server's time at the last reading of the device clock. */
  nowMs: number;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
};

export function synchronizeClock(
  clock: ServerClock,
  serverTimeMs: number,
  deviceTimeMs: number,
): ServerClock {
  const measuredOffsetMs = serverTimeMs - deviceTimeMs;
  const clockOffsetMs =
    Math.abs(measuredOffsetMs - clock.clockOffsetMs) > OFFSET_TOLERANCE_MS
      ? measuredOffsetMs
      : clock.clockOffsetMs;
  return { nowMs: deviceTimeMs + clockOffsetMs, clockOffsetMs };
}

/**
 * Moves `clock` to `deviceTimeMs`. A device clock that was set back hides how
 * much time has passed, so every status then expires until the server answers.
 */
export function advanceClock(
  clock: ServerClock,
  deviceTimeMs: number,
): ServerClock {
  const correctedMs = deviceTimeMs + clock.clockOffsetMs;
  const nowMs =
    clock.nowMs - correctedMs > MAX_BACKWARD_STEP_MS
      ? clock.nowMs + STATUS_MAX_AGE_MS + MAX_BACKWARD_STEP_MS
      : correctedMs;
  return { nowMs, clockOffsetMs: nowMs - deviceTimeMs };
}
