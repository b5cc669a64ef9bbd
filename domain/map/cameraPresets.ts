import { CATALOG_BRIDGES } from "../catalog/bridges";
import { getDistanceMeters, sortByDistance } from "../geography/distance";
import type { Coordinates } from "../schemas/common";
import {
  fitCamera,
  fitCameraAround,
  type MapCamera,
  type MapViewport,
} from "./camera";
import { getScreenOffset } from "./projection";

export const CANAL_IDS = ["welland", "montreal"] as const;
export type CanalId = (typeof CANAL_IDS)[number];

/** From this zoom, the map shows one canal rather than the whole system. */
export const CANAL_MIN_ZOOM = 7;

/** A driver who is further from every bridge starts on the whole system. */
const NEARBY_DISTANCE_METERS = 100_000;

const DRIVER_MAX_ZOOM = 12;

/** The two Victoria spans, 360 m apart, have separate pins at this zoom. */
const BRIDGE_ZOOM = 12.5;

/** The most that a callout covers at the default text size. */
const CALLOUT_HEIGHT_FRACTION = 0.45;

export function listCanalBridges(canalId: CanalId) {
  return CATALOG_BRIDGES.filter(
    ({ channelId }) => (channelId === "welland") === (canalId === "welland"),
  );
}

function getMinDistanceMeters(
  position: Coordinates,
  bridges: readonly Coordinates[],
): number {
  return Math.min(
    ...bridges.map((bridge) => getDistanceMeters(position, bridge)),
  );
}

export function getNearestBridgeDistanceMeters(position: Coordinates): number {
  return getMinDistanceMeters(position, CATALOG_BRIDGES);
}

/** The canal within 100 km of `position`, if any. */
export function findNearbyCanal(position: Coordinates): CanalId | null {
  return (
    CANAL_IDS.find(
      (canalId) =>
        getMinDistanceMeters(position, listCanalBridges(canalId)) <=
        NEARBY_DISTANCE_METERS,
    ) ?? null
  );
}

export function findCanalInView({ center, zoom }: MapCamera): CanalId | null {
  return zoom >= CANAL_MIN_ZOOM ? findNearbyCanal(center) : null;
}

export function getSystemCamera(viewport: MapViewport): MapCamera {
  return fitCamera(CATALOG_BRIDGES, viewport);
}

export function getCanalCamera(
  canalId: CanalId,
  viewport: MapViewport,
): MapCamera {
  return fitCamera(listCanalBridges(canalId), viewport);
}

/** Centred on `position`, and wide enough for its two nearest bridges. */
export function getDriverCamera(
  position: Coordinates,
  viewport: MapViewport,
): MapCamera {
  const nearestBridges = sortByDistance(CATALOG_BRIDGES, position).slice(0, 2);
  return fitCameraAround(position, nearestBridges, viewport, DRIVER_MAX_ZOOM);
}

/** Shows `bridge` in the part of the map that its callout leaves free. */
export function getCalloutCamera(
  bridge: Coordinates,
  viewport: MapViewport,
  zoom = BRIDGE_ZOOM,
): MapCamera {
  const bottom = viewport.height * CALLOUT_HEIGHT_FRACTION;
  return fitCamera(
    [bridge],
    { ...viewport, padding: { ...viewport.padding, bottom } },
    zoom,
  );
}

export function isUnderCallout(
  bridge: Coordinates,
  { center, zoom }: MapCamera,
  { height }: MapViewport,
): boolean {
  const y = height / 2 + getScreenOffset(center, bridge, zoom).y;
  return y > height * (1 - CALLOUT_HEIGHT_FRACTION);
}
