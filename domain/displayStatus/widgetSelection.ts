/** A widget shows one bridge, by its id, or one of the two selections below. */
export type WidgetSelection = string;

export const NEAREST_SELECTION = "nearest";
export const FOLLOWS_SELECTION = "follows";

export const MAX_FOLLOWS_ROW_COUNT = 3;

/**
 * The bridges whose status changes must reload a widget, sorted. The nearest
 * bridge is left out, because it is derived from the device's location.
 */
export function listRegisteredBridgeIds(
  selections: readonly WidgetSelection[],
  followedBridgeIds: readonly string[],
): string[] {
  const bridgeIds = selections.flatMap((selection) => {
    if (selection === NEAREST_SELECTION) return [];
    return selection === FOLLOWS_SELECTION
      ? followedBridgeIds.slice(0, MAX_FOLLOWS_ROW_COUNT)
      : [selection];
  });
  return [...new Set(bridgeIds)].sort();
}
