import { buildVessel, getTestTimeMs } from "@/dev/builders/domainBuilders";

import { isVesselVisible } from "./vesselExpiry";

test("a position of 15 minutes ago is visible", () => {
  expect(isVesselVisible(buildVessel(), getTestTimeMs(15))).toBe(true);
});

test("a position older than 15 minutes is not visible", () => {
  expect(isVesselVisible(buildVessel(), getTestTimeMs(15) + 1)).toBe(false);
});
