import type { Appearance } from "@bascule/domain/display/palette";
import {
  buildAndroidWidgetContent,
  type AndroidWidgetContent,
} from "@bascule/domain/displayStatus/androidWidgetContent";
import type { DisplayStatus } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { WidgetSource } from "@bascule/domain/displayStatus/widgetContent";
import {
  FOLLOWS_SELECTION,
  type WidgetSelection,
} from "@bascule/domain/displayStatus/widgetSelection";
import type { Locale } from "@bascule/domain/schemas/common";
import {
  getSeawayTimeFormat,
  type TimeFormat,
} from "@bascule/domain/time/timeFormats";

import type { WidgetSize } from "@/widgets/android/renderAndroidWidget";

import { TEST_NOW_MS } from "../builders/domainBuilders";
import { renderAndroidWidgetHtml } from "./androidWidgetHtml";
import { renderIosWidget, type IosWidgetEnvironment } from "./iosWidgetTree";
import {
  renderFigure,
  renderSection,
  renderSurface,
  renderSurfaceFrame,
  renderSurfacePage,
  type SurfaceFrame,
} from "./surfacePage";
import {
  BRIDGE_STATES,
  buildStateSource,
  FOLLOWS_STATES,
  type WidgetState,
} from "./widgetStates";

/** The iOS layouts ignore the Android content's additional field. */
type RenderWidget = (content: AndroidWidgetContent) => string;

const WALLPAPER_COLOR = "#31505A";

/** The sizes on a 393-point iPhone. */
const IOS_FRAMES: Record<IosWidgetEnvironment["widgetFamily"], SurfaceFrame> = {
  systemSmall: { width: 158, height: 158, cornerRadius: 22, padding: 16 },
  systemMedium: { width: 338, height: 158, cornerRadius: 22 },
  accessoryCircular: { width: 72, height: 72, cornerRadius: 36 },
  accessoryRectangular: { width: 160, height: 72, cornerRadius: 0 },
  accessoryInline: { width: 240, height: 26, cornerRadius: 0 },
};

/** Typical launcher cells. */
export const ANDROID_SIZES = {
  "2 × 2": { width: 164, height: 164 },
  "2 × 1": { width: 164, height: 64 },
  "4 × 1": { width: 340, height: 64 },
  "4 × 2": { width: 340, height: 164 },
};

/** The layouts receive formatted times, so these options have no effect. */
const UNUSED_TIME_FORMAT: TimeFormat = getSeawayTimeFormat("en");

function createIosRenderer(environment: IosWidgetEnvironment): RenderWidget {
  const isSingleTint =
    environment.widgetRenderingMode === "accented" ||
    environment.widgetFamily.startsWith("accessory");
  const frame = {
    ...IOS_FRAMES[environment.widgetFamily],
    background: isSingleTint ? WALLPAPER_COLOR : undefined,
  };
  return (content) =>
    renderSurface(renderIosWidget(content, environment), frame, {
      nowMs: TEST_NOW_MS,
      timeFormat: UNUSED_TIME_FORMAT,
    });
}

export function createAndroidRenderer(
  size: WidgetSize,
  appearance: Appearance,
): RenderWidget {
  return (content) =>
    renderSurfaceFrame(renderAndroidWidgetHtml(content, size, appearance), {
      ...size,
      cornerRadius: 0,
      background: "none",
    });
}

function renderLockScreen(content: AndroidWidgetContent): string {
  const [inline, rectangular, circular] = (
    ["accessoryInline", "accessoryRectangular", "accessoryCircular"] as const
  ).map((widgetFamily) => createIosRenderer({ widgetFamily })(content));
  const style = `display:flex;flex-wrap:wrap;gap:4px 8px;width:240px;padding:8px 14px 12px;border-radius:22px;background:${WALLPAPER_COLOR}`;
  return `<div style="${style}">${inline}${rectangular}${circular}</div>`;
}

function listIosViews(
  widgetFamily: "systemSmall" | "systemMedium",
  title: string,
): [string, RenderWidget][] {
  return [
    [`${title}, light`, createIosRenderer({ widgetFamily })],
    [
      `${title}, dark`,
      createIosRenderer({ widgetFamily, colorScheme: "dark" }),
    ],
    [
      `${title}, single tint`,
      createIosRenderer({ widgetFamily, widgetRenderingMode: "accented" }),
    ],
  ];
}

function getAndroidView(
  sizeName: keyof typeof ANDROID_SIZES,
  appearance: Appearance,
): [string, RenderWidget] {
  return [
    `Android ${sizeName}, ${appearance}`,
    createAndroidRenderer(ANDROID_SIZES[sizeName], appearance),
  ];
}

const BRIDGE_VIEWS: [string, RenderWidget][] = [
  ...listIosViews("systemSmall", "iOS small"),
  ["iOS Lock Screen", renderLockScreen],
  getAndroidView("2 × 2", "light"),
  getAndroidView("2 × 1", "dark"),
  getAndroidView("4 × 1", "light"),
];

const FOLLOWS_VIEWS: [string, RenderWidget][] = [
  ...listIosViews("systemMedium", "iOS medium"),
  getAndroidView("4 × 2", "dark"),
  getAndroidView("2 × 2", "light"),
];

function renderStateSections(
  states: WidgetState[],
  views: [string, RenderWidget][],
  locale: Locale,
): string[] {
  const contents = states.map((state) => ({
    name: state.name,
    content: buildAndroidWidgetContent(
      buildStateSource(state, locale),
      state.selection,
      TEST_NOW_MS,
    ),
  }));
  return views.map(([heading, render]) =>
    renderSection(
      heading,
      contents.map(({ name, content }) => renderFigure(name, render(content))),
    ),
  );
}

/** An HTML page with every state of every widget. */
export function renderWidgetGallery(locale: Locale): string {
  const sections = [
    ...renderStateSections(BRIDGE_STATES, BRIDGE_VIEWS, locale),
    ...renderStateSections(FOLLOWS_STATES, FOLLOWS_VIEWS, locale),
  ];
  return renderSurfacePage(`Widgets (${locale})`, sections.join(""));
}

export type WidgetPreviewOptions = Partial<WidgetSource["settings"]> & {
  /** Bridge ids, "nearest" or "follows". */
  selections: readonly WidgetSelection[];
  nowMs: number;
};

/** An HTML page with one widget of each form for each of `selections`. */
export function renderWidgetPreviews(
  document: DisplayStatus,
  { selections, nowMs, ...settings }: WidgetPreviewOptions,
): string {
  const source = {
    document,
    settings: {
      followedBridgeIds: [],
      lastLocation: null,
      uses24HourClock: true,
      ...settings,
    },
  };
  const sections = selections.map((selection) => {
    const content = buildAndroidWidgetContent(source, selection, nowMs);
    const views =
      selection === FOLLOWS_SELECTION ? FOLLOWS_VIEWS : BRIDGE_VIEWS;
    return renderSection(
      selection,
      views.map(([caption, render]) => renderFigure(caption, render(content))),
    );
  });
  return renderSurfacePage("Widgets", sections.join(""));
}
