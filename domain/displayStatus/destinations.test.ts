import { CATALOG_BRIDGES, findCatalogBridge } from "../catalog/bridges";
import { REFERENCE_DATA } from "../catalog/referenceData";
import { sortByDistance } from "../geography/distance";
import { selectApproach } from "../navigation/approach";
import { buildBridgeDestinations } from "./destinations";

const ROAD_BRIDGES = CATALOG_BRIDGES.filter(
  ({ traffic }) => traffic !== "rail_only",
);

test.each(ROAD_BRIDGES)(
  "the nearest bank point of $id gives the app's approach",
  (bridge) => {
    const destinations = buildBridgeDestinations(bridge);
    const candidates = destinations.map(({ lat, lng, bankPoint }) => ({
      ...bankPoint,
      approach: { lat, lng },
    }));
    // Positions inland of each approach: three times its offset from the span.
    const positions = bridge.approaches.map(({ lat, lng }) => ({
      lat: bridge.lat + 3 * (lat - bridge.lat),
      lng: bridge.lng + 3 * (lng - bridge.lng),
    }));
    expect(
      positions.map(
        (position) => sortByDistance(candidates, position)[0].approach,
      ),
    ).toEqual(
      positions.map((position) =>
        selectApproach(bridge, REFERENCE_DATA, position),
      ),
    );
  },
);

test("a destination has a URL for each navigation app", () => {
  expect(
    buildBridgeDestinations(findCatalogBridge("carlton-st")!)[0].urls,
  ).toEqual({
    apple: "maps://?daddr=43.19096,-79.20185&dirflg=d",
    google: "comgooglemaps://?daddr=43.19096,-79.20185&directionsmode=driving",
    waze: "waze://?ll=43.19096,-79.20185&navigate=yes",
  });
});

test("the destination of a rail-only bridge is its span", () => {
  const bridge = findCatalogBridge("cp-railway-7a")!;
  expect(buildBridgeDestinations(bridge)).toMatchObject([
    { lat: bridge.lat, lng: bridge.lng },
  ]);
});
