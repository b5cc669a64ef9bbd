import {
  buildBridge,
  buildClosedBridge,
  buildClosure,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";
import {
  ACTIVITY_STATE_NAMES,
  buildStateContent,
} from "@/dev/surfaces/activityStates";

import { LOCALES } from "../schemas/common";
import { formatInstant } from "../time/instants";
import {
  activityContentSchema,
  buildActivityContent,
  compareActivityContent,
  type ActivityInput,
} from "./activityContent";

function buildContent(overrides: Partial<ActivityInput> = {}) {
  return buildActivityContent({
    bridge: buildClosedBridge(),
    vesselName: "Northern Lark",
    lastClosure: null,
    locale: "en",
    nowMs: TEST_NOW_MS,
    ...overrides,
  });
}

describe("a closed bridge", () => {
  test("counts down to the estimate", () => {
    expect(buildContent().current.headline).toEqual({
      kind: "countdown",
      timeMs: getTestTimeMs(7),
    });
  });

  test("shows progress from the start of the closure to the estimate", () => {
    expect(buildContent().current.progress).toEqual({
      kind: "timer",
      startMs: getTestTimeMs(-6),
      endMs: getTestTimeMs(7),
    });
  });

  test("leaves the clock times of the range to the device", () => {
    expect(buildContent().current.footnote).toEqual({
      template: "{time}–{time}",
      timesMs: [getTestTimeMs(5), getTestTimeMs(10)],
    });
  });

  test("prefers the tracked time to the history estimate", () => {
    const bridge = buildClosedBridge({ trackedReopenAt: getTestInstant(3) });
    expect(buildContent({ bridge }).current.headline).toEqual({
      kind: "countdown",
      timeMs: getTestTimeMs(3),
    });
  });

  test("shows no progress when the start was unobserved", () => {
    const bridge = buildClosedBridge({
      closedAt: null,
      trackedReopenAt: getTestInstant(3),
    });
    expect(buildContent({ bridge }).current.progress).toEqual({
      kind: "empty",
    });
  });

  test("has no countdown once the estimate is reached", () => {
    const bridge = buildClosedBridge({ predictedReopenAt: getTestInstant(0) });
    expect(buildContent({ bridge }).current.headline).toEqual({
      kind: "imminent",
      text: "Any minute",
    });
  });
});

describe("an open bridge", () => {
  const bridge = buildBridge({ statusChangedAt: getTestInstant(0) });
  const lastClosure = buildClosure({ startedAt: getTestInstant(-14) });

  test("has reopened when its last closure ended with the status change", () => {
    expect(
      buildContent({ bridge, lastClosure }).current.footnote?.template,
    ).toBe("closed for 14 min");
  });

  test("gives no duration for a closure that was not fully observed", () => {
    const content = buildContent({
      bridge,
      lastClosure: { ...lastClosure, durationSec: null },
    });
    expect(content.current).toMatchObject({
      caption: "reopened",
      footnote: null,
    });
  });

  test("had its lift cancelled when its last closure ended earlier", () => {
    const content = buildContent({ bridge, lastClosure: buildClosure() });
    expect(content.current.footnote?.template).toBe("Lift cancelled");
  });

  test("names no vessel after a cancelled lift", () => {
    expect(
      buildContent({ bridge, lastClosure: buildClosure() }).current.vessel,
    ).toBeNull();
  });
});

describe("staleness", () => {
  test("the content becomes stale 5 minutes after the last read", () => {
    const bridge = buildClosedBridge({ updatedAt: getTestInstant(-1) });
    expect(buildContent({ bridge }).staleAtMs).toBe(getTestTimeMs(4));
  });

  test.each(ACTIVITY_STATE_NAMES)(
    "the stale view is unknown: %s",
    (stateName) => {
      expect(buildStateContent(stateName).content.stale.status).toBe("unknown");
    },
  );

  test("data that is already stale is never shown as open", () => {
    const bridge = buildBridge({ updatedAt: getTestInstant(-6) });
    expect(buildContent({ bridge }).current.status).toBe("unknown");
  });
});

describe.each(LOCALES)("in locale %s", (locale) => {
  test.each(ACTIVITY_STATE_NAMES)(
    "the content survives JSON and its schema: %s",
    (stateName) => {
      const { content } = buildStateContent(stateName, locale);
      expect(
        activityContentSchema.parse(JSON.parse(JSON.stringify(content))),
      ).toEqual(content);
    },
  );

  test("the largest content leaves half of ActivityKit's 4 KB for the rest of a push", () => {
    const byteCounts = ACTIVITY_STATE_NAMES.map((stateName) => {
      const props = JSON.stringify(
        buildStateContent(stateName, locale).content,
      );
      return Buffer.byteLength(JSON.stringify(props));
    });
    expect(Math.max(...byteCounts)).toBeLessThan(2048);
  });
});

describe("compareActivityContent", () => {
  const compareWith = (overrides: Partial<ActivityInput>) =>
    compareActivityContent(buildContent(), buildContent(overrides));
  const delayEstimate = (delayMs: number) => ({
    bridge: buildClosedBridge({
      predictedReopenAt: formatInstant(getTestTimeMs(7) + delayMs),
    }),
  });

  test("a new status is a status change", () => {
    expect(compareWith({ bridge: buildBridge() })).toBe("status");
  });

  test("an estimate that moves by 59 seconds is no change", () => {
    expect(compareWith(delayEstimate(59_000))).toBe("none");
  });

  test.each([60_000, -60_000])(
    "an estimate that moves by %d ms is a content change",
    (delayMs) => {
      expect(compareWith(delayEstimate(delayMs))).toBe("content");
    },
  );

  test("a new vessel is a content change", () => {
    expect(compareWith({ vesselName: "Harbour Finch" })).toBe("content");
  });

  test("a new locale is a content change", () => {
    expect(compareWith({ locale: "fr" })).toBe("content");
  });

  test("reaching the estimate is a content change", () => {
    const bridge = buildClosedBridge({ updatedAt: getTestInstant(7) });
    expect(compareWith({ bridge, nowMs: getTestTimeMs(7) })).toBe("content");
  });

  test("a newer read of the same state is no change", () => {
    const bridge = buildClosedBridge({ updatedAt: getTestInstant(2) });
    expect(compareWith({ bridge, nowMs: getTestTimeMs(2) })).toBe("none");
  });
});
