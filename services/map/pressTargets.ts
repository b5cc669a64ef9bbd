import { getScreenOffset } from "@bascule/domain/map/projection";
import type { Coordinates } from "@bascule/domain/schemas/common";

import { MIN_TOUCH_SIZE } from "@/constants/theme";

import type { MapMarkerProps } from "./mapCanvas";

export type PressTarget = Pick<
  MapMarkerProps,
  "coordinates" | "offset" | "onPress"
>;

/** The target whose centre is nearest to `press`, within half a touch target. */
export function findPressTarget(
  targets: Iterable<PressTarget>,
  press: Coordinates,
  zoom: number,
): PressTarget | undefined {
  function getDistance({ coordinates, offset }: PressTarget): number {
    const { x, y } = getScreenOffset(press, coordinates, zoom);
    return Math.hypot(x + (offset?.x ?? 0), y + (offset?.y ?? 0));
  }
  return [...targets]
    .filter((target) => getDistance(target) <= MIN_TOUCH_SIZE / 2)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
