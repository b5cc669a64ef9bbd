import { buildVessel } from "@/dev/builders/domainBuilders";
import { buildChannelVessel } from "@/dev/builders/vesselBuilders";

import { findApproachedBridge, listBridgesAhead } from "./bridgesAhead";

describe("listBridgesAhead", () => {
  test("lists the bridges in the direction of the heading, nearest first", () => {
    const vessel = buildChannelVessel({
      bridgeId: "queenston-st",
      direction: "downbound",
      distanceMeters: 300,
    });
    expect(listBridgesAhead(vessel).map(({ bridgeId }) => bridgeId)).toEqual([
      "queenston-st",
      "carlton-st",
      "lakeshore-rd",
    ]);
  });

  test.each([
    ["has no heading", { headingDeg: null }],
    ["points across the channel", { headingDeg: 70 }],
    ["is outside every channel", { lng: -79.3 }],
  ])("is empty for a vessel that %s", (_, overrides) => {
    expect(listBridgesAhead(buildVessel(overrides))).toEqual([]);
  });
});

describe("findApproachedBridge", () => {
  test("a vessel at 0.2 kn approaches the next bridge", () => {
    const vessel = buildChannelVessel({ distanceMeters: 700, speedKn: 0.2 });
    expect(findApproachedBridge(vessel)).toEqual({
      bridgeId: "highway-20",
      distanceMeters: expect.closeTo(700),
    });
  });

  test("a vessel at 0.1 kn approaches no bridge", () => {
    const vessel = buildChannelVessel({ distanceMeters: 300, speedKn: 0.1 });
    expect(findApproachedBridge(vessel)).toBeNull();
  });

  test("a vessel that waits at a lock approaches its bridge", () => {
    const vessel = buildChannelVessel({
      bridgeId: "carlton-st",
      distanceMeters: 300,
      speedKn: 0,
    });
    expect(findApproachedBridge(vessel)?.bridgeId).toBe("carlton-st");
  });

  test("a vessel past the last bridge approaches none", () => {
    const vessel = buildChannelVessel({
      bridgeId: "clarence-st",
      distanceMeters: -100,
    });
    expect(findApproachedBridge(vessel)).toBeNull();
  });
});
