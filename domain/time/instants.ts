/** The IANA time zone of every bridge and of the Seaway's status pages. */
export const SEAWAY_TIME_ZONE = "America/Toronto";

/** Returns the current time in epoch milliseconds. */
export type Clock = () => number;

/** Formats `timeMs` as an ISO 8601 UTC instant, truncated to the second. */
export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d{3}Z$/, "Z");
}

export function formatOptionalInstant(timeMs: number | null): string | null {
  return timeMs === null ? null : formatInstant(timeMs);
}

export function parseOptionalInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}
