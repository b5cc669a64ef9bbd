import {
  buildBridge,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { selectFeedBanner } from "./feedBanner";

const BRIDGES = [buildBridge(), buildBridge({ id: "main-st" })];

test("data that is 3 minutes old has no banner", () => {
  expect(selectFeedBanner(BRIDGES, false, getTestTimeMs(3))).toBeNull();
});

test("older data has the stale banner", () => {
  expect(selectFeedBanner(BRIDGES, false, getTestTimeMs(3) + 1)).toEqual({
    kind: "stale",
    updatedAtMs: TEST_NOW_MS,
  });
});

test("offline comes before stale", () => {
  expect(selectFeedBanner(BRIDGES, true, getTestTimeMs(10))?.kind).toBe(
    "offline",
  );
});

test("a fresh region does not hide a stale one", () => {
  const staleBridge = buildBridge({
    id: "main-st",
    updatedAt: getTestInstant(-4),
  });
  expect(
    selectFeedBanner([buildBridge(), staleBridge], false, TEST_NOW_MS),
  ).toEqual({
    kind: "stale_regions",
    updatedAtMs: getTestTimeMs(-4),
    regionIds: ["port-colborne"],
  });
});

test("there is no banner without data", () => {
  expect(selectFeedBanner([], true, TEST_NOW_MS)).toBeNull();
});
