import type { ClosurePhase } from "@bascule/domain/schemas/bridge";
import type { PageReading } from "@bascule/domain/status/observations";

import { CLOCK_TIME_PATTERN, resolvePastTime } from "./wallClock";

export type StatusFields = Pick<
  PageReading,
  "status" | "closurePhase" | "closureReason" | "raisedSinceMs"
>;

export const UNKNOWN_STATUS: StatusFields = {
  status: "unknown",
  closurePhase: null,
  closureReason: null,
  raisedSinceMs: null,
};

const MAINTENANCE_QUALIFIER = /\b(work in progress|bridge outage)\b/;
const RAISED_SINCE = new RegExp(`\\bsince (${CLOCK_TIME_PATTERN})`);

/** "Unavailable (--Raising--)" becomes "unavailable raising". */
function normalizeStatusText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s()\u2013\u2014-]+/g, " ")
    .trim();
}

function parseClosurePhase(words: string): ClosurePhase | null {
  if (/\b(raised|lowering soon)\b/.test(words)) return "raised";
  if (/\blowering\b/.test(words)) return "lowering";
  return /\braising\b/.test(words) ? "raising" : null;
}

function parseClosedStatus(words: string, nowMs: number): StatusFields {
  const sinceTime = RAISED_SINCE.exec(words)?.[1];
  return {
    status: "closed",
    closurePhase: parseClosurePhase(words),
    closureReason: MAINTENANCE_QUALIFIER.test(words) ? "maintenance" : "vessel",
    raisedSinceMs: sinceTime ? resolvePastTime(sinceTime, nowMs) : null,
  };
}

/** Returns null for unrecognised `text`. Only the bare "Available" is open. */
export function parseStatusText(
  text: string,
  nowMs: number,
): StatusFields | null {
  const words = normalizeStatusText(text);
  if (/\bdata unavailable\b/.test(words)) return UNKNOWN_STATUS;
  if (/^unavailable\b/.test(words)) return parseClosedStatus(words, nowMs);
  if (words === "available raising soon") {
    return { ...UNKNOWN_STATUS, status: "closing_soon" };
  }
  const isOpen = text.trim().toLowerCase() === "available";
  return isOpen ? { ...UNKNOWN_STATUS, status: "open" } : null;
}
