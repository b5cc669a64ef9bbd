import { PALETTES } from "@bascule/domain/display/palette";
import { buildWidgetContent } from "@bascule/domain/displayStatus/widgetContent";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import {
  renderIosWidget,
  type IosWidgetEnvironment,
} from "@/dev/surfaces/iosWidgetTree";
import { listModifiers, listNodes, listTexts } from "@/dev/surfaces/layoutNode";
import { getSurfaceBackground } from "@/dev/surfaces/modifierHtml";
import {
  BRIDGE_STATES,
  buildStateSource,
  FOLLOWS_STATES,
} from "@/dev/surfaces/widgetStates";

function renderState(
  stateName: string,
  environment: Partial<IosWidgetEnvironment> = {},
) {
  const state = [...BRIDGE_STATES, ...FOLLOWS_STATES].find(
    ({ name }) => name === stateName,
  )!;
  const content = buildWidgetContent(
    buildStateSource(state, "en"),
    state.selection,
    TEST_NOW_MS,
  );
  const widgetFamily =
    state.selection === "follows" ? "systemMedium" : "systemSmall";
  return renderIosWidget(content, { widgetFamily, ...environment });
}

function getBackground(...parameters: Parameters<typeof renderState>) {
  return getSurfaceBackground(renderState(...parameters).props.modifiers!);
}

test.each([
  ["Open", ["Open", "Main St", "since", "06:14"]],
  ["Closing soon", ["Closing soon", "Mellanby Ave", "closes around", "08:18"]],
  ["Closed", ["Closed", "Clarence St", "reopens around", "08:21"]],
  [
    "Overdue",
    ["Closed", "overdue", "Victoria Upstream", "reopens around", "08:19"],
  ],
  ["No estimate", ["Closed", "Carlton St", "No estimate yet"]],
  [
    "Maintenance",
    ["Closed", "maintenance", "Glendale Ave", "work until", "May 7"],
  ],
  ["Unknown", ["Unknown", "CP Railway Bridge 7A", "Status not reported"]],
  ["Stale, open", ["Open", "Highway 20", "since", "06:14", "as of 08:02"]],
  ["No location", ["No location", "Tap to find the nearest bridge."]],
  ["No data yet", ["No status yet", "Tap to open Bascule."]],
  [
    "No follows",
    ["No followed bridges", "Star a bridge in Bascule to see it here."],
  ],
  ["One follow", ["Clarence St", "Closed", "reopens around", "08:21"]],
])("the state %s has its text", (stateName, expected) => {
  expect(listTexts(renderState(stateName))).toEqual(expected);
});

test.each([...BRIDGE_STATES, ...FOLLOWS_STATES])(
  "the state $name has exactly one link for the whole widget",
  ({ name }) => {
    expect(listModifiers(renderState(name), "widgetURL")).toHaveLength(1);
  },
);

test("a closed bridge has the dark red background in the dark appearance", () => {
  expect(getBackground("Closed", { colorScheme: "dark" })).toBe(
    PALETTES.dark.status.closed.tint,
  );
});

test("a stale open bridge is grey", () => {
  expect(getBackground("Stale, open")).toBe(PALETTES.light.status.unknown.tint);
});

test("a stale row says when it was read", () => {
  expect(listTexts(renderState("Two follows"))).toContain("Open · as of 08:02");
});

test("each row of the medium widget opens its own bridge", () => {
  const links = listNodes(renderState("Four follows")).filter(
    ({ type }) => type === "LinkView",
  );
  expect(links.map(({ props }) => props.destination)).toEqual([
    "bascule://bridge/clarence-st",
    "bascule://bridge/mellanby-ave",
    "bascule://bridge/main-st",
  ]);
});

test("in a single tint no disc fills the symbol's cut-out", () => {
  const nodes = listNodes(
    renderState("Closed", { widgetRenderingMode: "accented" }),
  );
  expect(nodes.map(({ type }) => type)).not.toContain("CircleView");
});
