import fc from "fast-check";

import { buildDocument } from "@/dev/builders/displayBuilders";
import {
  buildBridge,
  buildClosedBridge,
  getTestInstant,
  getTestTimeMs,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { getVisibleStatus } from "../display/freshness";
import type { Bridge } from "../schemas/bridge";
import { getSeawayTimeFormat } from "../time/timeFormats";
import { selectForm } from "./displayForms";
import type { TimedText } from "./displayStatusSchema";
import { formatTimedText } from "./timedText";

/** The form of the first of `bridges` at `timeMs`, in a document built at `TEST_NOW_MS`. */
function getForm(bridges: Bridge[], timeMs = TEST_NOW_MS) {
  const bridge = buildDocument(bridges).bridges.find(
    ({ id }) => id === bridges[0].id,
  )!;
  return selectForm(bridge, timeMs);
}

function formatText(text: TimedText | null) {
  return (
    text &&
    formatTimedText(text, TEST_NOW_MS, {
      ...getSeawayTimeFormat("en"),
      uses24HourClock: true,
    })
  );
}

function getWidgetAnswer(bridge: Bridge, timeMs?: number) {
  const { caption, value, footnote } = getForm([bridge], timeMs).widget;
  return [caption, formatText(value), formatText(footnote)];
}

describe("widget text", () => {
  const expectedIn2Minutes = buildClosedBridge({
    predictedReopenAt: getTestInstant(2),
    predictionHigh: getTestInstant(3),
  });

  test("it shows the estimate until the estimate", () => {
    expect(getWidgetAnswer(expectedIn2Minutes, getTestTimeMs(2) - 1)).toEqual([
      "reopens around",
      "08:16",
      null,
    ]);
  });

  test("it says any minute from the estimate", () => {
    expect(getWidgetAnswer(expectedIn2Minutes, getTestTimeMs(2))).toEqual([
      "reopens",
      "Any minute",
      "usually by 08:17",
    ]);
  });

  test("it is overdue after the range", () => {
    expect(
      getForm([expectedIn2Minutes], getTestTimeMs(3) + 1).widget.qualifier,
    ).toBe("overdue");
  });

  test("a closing time that has passed becomes soon", () => {
    const bridge = buildBridge({
      status: "closing_soon",
      closingEtaAt: getTestInstant(2),
    });
    expect(getWidgetAnswer(bridge, getTestTimeMs(2))).toEqual([
      "closes",
      "Soon",
      null,
    ]);
  });

  test("stale text keeps the last known symbol and word", () => {
    expect(
      getForm([buildClosedBridge()], getTestTimeMs(6)).widget,
    ).toMatchObject({ symbolStatus: "closed", statusLabel: "Closed" });
  });

  test("stale text keeps the estimate and adds the time of the read", () => {
    expect(getWidgetAnswer(buildClosedBridge(), getTestTimeMs(6))).toEqual([
      "reopens around",
      "08:21",
      "as of 08:14",
    ]);
  });

  test("a stale estimate that has passed is in the past tense", () => {
    expect(getWidgetAnswer(buildClosedBridge(), getTestTimeMs(7))).toEqual([
      "was expected",
      "08:21",
      "as of 08:14",
    ]);
  });

  test("stale text never says any minute", () => {
    const bridge = buildClosedBridge({ predictedReopenAt: getTestInstant(-1) });
    expect(getWidgetAnswer(bridge, getTestTimeMs(6))).toEqual([
      "since",
      "08:08",
      "as of 08:14",
    ]);
  });
});

describe("car text", () => {
  test.each([
    ["Open", buildBridge()],
    [
      "Open · Next ship ~08:44",
      buildBridge({ nextLiftAt: getTestInstant(30) }),
    ],
    ["Closing soon", buildBridge({ status: "closing_soon" })],
    [
      "Closing soon · ~08:18",
      buildBridge({ status: "closing_soon", closingEtaAt: getTestInstant(4) }),
    ],
    ["Closed · Reopens ~08:21", buildClosedBridge()],
    [
      "Closed · No estimate yet",
      buildClosedBridge({ predictedReopenAt: null }),
    ],
    [
      "Closed · No end date announced",
      buildClosedBridge({ closureReason: "maintenance" }),
    ],
    ["Unknown · Status not reported", buildBridge({ status: "unknown" })],
    [
      "Unknown · was open at 08:08",
      buildBridge({ updatedAt: getTestInstant(-6) }),
    ],
  ])("the status comes first in %s", (expected, bridge) => {
    expect(formatText(getForm([bridge]).car.statusLine)).toBe(expected);
  });

  test("the detail line says that a closure is overdue", () => {
    expect(
      formatText(
        getForm([buildClosedBridge({ isOverdue: true })]).car.detailLine,
      ),
    ).toBe("overdue");
  });

  test("maintenance with an end date has no detail line", () => {
    const bridge = buildClosedBridge({
      closureReason: "maintenance",
      maintenanceWindows: [
        { startsAt: getTestInstant(-6), endsAt: getTestInstant(600) },
      ],
    });
    expect(getForm([bridge]).car.detailLine).toBeNull();
  });

  test("a closed bridge offers the best other crossing", () => {
    expect(
      getForm([buildClosedBridge({ id: "clarence-st" })]).car.otherCrossingId,
    ).toBe("mellanby-ave");
  });

  test("closed and unknown bridges are not offered", () => {
    const bridges = [
      buildClosedBridge({ id: "clarence-st" }),
      buildClosedBridge({ id: "mellanby-ave" }),
      buildBridge({ id: "main-st", status: "unknown" }),
    ];
    expect(getForm(bridges).car.otherCrossingId).toBe("townline-tunnel");
  });

  test("an open bridge offers no other crossing", () => {
    expect(getForm([buildBridge()]).car.otherCrossingId).toBeNull();
  });
});

test("a status keeps its colour at the stale time", () => {
  expect(getForm([buildBridge()], getTestTimeMs(5)).status).toBe("open");
});

test("a status is grey after the stale time", () => {
  expect(getForm([buildBridge()], getTestTimeMs(5) + 1).status).toBe("unknown");
});

test("a cached document gives the app's status at any later time", () => {
  const instant = fc.integer({ min: -10, max: 10 }).map(getTestInstant);
  const bridgeFields = fc.record({
    status: fc.constantFrom("open", "closing_soon", "closed", "unknown"),
    updatedAt: fc.integer({ min: -10, max: 0 }).map(getTestInstant),
    predictedReopenAt: fc.option(instant),
    predictionHigh: fc.option(instant),
    trackedReopenAt: fc.option(instant),
    closingEtaAt: fc.option(instant),
  });
  const time = fc.integer({ min: TEST_NOW_MS, max: getTestTimeMs(15) });
  fc.assert(
    fc.property(bridgeFields, time, (fields, timeMs) => {
      const bridge = buildClosedBridge(fields);
      expect(getForm([bridge], timeMs).status).toBe(
        getVisibleStatus(bridge, timeMs),
      );
    }),
    { seed: 1 },
  );
});
