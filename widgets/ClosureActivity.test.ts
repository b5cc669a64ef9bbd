import { PALETTES } from "@bascule/domain/display/palette";
import { LOCALES, type Locale } from "@bascule/domain/schemas/common";

import { getTestTimeMs, TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import {
  ACTIVITY_REGIONS,
  renderActivityTrees,
} from "@/dev/surfaces/activityLayout";
import {
  ACTIVITY_STATE_NAMES,
  buildStateContent,
  type ActivityStateName,
} from "@/dev/surfaces/activityStates";
import {
  getChildNodes,
  listModifiers,
  listNodes,
  listTexts,
  type LayoutNode,
} from "@/dev/surfaces/layoutNode";

/** The views of DynamicView.swift that the layout may use. It draws nothing for an unknown one. */
const RENDERED_TYPES = [
  "TextView",
  "HStackView",
  "VStackView",
  "SpacerView",
  "ImageView",
  "ProgressView",
];

function renderState(stateName: ActivityStateName, locale: Locale = "en") {
  const { content, isStale } = buildStateContent(stateName, locale);
  return renderActivityTrees(JSON.stringify(content), isStale);
}

function listProps(root: LayoutNode, type: string) {
  return listNodes(root)
    .filter((node) => node.type === type)
    .map(({ props }) => props);
}

function listTimers(root: LayoutNode) {
  return listProps(root, "TextView").filter(
    ({ timerInterval }) => timerInterval,
  );
}

function listClockTimes(root: LayoutNode) {
  return listProps(root, "TextView").flatMap(({ date, dateStyle }) =>
    dateStyle === "time" ? [date] : [],
  );
}

describe.each(LOCALES)("in locale %s", (locale) => {
  describe.each(ACTIVITY_STATE_NAMES)("state %s", (stateName) => {
    const { content, isStale } = buildStateContent(stateName, locale);
    const view = isStale ? content.stale : content.current;

    test("every region renders, with views that the extension can draw", () => {
      const trees = renderState(stateName, locale);
      const types = ACTIVITY_REGIONS.flatMap((region) =>
        listNodes(trees[region]).map(({ type }) => type),
      );
      expect(RENDERED_TYPES).toEqual(expect.arrayContaining(types));
    });

    test("each large form names the bridge and its status", () => {
      const { banner, bannerSmall, expandedBottom } = renderState(
        stateName,
        locale,
      );
      for (const tree of [banner, bannerSmall, expandedBottom]) {
        expect(listTexts(tree)).toEqual(
          expect.arrayContaining([content.bridgeName, view.statusLabel]),
        );
      }
    });

    test("each form tells a screen reader the bridge and its status", () => {
      const { banner, bannerSmall, compactLeading, minimal, expandedLeading } =
        renderState(stateName, locale);
      for (const tree of [
        banner,
        bannerSmall,
        compactLeading,
        minimal,
        expandedLeading,
      ]) {
        expect(listModifiers(tree, "accessibilityLabel")[0].label).toBe(
          view.spokenStatus,
        );
      }
    });
  });
});

test.each<[ActivityStateName, string[]]>([
  ["Closing soon", ["Closing soon", "closes in", "usually lasts 24–41 min"]],
  ["Closing soon, no time", ["Closing soon", "No time announced"]],
  ["Closed", ["Closed", "reopens in", "Northern Lark"]],
  ["Tracked vessel", ["from the ship’s position"]],
  ["Any minute", ["reopens", "Any minute", "usually by "]],
  ["Overdue", ["Closed · overdue", "~5 min"]],
  ["Lowering", ["Closed · lowering"]],
  ["No estimate", ["closed so far", "No estimate yet"]],
  [
    "Maintenance, ends another day",
    ["Closed · maintenance", "work until", "May 7"],
  ],
  ["Maintenance, no end", ["No end date announced"]],
  ["Stale", ["Unknown", "last update", "Tap to refresh"]],
  ["Not reported", ["Unknown", "Not reported"]],
  ["Reopened", ["Open", "reopened", "closed for 14 min"]],
  ["Lift cancelled", ["Open", "Lift cancelled"]],
])("the Lock Screen in state %s says %j", (stateName, expectedTexts) => {
  expect(listTexts(renderState(stateName).banner)).toEqual(
    expect.arrayContaining(expectedTexts),
  );
});

test.each([
  "banner",
  "bannerSmall",
  "compactTrailing",
  "expandedBottom",
] as const)(
  "%s has a timer that the system runs down to the estimate",
  (region) => {
    expect(listTimers(renderState("Closed, no vessel")[region])).toMatchObject([
      {
        countsDown: true,
        timerInterval: { lower: TEST_NOW_MS, upper: getTestTimeMs(7) },
      },
    ]);
  },
);

test("without an estimate the timer counts up from the start of the closure", () => {
  expect(listTimers(renderState("No estimate").banner)).toMatchObject([
    { countsDown: false, timerInterval: { lower: getTestTimeMs(-6) } },
  ]);
});

test("the compact form shows no elapsed time, which would read as a countdown", () => {
  expect(listTexts(renderState("No estimate").compactTrailing)).toEqual([
    "Closed",
  ]);
});

test("the progress bar fills by itself during the closure", () => {
  expect(
    listProps(renderState("Closed, no vessel").banner, "ProgressView"),
  ).toMatchObject([
    {
      countsDown: false,
      timerInterval: { lower: getTestTimeMs(-6), upper: getTestTimeMs(7) },
    },
  ]);
});

test("the range is two clock times that the device formats", () => {
  expect(listClockTimes(renderState("Closed").banner)).toEqual([
    getTestTimeMs(5),
    getTestTimeMs(10),
  ]);
});

test("without a vessel there is no ship symbol", () => {
  const images = listProps(
    renderState("Closed, no vessel").banner,
    "ImageView",
  );
  expect(images.map(({ systemName }) => systemName)).toEqual([
    "minus.circle.fill",
  ]);
});

test("a stale activity stops its timer", () => {
  const trees = renderState("Stale");
  expect(
    ACTIVITY_REGIONS.flatMap((region) => listTimers(trees[region])),
  ).toEqual([]);
});

test("a stale activity whose bridge had opened has no green left", () => {
  const props = JSON.stringify(buildStateContent("Reopened").content);
  expect(JSON.stringify(renderActivityTrees(props, true))).not.toContain(
    PALETTES.dark.status.open.text,
  );
});

describe("limits of expo-widgets' renderer", () => {
  const listTextNodes = () =>
    ACTIVITY_STATE_NAMES.flatMap((stateName) =>
      Object.values(renderState(stateName)),
    )
      .flatMap(listNodes)
      .filter(({ type }) => type === "TextView");

  test("no text is nested in a text, where it would be dropped", () => {
    expect(listTextNodes().flatMap(getChildNodes)).toEqual([]);
  });

  test("no text has padding, which would be applied twice", () => {
    expect(
      listTextNodes().flatMap((node) => listModifiers(node, "padding")),
    ).toEqual([]);
  });

  test("each timer has a fixed width, or it would take all the width offered", () => {
    const timers = listTextNodes().filter(({ props }) => props.timerInterval);
    expect(
      timers.filter((timer) => !listModifiers(timer, "frame")[0]?.width),
    ).toEqual([]);
  });
});
