import { buildDisplayStatus } from "@bascule/domain/displayStatus/displayStatus";
import type { DisplayStatus } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { SharedSettings } from "@bascule/domain/displayStatus/sharedSettings";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { Locale } from "@bascule/domain/schemas/common";

import { buildSnapshot, TEST_NOW_MS } from "./domainBuilders";

export function buildSharedSettings(
  overrides: Partial<SharedSettings> = {},
): SharedSettings {
  return {
    apiUrl: "https://api.example.com",
    installId: "3b0c7f0e-52a1-4c1d-8a36-5d1e9b7c2f40",
    locale: "en",
    uses24HourClock: true,
    clockOffsetMs: 0,
    followedBridgeIds: [],
    units: "km",
    navApp: "ask",
    lastLocation: null,
    ...overrides,
  };
}

/** All 15 bridges at `TEST_NOW_MS`. Those that `bridges` omits are open. */
export function buildDocument(
  bridges: Bridge[] = [],
  locale: Locale = "en",
): DisplayStatus {
  return buildDisplayStatus({
    bridges: buildSnapshot({ bridges }).bridges,
    locale,
    nowMs: TEST_NOW_MS,
  });
}
