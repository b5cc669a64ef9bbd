import { getTestInstant, getTestTimeMs } from "@/dev/builders/domainBuilders";
import { applyReadings } from "@/dev/builders/statusBuilders";

import { EMPTY_VESSEL_ASSESSMENT } from "./observations";

const OPEN = { status: "open" };
const CLOSED = { status: "closed" };
const RAISING = { status: "closed", closurePhase: "raising" };
const LOWERING = { status: "closed", closurePhase: "lowering" };
const WORK_IN_PROGRESS = { status: "closed", closureReason: "maintenance" };

function getBridge(...readings) {
  return applyReadings(...readings).state.bridge;
}

function buildVesselContext(assessment) {
  return { vessels: { ...EMPTY_VESSEL_ASSESSMENT, ...assessment } };
}

describe("the start", () => {
  test("is the first closed reading", () => {
    expect(getBridge([0, OPEN], [1, RAISING], [2, LOWERING]).closedAt).toBe(
      getTestInstant(1),
    );
  });

  test("stays when lowering returns to raising", () => {
    expect(getBridge([0, OPEN], [1, LOWERING], [2, RAISING]).closedAt).toBe(
      getTestInstant(1),
    );
  });

  test("stays through an unknown reading", () => {
    const bridge = getBridge(
      [0, OPEN],
      [1, CLOSED],
      [2, { status: "unknown" }],
      [3, CLOSED],
    );
    expect(bridge.closedAt).toBe(getTestInstant(1));
  });

  test("is unobserved on the first read", () => {
    expect(getBridge([0, CLOSED]).closedAt).toBeNull();
  });

  test("stays through a gap of 5 minutes", () => {
    expect(getBridge([0, OPEN], [1, CLOSED], [6, CLOSED]).closedAt).toBe(
      getTestInstant(1),
    );
  });

  test("becomes unobserved after a gap of over 5 minutes", () => {
    expect(
      getBridge([0, OPEN], [1, CLOSED], [6.1, CLOSED]).closedAt,
    ).toBeNull();
  });

  test("is recorded from the page's own time when it was unobserved", () => {
    const { endedClosure } = applyReadings(
      [0, { ...CLOSED, raisedSinceMs: getTestTimeMs(-9) }],
      [1, OPEN],
    );
    expect(endedClosure.startedAt).toBe(getTestInstant(-9));
  });
});

describe("the duration", () => {
  test("is measured when both ends follow a gap of 2 minutes", () => {
    expect(
      applyReadings([0, OPEN], [2, CLOSED], [4, OPEN]).endedClosure.durationSec,
    ).toBe(120);
  });

  test("is null when the start follows a gap of over 2 minutes", () => {
    expect(
      applyReadings([0, OPEN], [2.1, CLOSED], [4, OPEN]).endedClosure
        .durationSec,
    ).toBeNull();
  });

  test("is null when the end follows a gap of over 2 minutes", () => {
    expect(
      applyReadings([0, OPEN], [1, CLOSED], [3.1, OPEN]).endedClosure
        .durationSec,
    ).toBeNull();
  });
});

describe("the estimate", () => {
  test("is the start plus the quartiles", () => {
    expect(getBridge([0, OPEN], [1, CLOSED])).toMatchObject({
      predictionLow: getTestInstant(4),
      predictedReopenAt: getTestInstant(5),
      predictionHigh: getTestInstant(7),
    });
  });

  test("is absent without a history", () => {
    expect(
      getBridge([0, OPEN], [1, CLOSED, { quartiles: null }]).predictedReopenAt,
    ).toBeNull();
  });

  test("is absent when the start was unobserved", () => {
    expect(getBridge([0, CLOSED]).predictedReopenAt).toBeNull();
  });

  test("is cleared by the reopening", () => {
    expect(
      getBridge([0, OPEN], [1, CLOSED], [2, OPEN]).predictedReopenAt,
    ).toBeNull();
  });
});

describe("the tracked estimate", () => {
  const PASSING_VESSEL = buildVesselContext({ reopenAtMs: getTestTimeMs(9) });

  test("is 2 minutes after lowering began", () => {
    expect(getBridge([0, LOWERING], [1, LOWERING]).trackedReopenAt).toBe(
      getTestInstant(2),
    );
  });

  test("is withdrawn when lowering returns to raising", () => {
    expect(getBridge([0, LOWERING], [1, RAISING]).trackedReopenAt).toBeNull();
  });

  test("is kept 1 minute past its time", () => {
    expect(getBridge([0, LOWERING], [3, LOWERING]).trackedReopenAt).toBe(
      getTestInstant(2),
    );
  });

  test("is discarded over 1 minute past its time", () => {
    expect(
      getBridge([0, LOWERING], [3.1, LOWERING]).trackedReopenAt,
    ).toBeNull();
  });

  test("restarts when lowering follows a gap that can hide a reopening", () => {
    expect(getBridge([0, LOWERING], [6, LOWERING]).trackedReopenAt).toBe(
      getTestInstant(8),
    );
  });

  test("follows the vessel before lowering", () => {
    expect(getBridge([0, RAISING, PASSING_VESSEL]).trackedReopenAt).toBe(
      getTestInstant(9),
    );
  });

  test("prefers lowering to the vessel", () => {
    expect(getBridge([0, LOWERING, PASSING_VESSEL]).trackedReopenAt).toBe(
      getTestInstant(2),
    );
  });
});

describe("the cause vessel", () => {
  const CAUSE = buildVesselContext({ causeVesselMmsi: "316000001" });

  test("stays after the vessel is no longer tracked", () => {
    expect(getBridge([0, CLOSED, CAUSE], [1, CLOSED]).causeVesselMmsi).toBe(
      "316000001",
    );
  });

  test("is dropped after a gap that can hide a reopening", () => {
    expect(
      getBridge([0, CLOSED, CAUSE], [6, CLOSED]).causeVesselMmsi,
    ).toBeNull();
  });

  test("is never named for maintenance", () => {
    expect(getBridge([0, WORK_IN_PROGRESS, CAUSE]).causeVesselMmsi).toBeNull();
  });
});

describe("maintenance", () => {
  const maintenanceWindows = [
    { startsAt: getTestInstant(-60), endsAt: getTestInstant(600) },
  ];

  test("has no history estimate", () => {
    expect(
      getBridge([0, OPEN], [1, WORK_IN_PROGRESS]).predictedReopenAt,
    ).toBeNull();
  });

  test("is the reason of a closure without a phase inside an announced window", () => {
    expect(
      getBridge([0, { ...CLOSED, maintenanceWindows }]).closureReason,
    ).toBe("maintenance");
  });

  test("is not the reason of an ordinary lift inside an announced window", () => {
    expect(
      getBridge([0, OPEN], [1, { ...RAISING, maintenanceWindows }])
        .closureReason,
    ).toBe("vessel");
  });

  test("promises no reopening when the span lowers during the work", () => {
    expect(
      getBridge([0, WORK_IN_PROGRESS], [1, LOWERING]).trackedReopenAt,
    ).toBeNull();
  });
});
