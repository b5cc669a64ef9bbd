import type { Coordinates } from "../schemas/common";

const EARTH_RADIUS_METERS = 6_371_000;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(from.lat)) *
    Math.cos(convertToRadians(to.lat)) *
    Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return (
    2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + longitudeTerm))
  );
}

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point[] {
  return [...points].sort(
    (first, second) =>
      getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
  );
}
