import type { Coordinates } from "../schemas/common";
import type { Vessel } from "../schemas/vessel";

/** A decoded AIS position. A null field was transmitted as "not available". */
export type PositionReport = Coordinates & {
  mmsi: string;
  speedKn: number | null;
  courseDeg: number | null;
  headingDeg: number | null;
  /** The navigation status is moored, at anchor or aground. */
  hasMooredStatus: boolean;
  /** Class B transponders are carried by small craft. */
  isClassB: boolean;
  receivedAtMs: number;
};

export type VesselIdentity = Pick<Vessel, "name" | "type">;

export const UNKNOWN_IDENTITY: VesselIdentity = { name: null, type: null };

const COVERAGE_AREAS = [
  // The Welland Canal.
  { minLat: 42.7, maxLat: 43.4, minLng: -79.4, maxLng: -79.05 },
  // Montréal and Beauharnois.
  { minLat: 45.05, maxLat: 45.7, minLng: -74.35, maxLng: -73.2 },
];

export function isInCoverageArea({ lat, lng }: Coordinates): boolean {
  return COVERAGE_AREAS.some(
    ({ minLat, maxLat, minLng, maxLng }) =>
      lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng,
  );
}
