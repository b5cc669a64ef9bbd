import { REFERENCE_DATA } from "@bascule/domain/catalog/referenceData";
import { PALETTES } from "@bascule/domain/display/palette";
import { convertToRadians } from "@bascule/domain/geography/distance";
import type { Coordinates } from "@bascule/domain/schemas/common";

import type { CarRow } from "./carContent";

/** The part of a 480 × 288 screen that the list leaves free for pins. */
const PIN_AREA = { centerX: 384, centerY: 152, width: 130, height: 190 };
/** The map frames the rows that the list shows without scrolling. */
const FRAMED_ROW_COUNT = 3;
const MIN_SPAN_DEGREES = 0.01;

type Project = (point: Coordinates) => string;

function getExtent(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    center: (min + max) / 2,
    span: Math.max(max - min, MIN_SPAN_DEGREES),
  };
}

/** Returns a function that gives the "x,y" of a point, with all `points` in `PIN_AREA`. */
function createProjection(points: Coordinates[]): Project {
  const lat = getExtent(points.map((point) => point.lat));
  const lng = getExtent(points.map((point) => point.lng));
  const longitudeScale = Math.cos(convertToRadians(lat.center));
  const scale = Math.min(
    PIN_AREA.width / (lng.span * longitudeScale),
    PIN_AREA.height / lat.span,
  );
  return (point) =>
    [
      PIN_AREA.centerX + (point.lng - lng.center) * longitudeScale * scale,
      PIN_AREA.centerY - (point.lat - lat.center) * scale,
    ]
      .map((value) => value.toFixed(1))
      .join();
}

/** A sketch of the map that the car draws: the canal, the car and a pin for each row. */
export function renderCarMap(
  rows: CarRow[],
  position: Coordinates | null,
  renderPin: (row: CarRow) => string,
): string {
  const points = [
    ...rows.slice(0, FRAMED_ROW_COUNT),
    ...(position ? [position] : []),
  ];
  if (points.length === 0) return `<svg class="car-map"></svg>`;
  const project = createProjection(points);
  const canals = REFERENCE_DATA.channels.map(
    ({ upboundWaypoints }) =>
      `<polyline points="${upboundWaypoints.map(project).join(" ")}"/>`,
  );
  const car = position
    ? `<circle transform="translate(${project(position)})" r="6" fill="#3D8BFF" stroke="#FFF" stroke-width="2"/>`
    : "";
  const pins = rows.map(
    (row) =>
      `<g transform="translate(${project(row)})"><circle r="11" fill="${PALETTES.dark.background}"/>` +
      `<foreignObject x="-12" y="-12" width="24" height="24">${renderPin(row)}</foreignObject></g>`,
  );
  return `<svg class="car-map">${canals.join("")}${car}${pins.reverse().join("")}</svg>`;
}
