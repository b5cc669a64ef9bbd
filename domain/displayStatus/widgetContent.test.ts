import {
  buildDocument,
  buildSharedSettings,
} from "@/dev/builders/displayBuilders";
import {
  buildClosedBridge,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { SEAWAY_TIME_ZONE } from "../time/instants";
import type { SharedSettings } from "./sharedSettings";
import { buildWidgetContent, listContentChangeTimes } from "./widgetContent";
import { listRegisteredBridgeIds } from "./widgetSelection";

const FOUR_FOLLOWS = ["larocque", "main-st", "carlton-st", "clarence-st"];

function buildSource(settings: Partial<SharedSettings> = {}) {
  return {
    document: buildDocument([buildClosedBridge()]),
    settings: buildSharedSettings(settings),
    timeZone: SEAWAY_TIME_ZONE,
  };
}

function getContent(selection: string, settings?: Partial<SharedSettings>) {
  return buildWidgetContent(buildSource(settings), selection, TEST_NOW_MS);
}

test("a tap opens the widget's bridge", () => {
  expect(getContent("carlton-st").url).toBe("bascule://bridge/carlton-st");
});

test("times follow the 12-hour setting", () => {
  expect(
    getContent("carlton-st", { uses24HourClock: false }).rows[0].value,
  ).toBe("8:21\u00A0AM");
});

test("Nearest shows the bridge closest to the last location", () => {
  const { rows } = getContent("nearest", {
    lastLocation: { lat: 42.886, lng: -79.26 },
  });
  expect(rows.map(({ id }) => id)).toEqual(["clarence-st"]);
});

test("Nearest without a location leads to the app's Nearest", () => {
  expect(getContent("nearest")).toMatchObject({
    url: "bascule://nearest",
    notice: { kind: "noLocation" },
  });
});

test("the follows widget shows the first three follows", () => {
  const { rows } = getContent("follows", { followedBridgeIds: FOUR_FOLLOWS });
  expect(rows.map(({ id }) => id)).toEqual([
    "larocque",
    "main-st",
    "carlton-st",
  ]);
});

test("the follows widget without a follow says so", () => {
  expect(getContent("follows").notice?.kind).toBe("noFollows");
});

test("a document without bridges shows no data, whatever the selection", () => {
  const source = buildSource();
  source.document.bridges = [];
  expect(buildWidgetContent(source, "nearest", TEST_NOW_MS).notice?.kind).toBe(
    "noData",
  );
});

test("the timeline has entries at the stale time and at the estimate", () => {
  expect(
    listContentChangeTimes(buildSource(), "carlton-st", TEST_NOW_MS),
  ).toEqual([getTestTimeMs(5) + 1, getTestTimeMs(7)]);
});

test("a Nearest widget registers for no bridge", () => {
  expect(listRegisteredBridgeIds(["nearest"], FOUR_FOLLOWS)).toEqual([]);
});

test("widgets register once for each bridge that they show", () => {
  expect(listRegisteredBridgeIds(["follows", "main-st"], FOUR_FOLLOWS)).toEqual(
    ["carlton-st", "larocque", "main-st"],
  );
});
