import { activityContentSchema } from "@bascule/domain/activity/activityContent";
import type { Locale } from "@bascule/domain/schemas/common";
import { getSeawayTimeFormat } from "@bascule/domain/time/timeFormats";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import { renderActivityTrees, type ActivityTrees } from "./activityLayout";
import {
  ACTIVITY_STATE_NAMES,
  buildStateContent,
  type ActivityStateName,
  type StateContent,
} from "./activityStates";
import { renderNodeHtml, type RenderOptions } from "./nodeHtml";
import {
  renderFigure,
  renderSection,
  renderSurface,
  renderSurfaceFrame,
  renderSurfacePage,
} from "./surfacePage";

/** Each form at the smallest size in which the system shows it, in points. */
const LOCK_SCREEN_FRAME = { width: 353, cornerRadius: 24 };
const WATCH_FRAME = { width: 152, height: 70, cornerRadius: 16 };
const EXPANDED_FRAME = { width: 371, cornerRadius: 44, padding: 16 };
const COMPACT_FRAME = { width: 250, height: 37, cornerRadius: 19, padding: 7 };
const MINIMAL_FRAME = { width: 37, height: 37, cornerRadius: 19 };
const COMPACT_SIDE_WIDTH = 52;
const EXPANDED_SIDE_WIDTH = 104;

/** The two regions on either side of the camera. */
function renderSides(
  leadingHtml: string,
  trailingHtml: string,
  sideWidth: number,
  alignment: string,
): string {
  const side = `display:flex;width:${sideWidth}px`;
  return (
    `<div style="display:flex;justify-content:space-between;align-items:${alignment};width:100%">` +
    `<div style="${side}">${leadingHtml}</div><div style="${side};justify-content:flex-end">${trailingHtml}</div></div>`
  );
}

function renderForms(trees: ActivityTrees, options: RenderOptions): string[] {
  const render = (region: keyof ActivityTrees) =>
    renderNodeHtml(trees[region], options);
  const expandedHtml =
    `<div style="width:100%">` +
    renderSides(
      render("expandedLeading"),
      render("expandedTrailing"),
      EXPANDED_SIDE_WIDTH,
      "flex-start",
    ) +
    `<div style="display:flex;padding:4px 0">${render("expandedBottom")}</div></div>`;
  const compactHtml = renderSides(
    render("compactLeading"),
    render("compactTrailing"),
    COMPACT_SIDE_WIDTH,
    "center",
  );
  const islandsHtml =
    `<div style="display:flex;gap:8px;margin-bottom:10px">` +
    renderSurfaceFrame(compactHtml, COMPACT_FRAME) +
    `${renderSurface(trees.minimal, MINIMAL_FRAME, options)}</div>`;
  return [
    renderFigure(
      "Lock Screen",
      renderSurface(trees.banner, LOCK_SCREEN_FRAME, options),
    ),
    renderFigure(
      "Dynamic Island, expanded",
      renderSurfaceFrame(expandedHtml, EXPANDED_FRAME),
    ),
    renderFigure("Compact and minimal", islandsHtml),
    renderFigure(
      "Watch and CarPlay",
      renderSurface(trees.bannerSmall, WATCH_FRAME, options),
    ),
  ];
}

/** A section with every form of the activity whose content is the JSON text `props`. */
export function renderActivitySection(
  heading: string,
  props: string,
  { nowMs, isStale }: { nowMs: number; isStale: boolean },
): string {
  const { locale } = activityContentSchema.parse(JSON.parse(props));
  const options = { nowMs, timeFormat: getSeawayTimeFormat(locale) };
  return renderSection(
    heading,
    renderForms(renderActivityTrees(props, isStale), options),
  );
}

/** An HTML document with every form of every state. */
export function renderActivityGallery(
  locale: Locale,
  buildContent: (
    stateName: ActivityStateName,
    locale: Locale,
  ) => StateContent = buildStateContent,
): string {
  const sections = ACTIVITY_STATE_NAMES.map((stateName) => {
    const { content, isStale } = buildContent(stateName, locale);
    return renderActivitySection(stateName, JSON.stringify(content), {
      nowMs: TEST_NOW_MS,
      isStale,
    });
  });
  return renderSurfacePage("Live Activity", sections.join(""));
}
