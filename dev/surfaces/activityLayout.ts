import type { LayoutNode } from "./layoutNode";
import { loadLayout } from "./layoutRuntime";

export const ACTIVITY_REGIONS = [
  "banner",
  "bannerSmall",
  "compactLeading",
  "compactTrailing",
  "minimal",
  "expandedLeading",
  "expandedTrailing",
  "expandedBottom",
] as const;

export type ActivityTrees = Record<
  (typeof ACTIVITY_REGIONS)[number],
  LayoutNode
>;

let renderLayout: ReturnType<typeof loadLayout<ActivityTrees>> | undefined;

/** Runs the real layout on `props`, the JSON text in ActivityKit's content state. */
export function renderActivityTrees(
  props: string,
  isStale = false,
): ActivityTrees {
  renderLayout ??= loadLayout<ActivityTrees>(
    "widgets/ClosureActivity.tsx",
    "ClosureActivity",
  );
  return renderLayout(JSON.parse(props), { colorScheme: "light", isStale });
}
