import { buildBridge } from "@/dev/builders/domainBuilders";

import { CATALOG_BRIDGES } from "../catalog/bridges";
import { FIXED_CROSSINGS } from "../catalog/fixedCrossings";
import { REFERENCE_DATA } from "../catalog/referenceData";
import { selectApproach } from "./approach";

const APPROACH_CASES = CATALOG_BRIDGES.flatMap((bridge) =>
  bridge.approaches.map((approach, index) => ({ bridge, approach, index })),
);

test.each(APPROACH_CASES)(
  "a driver at approach $index of $bridge.id is sent to that approach",
  ({ bridge, approach }) => {
    expect(selectApproach(bridge, REFERENCE_DATA, approach)).toEqual(approach);
  },
);

test("the driver's bank wins over the nearer approach", () => {
  // West of the canal, but south of Main St, whose east approach bends south.
  const position = { lat: 42.885, lng: -79.253 };
  expect(
    selectApproach(buildBridge({ id: "main-st" }), REFERENCE_DATA, position),
  ).toEqual({ lat: 42.90141, lng: -79.24699 });
});

test("a driver in Niagara Falls is sent to the east approach", () => {
  const position = { lat: 43.09, lng: -79.08 };
  expect(selectApproach(buildBridge(), REFERENCE_DATA, position)).toEqual({
    lat: 43.19187,
    lng: -79.19932,
  });
});

test("without a position, the destination is the west approach", () => {
  expect(selectApproach(buildBridge(), REFERENCE_DATA, null)).toEqual({
    lat: 43.19096,
    lng: -79.20185,
  });
});

test("the destination of a rail-only bridge is its span", () => {
  const bridge = buildBridge({ id: "cp-railway-7a" });
  expect(
    selectApproach(bridge, REFERENCE_DATA, { lat: 45.4, lng: -73.67 }),
  ).toEqual({ lat: bridge.lat, lng: bridge.lng });
});

test("the destination of a fixed crossing is the crossing", () => {
  const crossing = FIXED_CROSSINGS[0]!;
  expect(
    selectApproach(crossing, REFERENCE_DATA, { lat: 43.2, lng: -79.3 }),
  ).toEqual({ lat: crossing.lat, lng: crossing.lng });
});
