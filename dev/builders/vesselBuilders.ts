import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { Vessel } from "@bascule/domain/schemas/vessel";
import type { ActiveClosure } from "@bascule/domain/status/activeClosure";
import type { BridgeState } from "@bascule/domain/status/bridgeState";
import { formatInstant } from "@bascule/domain/time/instants";
import {
  DIRECTION_SIGNS,
  getChannelPoint,
  type Direction,
} from "@bascule/domain/vessels/channelGeometry";
import { getSpan } from "@bascule/domain/vessels/spans";
import type { PositionReport } from "@bascule/domain/vessels/vesselReports";
import {
  applyPositionReport,
  type VesselTrack,
} from "@bascule/domain/vessels/vesselTrack";

import { buildBridge, buildVessel, getTestTimeMs } from "./domainBuilders";

/** A bridge with no lock within 5 km. */
export const TEST_BRIDGE_ID = "highway-20";

export const TEST_MMSI = "316000001";

/** A speed at which distances convert to round times. */
const SPEED_200_METERS_PER_MINUTE_KN = (200 * 60) / 1852;

export type ReportOptions = Partial<PositionReport> & {
  /** The distance before the span; negative after it. */
  distanceMeters: number;
  minuteOffset?: number;
  bridgeId?: string;
  direction?: Direction;
};

/** An upbound class A vessel at 200 m per minute, on the centre line. */
export function buildReport({
  distanceMeters,
  minuteOffset = 0,
  bridgeId = TEST_BRIDGE_ID,
  direction = "upbound",
  ...overrides
}: ReportOptions): PositionReport {
  const { channelId, offsetMeters } = getSpan(bridgeId);
  const { lat, lng, bearingDeg } = getChannelPoint(
    channelId,
    offsetMeters - DIRECTION_SIGNS[direction] * distanceMeters,
    direction,
  );
  return {
    mmsi: TEST_MMSI,
    lat,
    lng,
    speedKn: SPEED_200_METERS_PER_MINUTE_KN,
    courseDeg: bearingDeg,
    headingDeg: bearingDeg,
    hasMooredStatus: false,
    isClassB: false,
    receivedAtMs: getTestTimeMs(minuteOffset),
    ...overrides,
  };
}

/** The cargo ship Northern Lark at the position of `buildReport`. */
export function buildChannelVessel(options: ReportOptions): Vessel {
  const { mmsi, lat, lng, speedKn, headingDeg, receivedAtMs } =
    buildReport(options);
  const reportedAt = formatInstant(receivedAtMs);
  return buildVessel({ mmsi, lat, lng, speedKn, headingDeg, reportedAt });
}

type TrackOptions = Partial<ReportOptions & Pick<Vessel, "type">>;

/** The track of a cargo ship after `reports`, each of which extends `options`. */
export function buildTrack(
  [firstReport, ...laterReports]: [ReportOptions, ...ReportOptions[]],
  { type = "cargo", ...options }: TrackOptions = {},
): VesselTrack {
  const applyReport = (track: VesselTrack | null, report: ReportOptions) =>
    applyPositionReport(track, buildReport({ ...options, ...report }), {
      name: "Northern Lark",
      type,
    });
  return laterReports.reduce(applyReport, applyReport(null, firstReport));
}

/** A vessel that stopped at `distanceMeters` some minutes before minute 0. */
export function buildStoppedTrack(
  distanceMeters: number,
  stopMinuteCount: number,
  options: TrackOptions = {},
): VesselTrack {
  const stoppedReports = Array.from(
    { length: Math.ceil(stopMinuteCount) },
    (_, index) => ({ distanceMeters, minuteOffset: -index, speedKn: 0 }),
  ).reverse();
  return buildTrack(
    [{ distanceMeters, minuteOffset: -stopMinuteCount }, ...stoppedReports],
    options,
  );
}

/** A vessel that passed the span at `passingMinute`. */
export function buildPassedTrack(
  passingMinute: number,
  options: TrackOptions = {},
): VesselTrack {
  return buildTrack(
    [
      { distanceMeters: 100, minuteOffset: passingMinute - 0.5 },
      { distanceMeters: -100, minuteOffset: passingMinute + 0.5 },
    ],
    options,
  );
}

/** The state of `TEST_BRIDGE_ID`, open, unless `bridge` says otherwise. */
export function buildBridgeState(
  bridge: Partial<Bridge> = {},
  overrides: Partial<BridgeState> = {},
): BridgeState {
  return {
    bridge: buildBridge({ id: TEST_BRIDGE_ID, ...bridge }),
    lastRead: null,
    lastKnown: null,
    closure: null,
    reopenedAtMs: null,
    ...overrides,
  };
}

/** A closure of `TEST_BRIDGE_ID` that started 10 minutes before minute 0. */
export function buildActiveClosure(
  overrides: Partial<ActiveClosure> = {},
): ActiveClosure {
  return {
    id: "closure-1",
    bridgeId: TEST_BRIDGE_ID,
    startedAtMs: getTestTimeMs(-10),
    startPrecision: "measured",
    reason: "vessel",
    loweringStartedAtMs: null,
    vesselMmsi: null,
    ...overrides,
  };
}
