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
import { buildAndroidWidgetContent } from "./androidWidgetContent";

/** Follows Main St, which was read at 08:14, and Carlton St, which was read `ageMinutes` earlier. */
function getAsOf(selection: string, ageMinutes: number, nowMs = TEST_NOW_MS) {
  const updatedAt = new Date(getTestTimeMs(-ageMinutes)).toISOString();
  const source = {
    document: buildDocument([{ ...buildClosedBridge(), updatedAt }]),
    settings: buildSharedSettings({
      followedBridgeIds: ["main-st", "carlton-st"],
    }),
    timeZone: SEAWAY_TIME_ZONE,
  };
  return buildAndroidWidgetContent(source, selection, nowMs).asOf;
}

test("a current status says when it was read", () => {
  expect(getAsOf("carlton-st", 5)).toBe("as of 08:09");
});

test("a stale status has only the time in its row", () => {
  expect(getAsOf("carlton-st", 5, TEST_NOW_MS + 1)).toBeUndefined();
});

test("a list gives the time of its oldest row", () => {
  expect(getAsOf("follows", 2)).toBe("as of 08:12");
});

test("a list's time leaves out its stale rows", () => {
  expect(getAsOf("follows", 6)).toBe("as of 08:14");
});
