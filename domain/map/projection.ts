import { convertToRadians } from "../geography/distance";
import type { Coordinates } from "../schemas/common";

/** A position or an offset in screen points. `y` grows southward. */
export type ScreenPoint = { x: number; y: number };

/** The width of the world at zoom 0, as in MapLibre. Each level doubles it. */
export const WORLD_WIDTH_POINTS = 512;

/** The Web Mercator position of `coordinates` on the world map at `zoom`. */
export function projectCoordinates(
  { lat, lng }: Coordinates,
  zoom: number,
): ScreenPoint {
  const worldWidth = WORLD_WIDTH_POINTS * 2 ** zoom;
  const northing = Math.asinh(Math.tan(convertToRadians(lat)));
  return {
    x: (lng / 360 + 0.5) * worldWidth,
    y: (0.5 - northing / (2 * Math.PI)) * worldWidth,
  };
}

/** The inverse of `projectCoordinates`. */
export function unprojectPoint(
  { x, y }: ScreenPoint,
  zoom: number,
): Coordinates {
  const worldWidth = WORLD_WIDTH_POINTS * 2 ** zoom;
  const northing = (0.5 - y / worldWidth) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(northing)) * 180) / Math.PI,
    lng: (x / worldWidth - 0.5) * 360,
  };
}

/** The offset from `from` to `to` on the screen at `zoom`. */
export function getScreenOffset(
  from: Coordinates,
  to: Coordinates,
  zoom: number,
): ScreenPoint {
  const start = projectCoordinates(from, zoom);
  const end = projectCoordinates(to, zoom);
  return { x: end.x - start.x, y: end.y - start.y };
}
