import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import type { AxiosResponse } from "axios";

/** A mistaken `Retry-After` must not stop polls or pushes for hours. */
const MAX_RETRY_AFTER_MS = 15 * MINUTE_MS;

/**
 * The delay in the `Retry-After` header of `response`, which is a number of
 * seconds or an HTTP date. Returns 0 when it is absent or invalid.
 */
export function getRetryAfterMs(
  response: Pick<AxiosResponse, "headers"> | undefined,
  nowMs: number,
): number {
  const header = String(response?.headers["retry-after"] ?? "");
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}
