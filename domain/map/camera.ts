import type { Coordinates } from "../schemas/common";
import { projectCoordinates, unprojectPoint } from "./projection";

export type MapCamera = { center: Coordinates; zoom: number };

export type MapSize = { width: number; height: number };

/** The size of the map, and the margins that controls and labels need. */
export type MapViewport = MapSize & {
  padding: { top: number; bottom: number; horizontal: number };
};

/** Both canals fit on the narrowest phone. */
export const MIN_ZOOM = 4.5;

/** The bundled shorelines are too coarse for a closer view. */
export const MAX_ZOOM = 13;

/** The closest camera, up to `maxZoom`, that shows all `points`. */
export function fitCamera(
  points: readonly Coordinates[],
  { width, height, padding }: MapViewport,
  maxZoom = MAX_ZOOM,
): MapCamera {
  const projectedPoints = points.map((point) => projectCoordinates(point, 0));
  const xValues = projectedPoints.map(({ x }) => x);
  const yValues = projectedPoints.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const fittedScale = Math.min(
    Math.max(1, width - 2 * padding.horizontal) / (right - left),
    Math.max(1, height - padding.top - padding.bottom) / (bottom - top),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(fittedScale)));
  const paddingShift = (padding.bottom - padding.top) / 2 / 2 ** zoom;
  const center = {
    x: (left + right) / 2,
    y: (top + bottom) / 2 + paddingShift,
  };
  return { center: unprojectPoint(center, 0), zoom };
}

/** Like `fitCamera`, with `center` in the middle of the padded viewport. */
export function fitCameraAround(
  center: Coordinates,
  points: readonly Coordinates[],
  viewport: MapViewport,
  maxZoom = MAX_ZOOM,
): MapCamera {
  const origin = projectCoordinates(center, 0);
  const mirroredPoints = points.map((point) => {
    const { x, y } = projectCoordinates(point, 0);
    return unprojectPoint({ x: 2 * origin.x - x, y: 2 * origin.y - y }, 0);
  });
  return fitCamera([center, ...points, ...mirroredPoints], viewport, maxZoom);
}

/** West, south, east, north: where the centre of the bundled basemap can be. */
export const CENTER_BOUNDS: [number, number, number, number] = [
  -81.5, 41.8, -72, 47,
];

export function isWithinCenterBounds({ lat, lng }: Coordinates): boolean {
  const [west, south, east, north] = CENTER_BOUNDS;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
