import {
  findCatalogBridge,
  CATALOG_BRIDGES,
} from "@bascule/domain/catalog/bridges";
import { REFERENCE_DATA, REGIONS } from "@bascule/domain/catalog/referenceData";
import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import type { Snapshot } from "@bascule/domain/schemas/feed";
import type { Vessel } from "@bascule/domain/schemas/vessel";
import { createInitialState } from "@bascule/domain/status/bridgeState";
import type { PageReading } from "@bascule/domain/status/observations";
import { MINUTE_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";

/** The default time of every builder: Tuesday 08:14 in Toronto. */
export const TEST_NOW_MS = Date.parse("2027-05-04T12:14:00Z");

/** The time `minuteOffset` minutes after `TEST_NOW_MS`. */
export function getTestTimeMs(minuteOffset: number): number {
  return TEST_NOW_MS + minuteOffset * MINUTE_MS;
}

export function getTestInstant(minuteOffset: number): string {
  return formatInstant(getTestTimeMs(minuteOffset));
}

/** Carlton St unless `overrides.id` is set; open for 2 hours and just read. */
export function buildBridge(overrides: Partial<Bridge> = {}): Bridge {
  const bridgeId = overrides.id ?? "carlton-st";
  const catalogBridge = findCatalogBridge(bridgeId);
  if (!catalogBridge) throw new Error(`Unknown bridgeId "${bridgeId}"`);
  return {
    ...createInitialState(catalogBridge, TEST_NOW_MS).bridge,
    status: "open",
    statusChangedAt: getTestInstant(-120),
    ...overrides,
  };
}

/** Closed for 6 minutes; expected in 7, with a range of 5 to 10. */
export function buildClosedBridge(overrides: Partial<Bridge> = {}): Bridge {
  return buildBridge({
    status: "closed",
    statusChangedAt: getTestInstant(-6),
    closedAt: getTestInstant(-6),
    closurePhase: "raised",
    closureReason: "vessel",
    predictedReopenAt: getTestInstant(7),
    predictionLow: getTestInstant(5),
    predictionHigh: getTestInstant(10),
    usualMinutes: [11, 16],
    ...overrides,
  });
}

/** A 14-minute closure of Carlton St that ended 2 hours ago. */
export function buildClosure(
  overrides: Partial<ClosureRecord> = {},
): ClosureRecord {
  const bridgeId = overrides.bridgeId ?? "carlton-st";
  const startedAt = overrides.startedAt ?? getTestInstant(-134);
  return {
    id: `${bridgeId}-${Date.parse(startedAt)}`,
    bridgeId,
    startedAt,
    endedAt: formatInstant(Date.parse(startedAt) + 14 * MINUTE_MS),
    durationSec: 14 * 60,
    vesselMmsi: null,
    reason: "vessel",
    ...overrides,
  };
}

/** An upbound cargo ship about 450 m north of Carlton St. */
export function buildVessel(overrides: Partial<Vessel> = {}): Vessel {
  return {
    mmsi: "316000001",
    name: "Northern Lark",
    type: "cargo",
    lat: 43.1955,
    lng: -79.2039,
    speedKn: 5.2,
    headingDeg: 159,
    reportedAt: getTestInstant(0),
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<BridgeAlert> = {}): BridgeAlert {
  return {
    id: "6f1c2a54-8f0e-4b57-9a53-0d6f6c1e7a01",
    bridgeId: "carlton-st",
    kind: "closed",
    occurredAt: getTestInstant(-6),
    expectedAt: getTestInstant(7),
    durationSec: null,
    isMaintenance: false,
    isClosingAgain: false,
    vesselName: null,
    ...overrides,
  };
}

export function buildReading(
  overrides: Partial<PageReading> = {},
): PageReading {
  return {
    status: "open",
    closurePhase: null,
    closureReason: null,
    raisedSinceMs: null,
    nextLiftAtMs: null,
    maintenanceWindows: [],
    ...overrides,
  };
}

/** All 15 bridges. Those that `overrides.bridges` omits are open. */
export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    regions: REGIONS,
    vessels: [],
    recentClosures: [],
    referenceData: REFERENCE_DATA,
    ...overrides,
    bridges: CATALOG_BRIDGES.map(
      ({ id }) =>
        overrides.bridges?.find((bridge) => bridge.id === id) ??
        buildBridge({ id }),
    ),
  };
}
