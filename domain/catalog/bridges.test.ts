import { CATALOG_BRIDGES } from "./bridges";
import { FIXED_CROSSINGS } from "./fixedCrossings";
import { CATALOG_REGIONS } from "./regions";

test("the catalog has 15 distinct bridges", () => {
  expect(new Set(CATALOG_BRIDGES.map(({ id }) => id)).size).toBe(15);
});

test("the bridges cover exactly the five regions", () => {
  expect(new Set(CATALOG_BRIDGES.map(({ regionId }) => regionId))).toEqual(
    new Set(CATALOG_REGIONS.map(({ id }) => id)),
  );
});

test("every alternative is a road bridge or a fixed crossing", () => {
  const roadBridges = CATALOG_BRIDGES.filter(
    ({ traffic }) => traffic !== "rail_only",
  );
  const crossingIds = [...roadBridges, ...FIXED_CROSSINGS].map(({ id }) => id);
  expect(crossingIds).toEqual(
    expect.arrayContaining(
      CATALOG_BRIDGES.flatMap(({ alternativeIds }) => alternativeIds),
    ),
  );
});
