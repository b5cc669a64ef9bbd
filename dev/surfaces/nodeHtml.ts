import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import {
  formatClockTime,
  formatMonthDay,
  type TimeFormat,
} from "@bascule/domain/time/timeFormats";

import {
  createBox,
  escapeHtml,
  getFlexAlignment,
  renderBox,
  toPixels,
  type Axis,
  type HtmlBox,
} from "./htmlBox";
import { getChildNodes, type LayoutNode } from "./layoutNode";
import { applyModifier } from "./modifierHtml";
import { drawSymbol } from "./symbolDrawings";

const DEFAULT_SPACING_POINTS = 8;

/** What the device supplies: its clock and its clock format. */
export type RenderOptions = { nowMs: number; timeFormat: TimeFormat };

type TimerProps = {
  timerInterval?: { lower: number; upper: number };
  countsDown?: boolean;
};

/** The elapsed or remaining part of a timer's interval, and the whole. */
function measureTimer(
  { timerInterval, countsDown = true }: TimerProps,
  nowMs: number,
) {
  if (!timerInterval) return null;
  const totalMs = timerInterval.upper - timerInterval.lower;
  const elapsedMs = Math.min(Math.max(nowMs - timerInterval.lower, 0), totalMs);
  return { shownMs: countsDown ? totalMs - elapsedMs : elapsedMs, totalMs };
}

/** "7:12" or "1:07:12". */
function formatTimer(durationMs: number): string {
  const pad = (value: number) => String(value).padStart(2, "0");
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = pad(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours > 0
    ? `${hours}:${pad(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

function renderText(text: string): string {
  return `<span class="surface-text">${escapeHtml(text)}</span>`;
}

function buildTextBox(
  { props }: LayoutNode,
  { nowMs, timeFormat }: RenderOptions,
): HtmlBox {
  const timer = measureTimer(props as TimerProps, nowMs);
  // In a widget, a running timer takes all the width that it is offered.
  if (timer)
    return createBox({
      innerHtml: renderText(formatTimer(timer.shownMs)),
      fillsWidth: true,
    });
  const formatDate =
    props.dateStyle === "time" ? formatClockTime : formatMonthDay;
  const text =
    typeof props.date === "number"
      ? formatDate(props.date, timeFormat)
      : String(props.text ?? "");
  return createBox({ innerHtml: renderText(text) });
}

function buildProgressBox(
  { props }: LayoutNode,
  { nowMs }: RenderOptions,
): HtmlBox {
  const timer = measureTimer(props as TimerProps, nowMs);
  const fraction = timer
    ? timer.shownMs / timer.totalMs
    : Number(props.value ?? 0);
  return createBox({
    fillsWidth: true,
    style: { height: "4px", "border-radius": "2px", background: "#78788052" },
    innerHtml: `<div style="height:100%;width:${fraction * 100}%;border-radius:2px;background:var(--tint)"></div>`,
  });
}

function combineBoxes(boxes: HtmlBox[], axis: Axis): HtmlBox {
  return createBox({
    innerHtml: boxes.map((box) => renderBox(box, axis)).join(""),
    fillsWidth: boxes.some((box) => box.fillsWidth),
    fillsHeight: boxes.some((box) => box.fillsHeight),
  });
}

function buildChildBoxes(
  node: LayoutNode,
  axis: Axis,
  options: RenderOptions,
): HtmlBox[] {
  return getChildNodes(node).flatMap((child) =>
    child.type === "react.fragment"
      ? buildChildBoxes(child, axis, options)
      : buildBox(child, axis, options),
  );
}

function buildStackBox(
  node: LayoutNode,
  axis: Axis,
  options: RenderOptions,
): HtmlBox {
  const { horizontal, vertical } = getFlexAlignment(node.props.alignment);
  return {
    ...combineBoxes(buildChildBoxes(node, axis, options), axis),
    style: {
      display: "flex",
      "flex-direction": axis,
      "align-items": axis === "row" ? vertical : horizontal,
      gap: toPixels(node.props.spacing ?? DEFAULT_SPACING_POINTS),
    },
  };
}

function buildOverlayBox(node: LayoutNode, options: RenderOptions): HtmlBox {
  const { horizontal, vertical } = getFlexAlignment(node.props.alignment);
  const layers = buildChildBoxes(node, "row", options).map((box) => ({
    ...box,
    style: {
      ...box.style,
      "grid-area": "1/1",
      "justify-self": box.fillsWidth ? "stretch" : undefined,
    },
  }));
  return {
    ...combineBoxes(layers, "row"),
    style: {
      display: "grid",
      "grid-template": "100%/100%",
      "place-items": `${vertical} ${horizontal}`,
    },
  };
}

function buildShapeBox(
  background: string,
  cornerRadius: string | undefined,
): HtmlBox {
  return createBox({
    fillsWidth: true,
    fillsHeight: true,
    style: { background, "border-radius": cornerRadius },
  });
}

function buildViewBox(
  node: LayoutNode,
  axis: Axis,
  options: RenderOptions,
): HtmlBox {
  const { props } = node;
  const isRow = axis === "row";
  switch (node.type) {
    case "TextView":
      return buildTextBox(node, options);
    case "ProgressView":
      return buildProgressBox(node, options);
    case "HStackView":
      return buildStackBox(node, "row", options);
    case "VStackView":
    case "LinkView":
    case "react.fragment":
      return buildStackBox(node, "column", options);
    case "ZStackView":
      return buildOverlayBox(node, options);
    case "ImageView":
      return createBox({
        style: { display: "flex", "flex-shrink": 0 },
        innerHtml: drawSymbol(String(props.systemName)),
      });
    case "LabelView":
      return createBox({
        style: { display: "flex", "align-items": "center", gap: "4px" },
        innerHtml:
          drawSymbol(String(props.systemImage)) +
          renderText(String(props.title)),
      });
    case "SpacerView":
      return createBox({
        fillsWidth: isRow,
        fillsHeight: !isRow,
        style: {
          "flex-basis": toPixels(props.minLength ?? DEFAULT_SPACING_POINTS),
          "flex-shrink": 0,
        },
      });
    case "DividerView":
      return createBox({
        fillsWidth: !isRow,
        fillsHeight: isRow,
        style: { flex: "0 0 1px", background: "#78788040" },
      });
    case "AccessoryWidgetBackgroundView":
      return buildShapeBox("#FFFFFF2E", "999px");
    case "CircleView":
    case "CapsuleView":
      return buildShapeBox("currentColor", "999px");
    case "RectangleView":
    case "RoundedRectangleView":
      return buildShapeBox("currentColor", toPixels(props.cornerRadius));
    default:
      throw new Error(`No approximation for node type "${node.type}"`);
  }
}

function buildBox(
  node: LayoutNode,
  axis: Axis,
  options: RenderOptions,
): HtmlBox {
  const modifiers = node.props.modifiers ?? [];
  // In expo-widgets both TextView and UIBaseView apply a text's modifiers.
  const appliedModifiers =
    node.type === "TextView" ? [...modifiers, ...modifiers] : modifiers;
  return appliedModifiers.reduce(
    applyModifier,
    buildViewBox(node, axis, options),
  );
}

/**
 * Approximates the SwiftUI rendering of `node` with escaped HTML. Put the result
 * in a flex row, on a page from `renderSurfacePage`.
 */
export function renderNodeHtml(
  node: LayoutNode,
  options: RenderOptions,
): string {
  return renderBox(buildBox(node, "row", options), "row");
}
