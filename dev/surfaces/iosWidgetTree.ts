import type { WidgetContent } from "@bascule/domain/displayStatus/widgetContent";

import type { LayoutNode } from "./layoutNode";
import { loadLayout } from "./layoutRuntime";

export type IosWidgetEnvironment = {
  widgetFamily:
    | "systemSmall"
    | "systemMedium"
    | "accessoryCircular"
    | "accessoryRectangular"
    | "accessoryInline";
  colorScheme?: "light" | "dark";
  widgetRenderingMode?: "fullColor" | "accented" | "vibrant";
};

const layoutsByName = new Map<
  string,
  ReturnType<typeof loadLayout<LayoutNode>>
>();

/** Runs the layout that LayoutView.swift chooses for the family, in the extension's runtime. */
export function renderIosWidget(
  content: WidgetContent,
  environment: IosWidgetEnvironment,
): LayoutNode {
  const isHomeScreen = environment.widgetFamily.startsWith("system");
  const name = isHomeScreen ? "HomeScreenWidget" : "LockScreenWidget";
  const layout =
    layoutsByName.get(name) ?? loadLayout(`widgets/${name}.tsx`, name);
  layoutsByName.set(name, layout);
  const widgetRenderingMode = isHomeScreen ? "fullColor" : "vibrant";
  return layout(content, {
    colorScheme: "light",
    widgetRenderingMode,
    ...environment,
  });
}
