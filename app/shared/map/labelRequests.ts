import type {
  LabelRequest,
  LabelSide,
} from "@bascule/domain/map/labelPlacement";
import { listToponyms, type Toponym } from "@bascule/domain/map/toponyms";
import type { Coordinates, Locale } from "@bascule/domain/schemas/common";
import type { FixedCrossing } from "@bascule/domain/schemas/referenceData";
import {
  findChannelPosition,
  getCourseDirection,
} from "@bascule/domain/vessels/channelGeometry";

import { PIN_DIAMETER } from "@/components/BridgePin";
import {
  estimateLabelSize,
  estimateTextSize,
  type LabelLine,
} from "@/components/MapLabel/labelSize";

import type { Pin } from "./bridgePins";

type LabelContent =
  | { kind: "crossing"; lines: LabelLine[]; pin: Pin | null }
  | { kind: Toponym["kind"]; name: string };

export type MarkerLabel = LabelRequest & LabelContent & { key: string };

const FIXED_CROSSING_MIN_ZOOM = 10;
const PIN_LABEL_GAP = PIN_DIAMETER / 2 + 5;
const TOPONYM_LABEL_GAP = 12;
const EAST_DEG = 90;

/** Beside the channel, where the label covers no ship. */
function listSides(anchor: Coordinates): LabelSide[] {
  const position = findChannelPosition(anchor);
  const runsEastWest =
    position !== null && getCourseDirection(position, EAST_DEG) !== null;
  return runsEastWest
    ? ["below", "above", "right", "left"]
    : ["right", "left", "below", "above"];
}

function buildCrossingLabel(
  key: string,
  anchor: Coordinates,
  lines: LabelLine[],
  fontScale: number,
) {
  return {
    kind: "crossing" as const,
    key,
    anchor,
    lines,
    size: estimateLabelSize(lines, fontScale),
    gap: PIN_LABEL_GAP,
    sides: listSides(anchor),
  };
}

export function listPinLabels(
  pins: readonly Pin[],
  fontScale: number,
): MarkerLabel[] {
  return pins.map((pin) => ({
    ...buildCrossingLabel(pin.key, pin, pin.lines, fontScale),
    pin,
    isOptional: false,
  }));
}

export function listFixedCrossingLabels(
  crossings: readonly FixedCrossing[],
  zoom: number,
  locale: Locale,
  fontScale: number,
): MarkerLabel[] {
  if (zoom < FIXED_CROSSING_MIN_ZOOM) return [];
  return crossings.map((crossing) => {
    const line: LabelLine = {
      name: crossing.names[locale],
      symbol: "fixed",
      countdown: null,
    };
    return {
      ...buildCrossingLabel(crossing.id, crossing, [line], fontScale),
      pin: null,
      isOptional: true,
    };
  });
}

export function listToponymLabels(
  zoom: number,
  locale: Locale,
  fontScale: number,
): MarkerLabel[] {
  return listToponyms(zoom).map((toponym) => ({
    kind: toponym.kind,
    key: toponym.names.en,
    anchor: toponym,
    name: toponym.names[locale],
    size: estimateTextSize(toponym.names[locale], fontScale),
    gap: TOPONYM_LABEL_GAP,
    isOptional: true,
    sides: ["center", "left", "above", "below"],
  }));
}
