import {
  getFlexAlignment,
  toPixels,
  wrapBox,
  type CssStyle,
  type HtmlBox,
} from "./htmlBox";
import type { LayoutModifier } from "./layoutNode";

const DEFAULT_PADDING_POINTS = 16;
const FONT_WEIGHTS: Record<string, number> = {
  regular: 400,
  medium: 500,
  semibold: 600,
  bold: 700,
  heavy: 700,
};

/** Apple's sizes at the default Dynamic Type setting. */
const TEXT_STYLE_POINTS: Record<string, number> = {
  largeTitle: 34,
  title: 28,
  title2: 22,
  title3: 20,
  headline: 17,
  body: 17,
  callout: 16,
  subheadline: 15,
  footnote: 13,
  caption: 12,
  caption2: 11,
};

const SECONDARY_COLOR = "color-mix(in srgb, currentColor 65%, transparent)";

/** The CSS colour of a SwiftUI shape style. A gradient gives its first colour. */
function getCssColor(shapeStyle: unknown): string | undefined {
  const { color, colors, hierarchical } = Object(shapeStyle);
  const name: unknown = color ?? colors?.[0] ?? hierarchical;
  if (typeof name !== "string" || name === "primary") return undefined;
  if (name === "clear") return "transparent";
  return name === "secondary" || name === "tertiary" ? SECONDARY_COLOR : name;
}

function getCornerRadius({
  shape,
  cornerRadius,
}: LayoutModifier): string | undefined {
  return shape === "circle" || shape === "capsule"
    ? "999px"
    : toPixels(cornerRadius);
}

/** The inherited text properties, of which the innermost value wins. */
function getInheritedStyle(modifier: LayoutModifier): CssStyle {
  switch (modifier.$type) {
    case "font":
      return {
        "font-size": toPixels(
          TEXT_STYLE_POINTS[String(modifier.textStyle)] ?? modifier.size,
        ),
        "font-weight": FONT_WEIGHTS[String(modifier.weight ?? "regular")],
      };
    case "bold":
      return { "font-weight": FONT_WEIGHTS.bold };
    case "foregroundStyle":
      return { color: getCssColor(modifier.style) };
    case "tint":
      return { "--tint": getCssColor(modifier.tint) };
    case "monospacedDigit":
      return { "font-variant-numeric": "tabular-nums" };
    case "multilineTextAlignment":
      return {
        "text-align": getFlexAlignment(modifier.alignment).horizontal.replace(
          "flex-",
          "",
        ),
      };
    case "lineLimit":
      return {
        "--line-limit": Number(modifier.limit),
        "--word-wrap": modifier.limit === 1 ? "nowrap" : "wrap",
      };
    case "minimumScaleFactor":
      return { "--minimum-scale": Number(modifier.factor) };
    default:
      return {};
  }
}

function applyFrame(box: HtmlBox, frame: LayoutModifier): HtmlBox {
  const { horizontal, vertical } = getFlexAlignment(frame.alignment);
  const alignment = { "justify-content": horizontal, "align-items": vertical };
  // As in @expo/ui's FrameModifier, a fixed size disables the other parameters.
  if (frame.width !== undefined || frame.height !== undefined) {
    const hasWidth = frame.width !== undefined;
    const size = {
      width: toPixels(frame.width),
      height: toPixels(frame.height),
    };
    return {
      ...wrapBox(box, {
        ...alignment,
        ...size,
        "flex-shrink": hasWidth ? 0 : undefined,
      }),
      fillsWidth: box.fillsWidth && !hasWidth,
      fillsHeight: box.fillsHeight && frame.height === undefined,
    };
  }
  const getLimit = (value: unknown) =>
    value === Number.MAX_VALUE ? undefined : toPixels(value);
  return {
    ...wrapBox(box, {
      ...alignment,
      "min-width": toPixels(frame.minWidth) ?? 0,
      "min-height": toPixels(frame.minHeight),
      "max-width": getLimit(frame.maxWidth) ?? "100%",
      "max-height": getLimit(frame.maxHeight),
    }),
    fillsWidth: box.fillsWidth || frame.maxWidth === Number.MAX_VALUE,
    fillsHeight: box.fillsHeight || frame.maxHeight === Number.MAX_VALUE,
  };
}

function getPadding(padding: LayoutModifier): string {
  const { all, horizontal, vertical, top, trailing, bottom, leading } = padding;
  const edges = [
    top ?? vertical,
    trailing ?? horizontal,
    bottom ?? vertical,
    leading ?? horizontal,
  ].map((edge) => edge ?? all);
  const isDefault = edges.every((edge) => edge === undefined);
  return edges
    .map((edge) =>
      toPixels(
        isDefault || edge === "default" ? DEFAULT_PADDING_POINTS : (edge ?? 0),
      ),
    )
    .join(" ");
}

/** A modifier without a visible effect, or without an approximation, returns `box`. */
export function applyModifier(box: HtmlBox, modifier: LayoutModifier): HtmlBox {
  switch (modifier.$type) {
    case "frame":
      return applyFrame(box, modifier);
    case "padding":
      return wrapBox(box, { padding: getPadding(modifier) });
    case "opacity":
      return wrapBox(box, { opacity: Number(modifier.value) });
    case "background":
      return wrapBox(box, {
        background: getCssColor(modifier.style),
        "border-radius": getCornerRadius(modifier),
      });
    case "clipShape":
      return wrapBox(box, {
        overflow: "hidden",
        "border-radius": getCornerRadius(modifier),
      });
    case "scaleEffect":
      return wrapBox(box, { scale: `${modifier.x} ${modifier.y}` });
    case "fixedSize":
    case "layoutPriority":
      return { ...box, style: { ...box.style, "flex-shrink": 0 } };
    default:
      return {
        ...box,
        style: { ...getInheritedStyle(modifier), ...box.style },
      };
  }
}

/** The colour that the root of a widget or an activity asks the system to draw behind it. */
export function getSurfaceBackground(
  modifiers: LayoutModifier[],
): string | undefined {
  const modifier = modifiers.find(
    ({ $type }) =>
      $type === "containerBackground" || $type === "activityBackgroundTint",
  );
  return modifier && getCssColor(modifier.style ?? modifier);
}
