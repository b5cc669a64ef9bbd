import type { MapSize } from "@bascule/domain/map/camera";
import type { BridgeStatus } from "@bascule/domain/schemas/bridge";

import { TEXT_VARIANTS } from "@/constants/theme";

export type LabelLine = {
  name: string;
  /** Drawn before `name` when the pin does not already show it. */
  symbol: BridgeStatus | "fixed" | null;
  /** "~7 min", in the colour of its status. */
  countdown: { text: string; status: BridgeStatus } | null;
};

/** Larger labels would hide the map. The callout scales fully. */
export const LABEL_MAX_SCALE = 1.25;
export const LABEL_PADDING = { horizontal: 7, vertical: 3 };
export const LABEL_SYMBOL_SIZE = 14;
export const LABEL_GAP = 4;

/** Room for the shadow, which Android clips to the marker. */
export const LABEL_MARGIN = 2;

/** An upper bound on the mean width of a character of Inter, in ems. */
const CHARACTER_WIDTH_EM = 0.62;

/** Labels are placed before they are laid out, so their size is estimated. */
export function estimateTextSize(text: string, fontScale: number): MapSize {
  const { fontSize, lineHeight } = TEXT_VARIANTS.caption;
  const scale = Math.min(fontScale, LABEL_MAX_SCALE);
  return {
    width: Math.ceil(
      (text.length * CHARACTER_WIDTH_EM + 0.5) * fontSize * scale,
    ),
    height: Math.ceil(lineHeight * scale),
  };
}

export function estimateLabelSize(
  lines: readonly LabelLine[],
  fontScale: number,
): MapSize {
  const lineWidths = lines.map(({ name, symbol, countdown }) => {
    const text = countdown ? `${name} ${countdown.text}` : name;
    const symbolWidth = symbol ? LABEL_SYMBOL_SIZE + LABEL_GAP : 0;
    return symbolWidth + estimateTextSize(text, fontScale).width;
  });
  const textHeight = lines.length * estimateTextSize("", fontScale).height;
  return {
    width:
      Math.max(...lineWidths) + 2 * (LABEL_PADDING.horizontal + LABEL_MARGIN),
    height: textHeight + 2 * (LABEL_PADDING.vertical + LABEL_MARGIN),
  };
}
