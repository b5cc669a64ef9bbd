import type { Coordinates } from "../schemas/common";
import type { MapCamera, MapSize } from "./camera";
import { getScreenOffset, type ScreenPoint } from "./projection";

export type LabelSide = "center" | "right" | "left" | "above" | "below";

export type LabelRequest = {
  anchor: Coordinates;
  size: MapSize;
  /** The distance from `anchor` to the near edge of the label. */
  gap: number;
  /** In order of preference. */
  sides: readonly LabelSide[];
  /** An optional label is omitted rather than cut by the edge of the map. */
  isOptional: boolean;
};

/** `offset` leads from the anchor to the centre of the label. */
export type LabelPlacement = { side: LabelSide; offset: ScreenPoint };

/** A rectangle, by its centre's offset from the centre of the map. */
type Box = ScreenPoint & MapSize;

function getLabelOffset(
  { size, gap }: LabelRequest,
  side: LabelSide,
): ScreenPoint {
  const x = gap + size.width / 2;
  const y = gap + size.height / 2;
  return {
    center: { x: 0, y: 0 },
    right: { x, y: 0 },
    left: { x: -x, y: 0 },
    above: { x: 0, y: -y },
    below: { x: 0, y },
  }[side];
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function isInside(box: Box, { width, height }: MapSize): boolean {
  return (
    Math.abs(box.x) + box.width / 2 <= width / 2 &&
    Math.abs(box.y) + box.height / 2 <= height / 2
  );
}

/**
 * Positions `requests` in order of priority, and omits each label that would
 * cover a pin, a button or an earlier label. A side that is fully on screen is
 * preferred.
 */
export function positionLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  pins: readonly { anchor: Coordinates; size: MapSize }[],
  { center, zoom }: MapCamera,
  mapSize: MapSize,
  /** The bottom right corner that buttons cover. */
  controlsSize: MapSize = { width: 0, height: 0 },
): (Request & LabelPlacement)[] {
  const mapBox = { x: 0, y: 0, ...mapSize };
  const occupiedBoxes: Box[] = pins.map(({ anchor, size }) => ({
    ...getScreenOffset(center, anchor, zoom),
    ...size,
  }));
  occupiedBoxes.push({
    x: (mapSize.width - controlsSize.width) / 2,
    y: (mapSize.height - controlsSize.height) / 2,
    ...controlsSize,
  });
  return requests.flatMap((request) => {
    const { x, y } = getScreenOffset(center, request.anchor, zoom);
    const candidates = request.sides
      .map((side) => {
        const offset = getLabelOffset(request, side);
        const box = { x: x + offset.x, y: y + offset.y, ...request.size };
        return { side, offset, box };
      })
      .filter(
        ({ box }) => !occupiedBoxes.some((other) => isOverlapping(box, other)),
      );
    const candidate =
      candidates.find(({ box }) => isInside(box, mapSize)) ??
      candidates.find(
        ({ box }) => !request.isOptional || !isOverlapping(box, mapBox),
      );
    if (!candidate) return [];
    occupiedBoxes.push(candidate.box);
    return [{ ...request, side: candidate.side, offset: candidate.offset }];
  });
}
