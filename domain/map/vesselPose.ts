import type { Vessel } from "../schemas/vessel";

export type VesselPose = Pick<Vessel, "lat" | "lng" | "headingDeg">;

function interpolateHeading(
  fromDeg: number | null,
  toDeg: number | null,
  fraction: number,
): number | null {
  if (fromDeg === null || toDeg === null) return toDeg;
  const shortestTurnDeg = ((toDeg - fromDeg + 540) % 360) - 180;
  return (fromDeg + shortestTurnDeg * fraction + 360) % 360;
}

/** The pose at `fraction` (0 to 1) of the way from `from` to `to`. */
export function interpolatePose(
  from: VesselPose,
  to: VesselPose,
  fraction: number,
): VesselPose {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
    headingDeg: interpolateHeading(from.headingDeg, to.headingDeg, fraction),
  };
}
