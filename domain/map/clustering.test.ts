import { CATALOG_BRIDGES } from "../catalog/bridges";
import { MAX_ZOOM, MIN_ZOOM } from "./camera";
import {
  canSeparateByZooming,
  clusterPoints,
  selectClusterStatus,
} from "./clustering";
import { getScreenOffset } from "./projection";

const PIN_DIAMETER = 32;
const ZOOM_STEP = 0.05;
const ZOOMS = Array.from(
  { length: (MAX_ZOOM - MIN_ZOOM) / ZOOM_STEP + 1 },
  (_value, index) => MIN_ZOOM + index * ZOOM_STEP,
);

function listClusterIds(zoom: number): string[][] {
  return clusterPoints(CATALOG_BRIDGES, zoom).map(({ members }) =>
    members.map(({ id }) => id),
  );
}

function listBridges(regionId: string) {
  return CATALOG_BRIDGES.filter((bridge) => bridge.regionId === regionId);
}

function hasOverlappingPins(zoom: number): boolean {
  const clusters = clusterPoints(CATALOG_BRIDGES, zoom);
  return clusters.some((cluster, index) =>
    clusters.slice(index + 1).some((other) => {
      const { x, y } = getScreenOffset(cluster, other, zoom);
      return Math.hypot(x, y) < PIN_DIAMETER;
    }),
  );
}

test("the whole system shows one pin per canal", () => {
  expect(
    listClusterIds(MIN_ZOOM)
      .map((ids) => ids.length)
      .sort(),
  ).toEqual([7, 8]);
});

test("only 7A and 7B share a pin at the maximum zoom", () => {
  expect(listClusterIds(MAX_ZOOM).filter((ids) => ids.length > 1)).toEqual([
    ["cp-railway-7a", "cp-railway-7b"],
  ]);
});

test("7A and 7B keep their shared pin on a map that zooms further", () => {
  expect(listClusterIds(20)).toContainEqual(["cp-railway-7a", "cp-railway-7b"]);
});

test("every bridge is in exactly one cluster at every zoom", () => {
  const bridgeIds = CATALOG_BRIDGES.map(({ id }) => id).sort();
  for (const zoom of ZOOMS) {
    expect(listClusterIds(zoom).flat().sort()).toEqual(bridgeIds);
  }
});

test("no two pins overlap at any zoom", () => {
  expect(ZOOMS.filter(hasOverlappingPins)).toEqual([]);
});

test("zooming separates the bridges of Port Colborne", () => {
  expect(canSeparateByZooming(listBridges("port-colborne"))).toBe(true);
});

test("zooming does not separate 7A and 7B", () => {
  expect(canSeparateByZooming(listBridges("kahnawake"))).toBe(false);
});

test.each([
  ["closed", "closing_soon"],
  ["closing_soon", "unknown"],
  ["unknown", "open"],
  ["open", "open"],
] as const)(
  "a cluster is %s when its other bridge is %s",
  (expected, other) => {
    expect(selectClusterStatus([other, expected])).toBe(expected);
  },
);
