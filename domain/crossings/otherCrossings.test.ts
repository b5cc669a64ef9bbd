import {
  buildBridge,
  buildClosedBridge,
  buildSnapshot,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import { REFERENCE_DATA } from "../catalog/referenceData";
import type { Bridge } from "../schemas/bridge";
import { rankOtherCrossings, type OtherCrossingsQuery } from "./otherCrossings";

/** Carlton St's alternatives, by distance: the skyway, Lakeshore, Queenston. */
function rankCrossings(
  bridges: Bridge[] = [],
  overrides: Partial<OtherCrossingsQuery> = {},
) {
  return rankOtherCrossings({
    bridge: buildClosedBridge(),
    bridges: buildSnapshot({ bridges }).bridges,
    referenceData: REFERENCE_DATA,
    nextBridgeId: null,
    nowMs: TEST_NOW_MS,
    ...overrides,
  });
}

function rankIds(...parameters: Parameters<typeof rankCrossings>) {
  return rankCrossings(...parameters).map(({ id }) => id);
}

test("open and fixed crossings are ordered by distance", () => {
  expect(rankIds()).toEqual([
    "garden-city-skyway",
    "lakeshore-rd",
    "queenston-st",
  ]);
});

test.each([
  ["open", "closing_soon"],
  ["closing_soon", "unknown"],
  ["unknown", "closed"],
] as const)(
  "a bridge that is %s precedes a nearer one that is %s",
  (better, worse) => {
    const bridges = [
      buildBridge({ id: "queenston-st", status: better }),
      buildBridge({ id: "lakeshore-rd", status: worse }),
    ];
    expect(rankIds(bridges).slice(1)).toEqual(["queenston-st", "lakeshore-rd"]);
  },
);

test("a bridge last read as open 5 minutes ago is offered as open", () => {
  const bridge = buildBridge({
    id: "lakeshore-rd",
    updatedAt: getTestInstant(-5),
  });
  expect(rankCrossings([bridge])[1]).toMatchObject({
    id: "lakeshore-rd",
    status: "open",
  });
});

test("a bridge last read as open over 5 minutes ago is unknown", () => {
  const bridge = buildBridge({
    id: "lakeshore-rd",
    updatedAt: getTestInstant(-5.1),
  });
  expect(rankCrossings([bridge])[2]).toMatchObject({
    id: "lakeshore-rd",
    status: "unknown",
  });
});

test("an open bridge that the ship reaches next follows the other open ones", () => {
  expect(rankCrossings([], { nextBridgeId: "lakeshore-rd" })[2]).toMatchObject({
    id: "lakeshore-rd",
    hasSameVessel: true,
  });
});

test("a bridge with the same cause vessel is marked", () => {
  const causeVesselMmsi = "316000001";
  const crossings = rankCrossings(
    [buildClosedBridge({ id: "queenston-st", causeVesselMmsi })],
    { bridge: buildClosedBridge({ causeVesselMmsi }) },
  );
  expect(crossings[2]).toMatchObject({
    id: "queenston-st",
    hasSameVessel: true,
  });
});

test("the cause vessel of a stale status marks no bridge", () => {
  const stale = { causeVesselMmsi: "316000001", updatedAt: getTestInstant(-6) };
  const crossings = rankCrossings(
    [buildClosedBridge({ id: "queenston-st", ...stale })],
    { bridge: buildClosedBridge(stale) },
  );
  expect(crossings.filter(({ hasSameVessel }) => hasSameVessel)).toEqual([]);
});

test("two bridges without a cause vessel do not share one", () => {
  expect(rankCrossings().some(({ hasSameVessel }) => hasSameVessel)).toBe(
    false,
  );
});

test("a rail-only bridge is never offered", () => {
  const referenceData = {
    ...REFERENCE_DATA,
    bridges: REFERENCE_DATA.bridges.map((reference) => ({
      ...reference,
      alternativeIds: ["cp-railway-7a"],
    })),
  };
  expect(rankCrossings([], { referenceData })).toEqual([]);
});

test("an alternative without a status is left out", () => {
  expect(rankIds([], { bridges: [] })).toEqual(["garden-city-skyway"]);
});

test("Sainte-Catherine has no other crossing", () => {
  expect(
    rankCrossings([], {
      bridge: buildClosedBridge({ id: "sainte-catherine" }),
    }),
  ).toEqual([]);
});
