import { capitalizeText } from "../display/capitalizeText";
import { formatDistance, formatSpeed } from "../display/distanceText";
import { formatElapsedTime } from "../display/durationText";
import { getDistanceMeters } from "../geography/distance";
import { COMPASS_MESSAGES } from "../messages/compassMessages";
import { STATUS_MESSAGES } from "../messages/statusMessages";
import { VESSEL_MESSAGES } from "../messages/vesselMessages";
import type { Bridge } from "../schemas/bridge";
import type { Locale } from "../schemas/common";
import type { Units } from "../schemas/preferences";
import type { Vessel } from "../schemas/vessel";
import { MINUTE_MS } from "../time/durations";
import { formatClockTimeWithDate, type TimeFormat } from "../time/timeFormats";
import { listBridgesAhead } from "../vessels/bridgesAhead";
import { isVesselVisible } from "../vessels/vesselExpiry";
import { getCompassPoint } from "./compass";

/** A moored ship reports up to this much speed noise. */
const MAX_STOPPED_SPEED_KN = 0.1;

/** A position is that of the antenna, and a ship is up to 225 m long. */
const AT_BRIDGE_DISTANCE_METERS = 60;

type BridgeLocation = Pick<Bridge, "id" | "lat" | "lng">;

/** One figure of the vessel sheet. `value` is null when it was not reported. */
export type VesselFact = {
  label: string;
  value: string | null;
  detail: string | null;
};

export function getVesselName(
  vessel: Vessel | undefined,
  locale: Locale,
): string {
  return vessel?.name ?? VESSEL_MESSAGES[locale].unnamed;
}

function isStopped({ speedKn }: Vessel): boolean {
  return speedKn !== null && speedKn <= MAX_STOPPED_SPEED_KN;
}

function buildSpeedFact(
  vessel: Vessel,
  units: Units,
  locale: Locale,
): VesselFact {
  const { speed: label, stopped, knots } = VESSEL_MESSAGES[locale];
  if (vessel.speedKn === null) return { label, value: null, detail: null };
  if (isStopped(vessel)) return { label, value: stopped, detail: null };
  return {
    label,
    value: formatSpeed(vessel.speedKn, units, locale),
    detail: knots(
      vessel.speedKn.toLocaleString(locale, {
        minimumFractionDigits: 1,
        maximumFractionDigits: 1,
      }),
    ),
  };
}

function buildHeadingFact({ headingDeg }: Vessel, locale: Locale): VesselFact {
  const label = VESSEL_MESSAGES[locale].heading;
  if (headingDeg === null) return { label, value: null, detail: null };
  return {
    label,
    value: capitalizeText(
      COMPASS_MESSAGES[locale][getCompassPoint(headingDeg)],
    ),
    detail: `${Math.round(headingDeg) % 360}°`,
  };
}

function buildPositionFact(
  vessel: Vessel,
  nowMs: number,
  timeFormat: TimeFormat,
): VesselFact {
  const { locale } = timeFormat;
  const { justNow, changedAgo } = STATUS_MESSAGES[locale];
  const reportedAtMs = Date.parse(vessel.reportedAt);
  const ageMs = nowMs - reportedAtMs;
  return {
    label: VESSEL_MESSAGES[locale].lastPosition,
    value: formatClockTimeWithDate(reportedAtMs, nowMs, timeFormat),
    detail:
      ageMs < MINUTE_MS
        ? justNow
        : changedAgo(formatElapsedTime(ageMs, locale)),
  };
}

/** Speed, heading and position time; only the time once the position has expired. */
export function listVesselFacts(
  vessel: Vessel,
  units: Units,
  nowMs: number,
  timeFormat: TimeFormat,
): VesselFact[] {
  const positionFact = buildPositionFact(vessel, nowMs, timeFormat);
  if (!isVesselVisible(vessel, nowMs)) return [positionFact];
  return [
    buildSpeedFact(vessel, units, timeFormat.locale),
    buildHeadingFact(vessel, timeFormat.locale),
    positionFact,
  ];
}

function formatMovement(vessel: Vessel, locale: Locale): string | null {
  const messages = VESSEL_MESSAGES[locale];
  if (isStopped(vessel)) return messages.stopped.toLowerCase();
  if (vessel.headingDeg === null) return null;
  return messages.headingToward(getCompassPoint(vessel.headingDeg));
}

function formatPosition(
  vessel: Vessel,
  bridge: BridgeLocation,
  units: Units,
  locale: Locale,
): string {
  const messages = VESSEL_MESSAGES[locale];
  // Along the channel where possible, to agree with the vessel sheet.
  const distanceMeters =
    listBridgesAhead(vessel).find(({ bridgeId }) => bridgeId === bridge.id)
      ?.distanceMeters ?? getDistanceMeters(vessel, bridge);
  const distanceText =
    distanceMeters <= AT_BRIDGE_DISTANCE_METERS
      ? messages.atBridge
      : messages.distanceAway(formatDistance(distanceMeters, units, locale));
  return [distanceText, formatMovement(vessel, locale)]
    .filter(Boolean)
    .join(", ");
}

/** "Cargo ship · 230 m away, heading south", as seen from `bridge`. */
export function formatVesselSummary(
  vessel: Vessel | undefined,
  bridge: BridgeLocation,
  { units, locale, nowMs }: { units: Units; locale: Locale; nowMs: number },
): string {
  const messages = VESSEL_MESSAGES[locale];
  const positionText =
    vessel && isVesselVisible(vessel, nowMs)
      ? formatPosition(vessel, bridge, units, locale)
      : messages.noRecentPosition;
  return vessel?.type
    ? `${messages.types[vessel.type]} · ${positionText}`
    : capitalizeText(positionText);
}
