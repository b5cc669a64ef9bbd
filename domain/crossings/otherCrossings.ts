import { getCauseMmsi } from "../display/causeVessel";
import { getVisibleStatus } from "../display/freshness";
import { getDistanceMeters } from "../geography/distance";
import type { Bridge, BridgeStatus } from "../schemas/bridge";
import type { Coordinates } from "../schemas/common";
import type { ReferenceData } from "../schemas/referenceData";

export type OtherCrossing = Coordinates & {
  id: string;
  names: Bridge["names"];
  /** The visible status of a lift bridge, or `fixed` for one that never lifts. */
  status: BridgeStatus | "fixed";
  /** The straight-line distance from the bridge that the driver cannot cross. */
  distanceMeters: number;
  /** The cause vessel also closes this bridge, or reaches it next. */
  hasSameVessel: boolean;
};

export type OtherCrossingsQuery = {
  bridge: Bridge;
  bridges: readonly Bridge[];
  referenceData: ReferenceData;
  /** The next other bridge ahead of the cause vessel, when it is known. */
  nextBridgeId: string | null;
  nowMs: number;
};

/** An unknown bridge can be closed, so it follows every known way across. */
const STATUS_RANKS: Record<OtherCrossing["status"], number> = {
  open: 0,
  fixed: 0,
  closing_soon: 1,
  unknown: 2,
  closed: 3,
};

function findCrossing(
  crossingId: string,
  { bridge, bridges, referenceData, nextBridgeId, nowMs }: OtherCrossingsQuery,
): OtherCrossing | null {
  const isCrossing = ({ id }: { id: string }) => id === crossingId;
  const liftBridge = bridges.find(isCrossing);
  const crossing = liftBridge ?? referenceData.fixedCrossings.find(isCrossing);
  const traffic = referenceData.bridges.find(isCrossing)?.traffic;
  if (!crossing || traffic === "rail_only") return null;
  const causeMmsi = getCauseMmsi(bridge, nowMs);
  const hasSameCause =
    causeMmsi !== null && causeMmsi === liftBridge?.causeVesselMmsi;
  return {
    id: crossingId,
    names: crossing.names,
    lat: crossing.lat,
    lng: crossing.lng,
    status: liftBridge ? getVisibleStatus(liftBridge, nowMs) : "fixed",
    distanceMeters: getDistanceMeters(bridge, crossing),
    hasSameVessel: hasSameCause || crossingId === nextBridgeId,
  };
}

function compareCrossings(first: OtherCrossing, second: OtherCrossing): number {
  return (
    STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
    Number(first.hasSameVessel) - Number(second.hasSameVessel) ||
    first.distanceMeters - second.distanceMeters
  );
}

/** The alternatives to `query.bridge`, the best way across first. */
export function rankOtherCrossings(
  query: OtherCrossingsQuery,
): OtherCrossing[] {
  const reference = query.referenceData.bridges.find(
    ({ id }) => id === query.bridge.id,
  );
  return (reference?.alternativeIds ?? [])
    .flatMap((crossingId) => findCrossing(crossingId, query) ?? [])
    .sort(compareCrossings);
}
