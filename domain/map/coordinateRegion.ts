import type { MapCamera, MapSize } from "./camera";
import {
  projectCoordinates,
  unprojectPoint,
  WORLD_WIDTH_POINTS,
} from "./projection";

/** MapKit's form of a camera: a centre and the visible spans in degrees. */
export type CoordinateRegion = {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
};

export function convertCameraToRegion(
  { center, zoom }: MapCamera,
  { width, height }: MapSize,
): CoordinateRegion {
  const { x, y } = projectCoordinates(center, zoom);
  const northWest = unprojectPoint(
    { x: x - width / 2, y: y - height / 2 },
    zoom,
  );
  const southEast = unprojectPoint(
    { x: x + width / 2, y: y + height / 2 },
    zoom,
  );
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export function convertRegionToCamera(
  { latitude, longitude, longitudeDelta }: CoordinateRegion,
  { width }: MapSize,
): MapCamera {
  const worldWidth = (width * 360) / longitudeDelta;
  return {
    center: { lat: latitude, lng: longitude },
    zoom: Math.log2(worldWidth / WORLD_WIDTH_POINTS),
  };
}
