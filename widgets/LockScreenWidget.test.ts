import { buildWidgetContent } from "@bascule/domain/displayStatus/widgetContent";

import { TEST_NOW_MS } from "@/dev/builders/domainBuilders";
import {
  renderIosWidget,
  type IosWidgetEnvironment,
} from "@/dev/surfaces/iosWidgetTree";
import { listModifiers, listNodes, listTexts } from "@/dev/surfaces/layoutNode";
import { BRIDGE_STATES, buildStateSource } from "@/dev/surfaces/widgetStates";

const FAMILIES = [
  "accessoryCircular",
  "accessoryRectangular",
  "accessoryInline",
] as const;

function renderState(
  stateName: string,
  widgetFamily: IosWidgetEnvironment["widgetFamily"],
) {
  const state = BRIDGE_STATES.find(({ name }) => name === stateName)!;
  const content = buildWidgetContent(
    buildStateSource(state, "en"),
    state.selection,
    TEST_NOW_MS,
  );
  return renderIosWidget(content, { widgetFamily });
}

test.each([
  ["accessoryCircular", ["08:21"]],
  ["accessoryRectangular", ["Clarence St", "Reopens ~08:21"]],
  ["accessoryInline", ["Reopens ~08:21"]],
] as const)("%s shows the estimate of a closed bridge", (family, expected) => {
  expect(listTexts(renderState("Closed", family))).toEqual(expected);
});

describe.each(FAMILIES)("%s", (family) => {
  test("each status has its own symbol", () => {
    const symbolNames = ["Open", "Closing soon", "Closed", "Unknown"].flatMap(
      (stateName) =>
        listNodes(renderState(stateName, family)).flatMap(
          ({ props }) => props.systemName ?? props.systemImage ?? [],
        ),
    );
    expect(new Set(symbolNames).size).toBe(4);
  });

  test("stale data says when it was read", () => {
    expect(listTexts(renderState("Stale, open", family)).join()).toContain(
      "as of 08:02",
    );
  });

  test("a screen reader hears the name and the status", () => {
    expect(
      listModifiers(renderState("Closed", family), "accessibilityLabel"),
    ).toMatchObject([{ label: "Clarence St, Closed, reopens around, 08:21" }]);
  });

  test("every state has exactly one link", () => {
    const linkCounts = BRIDGE_STATES.map(
      ({ name }) =>
        listModifiers(renderState(name, family), "widgetURL").length,
    );
    expect(new Set(linkCounts)).toEqual(new Set([1]));
  });
});
