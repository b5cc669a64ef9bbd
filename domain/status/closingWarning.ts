import { MINUTE_MS } from "../time/durations";
import type { PageReading, VesselAssessment } from "./observations";

/** A closing that is expected within this time makes a bridge `closing_soon`. */
export const WARNING_LEAD_MS = 10 * MINUTE_MS;

/** A warning in force uses this limit, so a shifting time does not toggle it. */
const WARNING_RELEASE_LEAD_MS = 15 * MINUTE_MS;

/** The road closes this long before the announced arrival of the vessel. */
const CLOSING_BEFORE_ARRIVAL_MS = 8 * MINUTE_MS;

/** An announced arrival that is further in the past announces no lift. */
const MAX_ARRIVAL_DELAY_MS = 15 * MINUTE_MS;

export type ClosingWarning = {
  /** Null when the time is unknown or has passed. */
  closingAtMs: number | null;
  vesselMmsi: string | null;
};

export type WarningInput = {
  reading: PageReading;
  vessels: VesselAssessment;
  isWarningInForce: boolean;
  /** The end of the previous closure, which served any earlier arrival. */
  reopenedAtMs: number | null;
  nowMs: number;
};

/**
 * The earliest of the announced `arrivalsMs` that can still cause a lift. A
 * past arrival may have been served, so it must not hide one that warns.
 */
export function selectNextArrivalMs(
  arrivalsMs: readonly number[],
  nowMs: number,
): number | null {
  const pendingArrivalsMs = arrivalsMs
    .filter((arrivalMs) => nowMs - arrivalMs <= MAX_ARRIVAL_DELAY_MS)
    .sort((first, second) => first - second);
  const imminentArrivalMs = pendingArrivalsMs.find(
    (arrivalMs) =>
      arrivalMs > nowMs &&
      arrivalMs - CLOSING_BEFORE_ARRIVAL_MS - nowMs <= WARNING_LEAD_MS,
  );
  return imminentArrivalMs ?? pendingArrivalsMs[0] ?? null;
}

function getAnnouncedClosingMs({
  reading,
  reopenedAtMs,
  nowMs,
}: WarningInput): number | null {
  const arrivalMs = reading.nextLiftAtMs;
  if (arrivalMs === null) return null;
  const isServed = reopenedAtMs !== null && arrivalMs <= reopenedAtMs;
  const isExpired = nowMs - arrivalMs > MAX_ARRIVAL_DELAY_MS;
  return isServed || isExpired ? null : arrivalMs - CLOSING_BEFORE_ARRIVAL_MS;
}

function getExpectedClosingMs(input: WarningInput): number | null {
  const { warning } = input.vessels;
  const announcedMs = getAnnouncedClosingMs(input);
  if (warning === null) return announcedMs;
  // A distant arrival is another vessel's, and would promise too much time.
  const isNear =
    announcedMs !== null &&
    announcedMs - input.nowMs <= WARNING_RELEASE_LEAD_MS;
  return warning.closingAtMs ?? (isNear ? announcedMs : null);
}

/** The warning for a bridge that is open to traffic, or null without one. */
export function getClosingWarning(input: WarningInput): ClosingWarning | null {
  const { reading, vessels, isWarningInForce, nowMs } = input;
  const closingAtMs = getExpectedClosingMs(input);
  const leadMs = isWarningInForce ? WARNING_RELEASE_LEAD_MS : WARNING_LEAD_MS;
  const isWarning =
    reading.status === "closing_soon" ||
    vessels.warning !== null ||
    (closingAtMs !== null && closingAtMs - nowMs <= leadMs);
  if (!isWarning) return null;
  return {
    closingAtMs:
      closingAtMs !== null && closingAtMs > nowMs ? closingAtMs : null,
    vesselMmsi: vessels.warning?.vesselMmsi ?? null,
  };
}
