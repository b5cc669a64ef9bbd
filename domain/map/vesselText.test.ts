import {
  buildBridge,
  buildVessel,
  getTestInstant,
  TEST_NOW_MS,
} from "@/dev/builders/domainBuilders";

import type { Locale } from "../schemas/common";
import type { Vessel } from "../schemas/vessel";
import { SEAWAY_TIME_ZONE } from "../time/instants";
import { formatVesselSummary, listVesselFacts } from "./vesselText";

const TIME_FORMAT = {
  locale: "en",
  uses24HourClock: true,
  timeZone: SEAWAY_TIME_ZONE,
} as const;

function listFacts(overrides: Partial<Vessel> = {}) {
  return listVesselFacts(
    buildVessel(overrides),
    "km",
    TEST_NOW_MS,
    TIME_FORMAT,
  );
}

function formatSummary(vessel: Vessel | undefined, locale: Locale = "en") {
  return formatVesselSummary(vessel, buildBridge(), {
    units: "km",
    locale,
    nowMs: TEST_NOW_MS,
  });
}

describe("listVesselFacts", () => {
  test("gives the speed, the heading and the position time", () => {
    expect(listFacts({ reportedAt: getTestInstant(-2) })).toEqual([
      { label: "Speed", value: "9.6 km/h", detail: "5.2 knots" },
      { label: "Heading", value: "South", detail: "159°" },
      { label: "Last position", value: "08:12", detail: "2 min ago" },
    ]);
  });

  test("a speed of 0.1 knots is stopped", () => {
    expect(listFacts({ speedKn: 0.1 })[0]?.value).toBe("Stopped");
  });

  test("a speed of 0.2 knots is moving", () => {
    expect(listFacts({ speedKn: 0.2 })[0]?.value).toBe("0.4 km/h");
  });

  test("a missing speed has no value, rather than zero", () => {
    expect(listFacts({ speedKn: null })[0]?.value).toBeNull();
  });

  test("a missing heading has no value, rather than north", () => {
    expect(listFacts({ headingDeg: null })[1]?.value).toBeNull();
  });

  test("an expired position gives only its time", () => {
    expect(
      listFacts({ reportedAt: getTestInstant(-16) }).map(({ label }) => label),
    ).toEqual(["Last position"]);
  });
});

describe("formatVesselSummary", () => {
  test("gives the type, the distance and the direction", () => {
    expect(formatSummary(buildVessel())).toBe(
      "Cargo ship · 460 m away, heading south",
    );
  });

  test("a stopped vessel has no direction", () => {
    expect(formatSummary(buildVessel({ speedKn: 0 }))).toMatch(
      /away, stopped$/,
    );
  });

  test("a vessel under the span is at the bridge", () => {
    const { lat, lng } = buildBridge();
    expect(formatSummary(buildVessel({ lat, lng }))).toContain("at the bridge");
  });

  test("leaves out a missing type and heading", () => {
    expect(formatSummary(buildVessel({ type: null, headingDeg: null }))).toBe(
      "470 m away",
    );
  });

  test("gives no distance for an expired position", () => {
    expect(
      formatSummary(buildVessel({ reportedAt: getTestInstant(-16) })),
    ).toBe("Cargo ship · no recent position");
  });

  test("a vessel that the app has not received has no recent position", () => {
    expect(formatSummary(undefined)).toBe("No recent position");
  });

  test("French elides the article before a vowel", () => {
    expect(formatSummary(buildVessel({ headingDeg: 270 }), "fr")).toMatch(
      /cap à l’ouest$/,
    );
  });
});
