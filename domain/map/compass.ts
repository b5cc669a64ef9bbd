import type { Coordinates } from "../schemas/common";
import { getScreenOffset } from "./projection";

const COMPASS_POINTS = [
  "north",
  "northeast",
  "east",
  "southeast",
  "south",
  "southwest",
  "west",
  "northwest",
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** `bearingDeg` is clockwise from north, from 0 to 360. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  // A bearing just under 360 rounds to the index after the last.
  return COMPASS_POINTS[Math.round(bearingDeg / sectorDeg)] ?? "north";
}

/** The direction in which `to` lies from `from`. */
export function getCompassPointBetween(
  from: Coordinates,
  to: Coordinates,
): CompassPoint {
  const { x, y } = getScreenOffset(from, to, 0);
  return getCompassPoint(((Math.atan2(x, -y) * 180) / Math.PI + 360) % 360);
}
