import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { getDurationQuartiles } from "@bascule/domain/status/historyEstimate";
import { findApproachedBridge } from "@bascule/domain/vessels/bridgesAhead";

import { getTestTimeMs, TEST_NOW_MS } from "@/dev/builders/domainBuilders";

import { buildSeedClosures } from "./seedClosures";
import { createTrafficSimulation } from "./trafficSimulation";

const simulation = createTrafficSimulation({ originMs: TEST_NOW_MS });

test.each([
  ["carlton-st", -6.1, "Available (Raising Soon)"],
  ["carlton-st", -5.9, "Unavailable (Raising)"],
  ["carlton-st", 0, "Unavailable (Fully Raised since 08:10)"],
  ["highway-20", 0, "Available (Raising Soon)"],
  ["victoria-upstream", 0, "Unavailable (Fully Raised since 08:04)"],
])("%s at minute %d is %s", (bridgeId, minuteOffset, expected) => {
  const page = simulation.getBridgePage(bridgeId, getTestTimeMs(minuteOffset));
  expect(page.statusText).toBe(expected);
});

test("Northern Lark approaches Carlton St at the origin", () => {
  const vessels = simulation.getVessels(TEST_NOW_MS);
  const ship = vessels.find(({ name }) => name === "Northern Lark");
  expect(findApproachedBridge(ship!)?.bridgeId).toBe("carlton-st");
});

test("the vessels do not depend on earlier calls", () => {
  const laterMs = getTestTimeMs(100_000);
  const newSimulation = createTrafficSimulation({ originMs: TEST_NOW_MS });
  expect(simulation.getVessels(laterMs)).toEqual(
    newSimulation.getVessels(laterMs),
  );
});

test("the seed closures give every bridge a history", () => {
  const closures = buildSeedClosures(TEST_NOW_MS);
  for (const { id } of CATALOG_BRIDGES) {
    const bridgeClosures = closures.filter(({ bridgeId }) => bridgeId === id);
    expect(getDurationQuartiles(bridgeClosures, TEST_NOW_MS)).not.toBeNull();
  }
});
