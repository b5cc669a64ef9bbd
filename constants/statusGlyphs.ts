import type { BridgeStatus } from "@bascule/domain/schemas/bridge";

/** The stroked SVG path inside each status disc, in a 32 × 32 box. */
export const STATUS_GLYPH_PATHS: Record<BridgeStatus, string> = {
  open: "M9.5 16.6l4.4 4.4 8.6-9.6",
  closing_soon: "M15.5 8.5v8.2l5.2 3.1",
  closed: "M9 16h14",
  unknown: "M12 12.4a4 4 0 1 1 6.1 3.4c-1.3.8-2.1 1.4-2.1 2.9M16 23.5v.1",
};
