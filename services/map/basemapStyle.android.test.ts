import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { FIXED_CROSSINGS } from "@bascule/domain/catalog/fixedCrossings";
import { getDistanceMeters } from "@bascule/domain/geography/distance";

import crossings from "@/assets/basemap/crossings.json";

import { buildBasemapStyle } from "./basemapStyle";

const MAX_ROUNDING_ERROR_METERS = 10;

test("the style refers to no server", () => {
  expect(JSON.stringify(buildBasemapStyle("light"))).not.toMatch(
    /:\/\/|"(glyphs|sprite|tiles|url)"/,
  );
});

test("the style has no symbol layer, which would need glyphs", () => {
  expect(
    buildBasemapStyle("light").layers.map(({ type }) => type),
  ).not.toContain("symbol");
});

test("each appearance has its own colours", () => {
  expect(buildBasemapStyle("dark").layers).not.toEqual(
    buildBasemapStyle("light").layers,
  );
});

test.each([...CATALOG_BRIDGES, ...FIXED_CROSSINGS])(
  "a road of the basemap passes through $id",
  (crossing) => {
    const distances = crossings.features
      .flatMap(({ geometry }) => geometry.coordinates)
      .map(([lng, lat]) =>
        getDistanceMeters(crossing, { lat: lat!, lng: lng! }),
      );
    expect(Math.min(...distances)).toBeLessThan(MAX_ROUNDING_ERROR_METERS);
  },
);
