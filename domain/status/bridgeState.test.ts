import fc from "fast-check";

import { getTestInstant, getTestTimeMs } from "@/dev/builders/domainBuilders";
import {
  applyReadings,
  buildStatusContext,
} from "@/dev/builders/statusBuilders";

import { bridgeSchema } from "../schemas/bridge";
import { refreshBridgeState } from "./bridgeState";
import { EMPTY_VESSEL_ASSESSMENT } from "./observations";

const OPEN = { status: "open" };
const CLOSING_SOON = { status: "closing_soon" };
const CLOSED = { status: "closed" };
const UNKNOWN = { status: "unknown" };

describe("transitions", () => {
  test.each([
    ["open", "closing_soon"],
    ["open", "closed"],
    ["closing_soon", "closed"],
    ["closing_soon", "open"],
    ["closed", "open"],
    ["closed", "closing_soon"],
  ])("%s to %s is a transition", (from, to) => {
    const { transition } = applyReadings(
      [0, { status: from }],
      [1, { status: to }],
    );
    expect(transition).toEqual({ from, to });
  });

  test("the first read is no transition", () => {
    expect(applyReadings([0, CLOSED]).transition).toBeNull();
  });

  test("an unknown reading makes the bridge unknown at once", () => {
    expect(applyReadings([0, OPEN], [0.1, UNKNOWN]).state.bridge.status).toBe(
      "unknown",
    );
  });

  test("an unknown reading is no transition", () => {
    expect(applyReadings([0, CLOSED], [1, UNKNOWN]).transition).toBeNull();
  });

  test("closed, unknown, closed is no transition", () => {
    expect(
      applyReadings([0, CLOSED], [1, UNKNOWN], [2, CLOSED]).transition,
    ).toBeNull();
  });

  test("a transition starts from the last known status", () => {
    expect(
      applyReadings([0, CLOSED], [1, UNKNOWN], [2, OPEN]).transition,
    ).toEqual({ from: "closed", to: "open" });
  });

  test("closed to closing soon ends the closure", () => {
    const { endedClosure } = applyReadings([0, CLOSED], [1, CLOSING_SOON]);
    expect(endedClosure.endedAt).toBe(getTestInstant(1));
  });
});

describe("timestamps", () => {
  test("a repeated status moves updatedAt", () => {
    expect(applyReadings([0, OPEN], [1, OPEN]).state.bridge.updatedAt).toBe(
      getTestInstant(1),
    );
  });

  test("a repeated status does not move statusChangedAt", () => {
    expect(
      applyReadings([0, OPEN], [1, OPEN]).state.bridge.statusChangedAt,
    ).toBe(getTestInstant(0));
  });
});

describe("refresh without a reading", () => {
  const VESSEL_WARNING = {
    vessels: {
      ...EMPTY_VESSEL_ASSESSMENT,
      warning: { vesselMmsi: "316000001", closingAtMs: null },
    },
  };

  test("does not move updatedAt", () => {
    const { state } = refreshBridgeState(
      applyReadings([0, OPEN]).state,
      buildStatusContext(2),
    );
    expect(state.bridge.updatedAt).toBe(getTestInstant(0));
  });

  test("does not shorten a feed gap", () => {
    const { state } = refreshBridgeState(
      applyReadings([0, OPEN]).state,
      buildStatusContext(2),
    );
    expect(state.lastKnown.readAtMs).toBe(getTestTimeMs(0));
  });

  test("applies a vessel warning to a reading of 5 minutes ago", () => {
    const { transition } = refreshBridgeState(
      applyReadings([0, OPEN]).state,
      buildStatusContext(5, VESSEL_WARNING),
    );
    expect(transition).toEqual({ from: "open", to: "closing_soon" });
  });

  test("does not end a warning", () => {
    const { state } = applyReadings([0, OPEN, VESSEL_WARNING]);
    expect(
      refreshBridgeState(state, buildStatusContext(1)).state.bridge.status,
    ).toBe("closing_soon");
  });

  test("leaves a stale bridge unchanged", () => {
    const { state } = applyReadings([0, OPEN]);
    expect(
      refreshBridgeState(state, buildStatusContext(5.1, VESSEL_WARNING)).state,
    ).toBe(state);
  });

  test("marks a closure overdue as time passes", () => {
    const { state } = applyReadings([-1, OPEN], [0, CLOSED], [4, CLOSED]);
    expect(
      refreshBridgeState(state, buildStatusContext(7)).state.bridge.isOverdue,
    ).toBe(true);
  });
});

describe("any sequence of readings", () => {
  const readingSequences = fc
    .array(
      fc.record({
        status: fc.constantFrom("open", "closing_soon", "closed", "unknown"),
        closurePhase: fc.constantFrom(null, "raising", "raised", "lowering"),
        closureReason: fc.constantFrom(null, "vessel", "maintenance"),
        nextLiftAtMs: fc.option(
          fc.integer({ min: 0, max: 90 }).map(getTestTimeMs),
        ),
      }),
      { minLength: 1, maxLength: 20 },
    )
    .chain((readings) =>
      fc
        .constantFrom(0.1, 3, 7)
        .map((intervalMinutes) =>
          readings.map((reading, index) => [index * intervalMinutes, reading]),
        ),
    );

  function checkProperty(predicate) {
    const property = fc.property(readingSequences, (readings) =>
      predicate(applyReadings(...readings).state, readings.at(-1)[1]),
    );
    return fc.check(property, { seed: 1959, numRuns: 500 });
  }

  test("is open only after an open reading", () => {
    const result = checkProperty(
      ({ bridge }, reading) =>
        bridge.status !== "open" || reading.status === "open",
    );
    expect(result.counterexample).toBeNull();
  });

  test("has a closure exactly while the last known status is closed", () => {
    const result = checkProperty(
      ({ closure, lastKnown }) =>
        (closure !== null) === (lastKnown?.status === "closed"),
    );
    expect(result.counterexample).toBeNull();
  });

  test("gives a bridge that matches the API schema", () => {
    const result = checkProperty(
      ({ bridge }) => bridgeSchema.safeParse(bridge).success,
    );
    expect(result.counterexample).toBeNull();
  });
});
