import { createRequire } from "node:module";
import path from "node:path";

import type { Appearance } from "@bascule/domain/display/palette";
import type { AndroidWidgetContent } from "@bascule/domain/displayStatus/androidWidgetContent";
import { buildSync } from "esbuild";
import type {
  FlexWidgetStyle,
  TextWidgetStyle,
} from "react-native-android-widget";

import type * as AndroidLayouts from "@/widgets/android/renderAndroidWidget";

import { escapeHtml, toPixels, type CssStyle } from "./htmlBox";

type WidgetProps = {
  style?: FlexWidgetStyle & TextWidgetStyle;
  children?: unknown;
  text?: string;
  svg?: string;
  maxLines?: number;
};

/** The library marks its primitive views with `__name__`. */
type WidgetElement = {
  type: ((props: WidgetProps) => WidgetElement) & { __name__?: string };
  props: WidgetProps;
};

/** Android shrinks text without a limit; below this it would be unreadable. */
const MIN_TEXT_SCALE = 0.6;

let layouts: typeof AndroidLayouts | undefined;

/** Bundles the layouts, because Node cannot load React Native, which the library imports. */
function loadLayouts(): typeof AndroidLayouts {
  const { outputFiles } = buildSync({
    entryPoints: [
      path.join(__dirname, "../../widgets/android/renderAndroidWidget.tsx"),
    ],
    bundle: true,
    write: false,
    format: "cjs",
    jsx: "automatic",
    platform: "node",
    external: ["react", "react-native"],
  });
  const bundleModule = { exports: {} };
  const requireModule = (name: string) =>
    createRequire(__filename)(
      name === "react-native" ? "react-native-web" : name,
    );
  new Function("module", "require", outputFiles[0]?.text ?? "")(
    bundleModule,
    requireModule,
  );
  return bundleModule.exports as typeof AndroidLayouts;
}

function getLength(size: FlexWidgetStyle["width"]): string | undefined {
  return size === "match_parent" ? "100%" : toPixels(size);
}

function getCssStyle({ style = {}, maxLines }: WidgetProps): CssStyle {
  return {
    display: "flex",
    "flex-direction": style.flexDirection ?? "column",
    "align-items": style.alignItems,
    "justify-content": style.justifyContent,
    flex: style.flex ?? "none",
    gap: toPixels(style.flexGap),
    width: getLength(style.width),
    height: getLength(style.height),
    "padding-inline": toPixels(style.paddingHorizontal ?? style.padding),
    "padding-block": toPixels(style.paddingVertical ?? style.padding),
    "margin-bottom": toPixels(style.marginBottom),
    "border-radius": toPixels(style.borderRadius),
    background: style.backgroundColor,
    color: style.color,
    "font-size": toPixels(style.fontSize),
    "font-weight": style.fontWeight,
    "text-align": style.textAlign,
    "line-height": 1.3,
    "--line-limit": maxLines,
    "--word-wrap": maxLines === 1 ? "nowrap" : "wrap",
    "--minimum-scale": style.adjustsFontSizeToFit ? MIN_TEXT_SCALE : 1,
  };
}

function renderElement({ type, props }: WidgetElement): string {
  if (type.__name__ === undefined) return renderElement(type(props));
  const children = [props.children].flat(2).filter(Boolean) as WidgetElement[];
  const textHtml =
    props.text && `<span class="surface-text">${escapeHtml(props.text)}</span>`;
  const declarations = Object.entries(getCssStyle(props))
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}:${value}`);
  const innerHtml =
    textHtml ?? props.svg ?? children.map(renderElement).join("");
  return `<div style="${escapeHtml(declarations.join(";"))}">${innerHtml}</div>`;
}

/** Approximates the Android widget's views with HTML that fills its parent. */
export function renderAndroidWidgetHtml(
  content: AndroidWidgetContent,
  size: AndroidLayouts.WidgetSize,
  appearance: Appearance,
): string {
  layouts ??= loadLayouts();
  return renderElement(layouts.renderAndroidWidget(content, size)[appearance]);
}
