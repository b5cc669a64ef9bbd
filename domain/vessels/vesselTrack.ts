import { getDistanceMeters } from "../geography/distance";
import type { Vessel, VesselType } from "../schemas/vessel";
import { SECOND_MS } from "../time/durations";
import { formatInstant } from "../time/instants";
import { METERS_PER_SECOND_PER_KNOT } from "./channelGeometry";
import { advanceProgress, type ChannelProgress } from "./channelProgress";
import { isVesselVisible } from "./vesselExpiry";
import type { PositionReport, VesselIdentity } from "./vesselReports";

/** The course of a slower vessel is noise, so it does not replace a heading. */
const MIN_COURSE_SPEED_KN = 0.5;

/** A larger displacement is a position error, not movement. */
const MAX_PLAUSIBLE_SPEED_KN = 40;
const POSITION_TOLERANCE_METERS = 300;

const SMALL_CRAFT_TYPES: VesselType[] = ["tug", "pilot", "pleasure", "sailing"];

/** Everything that the vessel rules need after a restart. JSON-serialisable. */
export type VesselTrack = {
  vessel: Vessel;
  report: PositionReport;
  /** Null while the vessel is outside every channel. */
  progress: ChannelProgress | null;
};

function buildVessel(report: PositionReport, identity: VesselIdentity): Vessel {
  const { mmsi, lat, lng, speedKn, courseDeg, headingDeg } = report;
  const isMoving = (speedKn ?? 0) >= MIN_COURSE_SPEED_KN;
  return {
    mmsi,
    name: identity.name,
    type: identity.type,
    lat,
    lng,
    speedKn,
    headingDeg: headingDeg ?? (isMoving ? courseDeg : null),
    reportedAt: formatInstant(report.receivedAtMs),
  };
}

function isContinuation(track: VesselTrack, report: PositionReport): boolean {
  const intervalSec =
    (report.receivedAtMs - track.report.receivedAtMs) / SECOND_MS;
  const maxDistanceMeters =
    POSITION_TOLERANCE_METERS +
    intervalSec * MAX_PLAUSIBLE_SPEED_KN * METERS_PER_SECOND_PER_KNOT;
  return (
    isVesselVisible(track.vessel, report.receivedAtMs) &&
    getDistanceMeters(track.report, report) <= maxDistanceMeters
  );
}

/** The newest report wins. An expired or implausible track starts again. */
export function applyPositionReport(
  track: VesselTrack | null,
  report: PositionReport,
  identity: VesselIdentity,
): VesselTrack {
  if (track !== null && report.receivedAtMs < track.report.receivedAtMs) {
    return track;
  }
  const lastProgress =
    track !== null && isContinuation(track, report) ? track.progress : null;
  return {
    vessel: buildVessel(report, identity),
    report,
    progress: advanceProgress(lastProgress, report),
  };
}

/** Small craft often pass under a lowered span, or wait for a ship's lift. */
export function isSmallCraft({ vessel, report }: VesselTrack): boolean {
  return vessel.type === null
    ? report.isClassB
    : SMALL_CRAFT_TYPES.includes(vessel.type);
}
