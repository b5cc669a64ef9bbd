import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { CHANNELS } from "@bascule/domain/catalog/channels";
import { FIXED_CROSSINGS } from "@bascule/domain/catalog/fixedCrossings";
import {
  projectCoordinates,
  unprojectPoint,
  type ScreenPoint as Point,
} from "@bascule/domain/map/projection";
import type { Coordinates } from "@bascule/domain/schemas/common";

export type RoadKind = "freeway" | "road" | "rail";
export type Road = { kind: RoadKind; points: Coordinates[] };

type Segment = { kind: RoadKind; start: Point; end: Point };
type Crossing = { kind: RoadKind; center: Point; normal: Point };

/** At this zoom, one unit is within 10% of a metre on both canals. */
const METRE_ZOOM = 15.78;
const MAX_MISALIGNMENT_METERS = 350;
const MAX_CONNECTION_METERS = 2600;
const STUB_METERS = 400;
const RAIL_METERS = 1800;
/** The cosine of the sharpest turn from a crossing onto its connection. */
const MIN_CONNECTION_ALIGNMENT = 0.7;
const FREEWAY_ROUTE_PATTERN = /^(QEW|A-\d+)$/;

const project = (point: Coordinates) => projectCoordinates(point, METRE_ZOOM);
const subtract = (a: Point, b: Point) => ({ x: a.x - b.x, y: a.y - b.y });
const getDotProduct = (a: Point, b: Point) => a.x * b.x + a.y * b.y;
const getDistance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

function getDirection(from: Point, to: Point): Point {
  const length = getDistance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

function movePoint(point: Point, direction: Point, meters: number): Point {
  return {
    x: point.x + direction.x * meters,
    y: point.y + direction.y * meters,
  };
}

function findClosestPoint(point: Point, { start, end }: Segment): Point {
  const direction = getDirection(start, end);
  const meters = getDotProduct(subtract(point, start), direction);
  const length = getDistance(start, end);
  return movePoint(start, direction, Math.max(0, Math.min(length, meters)));
}

function sortByProximity(segments: Segment[], point: Point): Segment[] {
  const measure = (segment: Segment) =>
    getDistance(point, findClosestPoint(point, segment));
  return segments
    .filter((segment) => measure(segment) <= MAX_CONNECTION_METERS)
    .sort((first, second) => measure(first) - measure(second));
}

function splitIntoSegments({ kind, points }: Road): Segment[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    return next ? [{ kind, start: project(point), end: project(next) }] : [];
  });
}

const CHANNEL_SEGMENTS = CHANNELS.flatMap(({ upboundWaypoints }) =>
  splitIntoSegments({ kind: "road", points: upboundWaypoints }),
);

/** The unit vector across the channel at `point`. */
function getChannelNormal(point: Point): Point {
  const [segment] = sortByProximity(CHANNEL_SEGMENTS, point);
  if (!segment) throw new Error(`No channel near ${JSON.stringify(point)}`);
  const { x, y } = getDirection(segment.start, segment.end);
  return { x: -y, y: x };
}

function buildCrossing(kind: RoadKind, span: Coordinates): Crossing {
  const center = project(span);
  return { kind, center, normal: getChannelNormal(center) };
}

/** Fixed crossings come first, so that the skyway takes the freeway. */
function listCrossings(): Crossing[] {
  return [
    ...FIXED_CROSSINGS.map((crossing) =>
      buildCrossing(
        FREEWAY_ROUTE_PATTERN.test(crossing.route) ? "freeway" : "road",
        crossing,
      ),
    ),
    ...CATALOG_BRIDGES.map((bridge) =>
      buildCrossing(bridge.traffic === "rail_only" ? "rail" : "road", bridge),
    ),
  ];
}

/** The source data's own, misaligned version of `crossing`. */
function findSourceSegment(
  { kind, center, normal }: Crossing,
  segments: Segment[],
) {
  const getSide = (point: Point) =>
    Math.sign(getDotProduct(subtract(point, center), normal));
  return sortByProximity(segments, center).find(
    (segment) =>
      segment.kind === kind &&
      getSide(segment.start) !== getSide(segment.end) &&
      getDistance(center, findClosestPoint(center, segment)) <=
        MAX_MISALIGNMENT_METERS,
  );
}

/** The nearest road in `direction` from `center`, or the end of a short stub. */
function findConnection(
  center: Point,
  direction: Point,
  segments: Segment[],
): Point {
  const stubEnd = movePoint(center, direction, STUB_METERS);
  const connection = sortByProximity(segments, stubEnd)
    .map((segment) => findClosestPoint(stubEnd, segment))
    .find(
      (point) =>
        getDotProduct(getDirection(center, point), direction) >=
        MIN_CONNECTION_ALIGNMENT,
    );
  return connection ?? stubEnd;
}

function buildRoad(kind: RoadKind, points: Point[]): Road {
  return {
    kind,
    points: points.map((point) => unprojectPoint(point, METRE_ZOOM)),
  };
}

/** The road of a crossing that the source data lacks. */
function buildMissingRoad(
  { kind, center, normal }: Crossing,
  segments: Segment[],
): Road {
  const findEnd = (direction: Point) =>
    kind === "rail"
      ? movePoint(center, direction, RAIL_METERS)
      : findConnection(center, direction, segments);
  const opposite = { x: -normal.x, y: -normal.y };
  return buildRoad(kind, [findEnd(normal), center, findEnd(opposite)]);
}

/**
 * Gives each crossing a road through its exact position. That road replaces
 * the segment of `roads` that crosses the channel there, if there is one.
 * `nearbyRoads` are the remaining segments around a crossing.
 */
export function alignRoadsWithCrossings(roads: Road[]) {
  const crossings = listCrossings();
  const crossingRoads: Road[] = [];
  let segments = roads.flatMap(splitIntoSegments);
  for (const crossing of crossings) {
    const source = findSourceSegment(crossing, segments);
    segments = segments.filter((segment) => segment !== source);
    crossingRoads.push(
      source
        ? buildRoad(source.kind, [source.start, crossing.center, source.end])
        : buildMissingRoad(crossing, [
            ...segments,
            ...crossingRoads.flatMap(splitIntoSegments),
          ]),
    );
  }
  const nearbySegments = new Set(
    crossings.flatMap(({ center }) => sortByProximity(segments, center)),
  );
  const convertToRoad = ({ kind, start, end }: Segment) =>
    buildRoad(kind, [start, end]);
  return {
    crossingRoads,
    nearbyRoads: [...nearbySegments].map(convertToRoad),
    otherRoads: segments
      .filter((segment) => !nearbySegments.has(segment))
      .map(convertToRoad),
  };
}
