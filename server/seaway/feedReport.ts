import { CATALOG_REGIONS } from "@bascule/domain/catalog/regions";
import type { PageReading } from "@bascule/domain/status/observations";
import {
  formatInstant,
  formatOptionalInstant,
  type Clock,
} from "@bascule/domain/time/instants";

import { getErrorMessage } from "../logging";
import { parseRegionPage, type RegionPage } from "./parseRegionPage";
import { fetchRegionPage, type SeawayConnection } from "./seawayClient";

export type FeedReport = { lines: string[]; problemCount: number };

const BRIDGE_ID_COLUMN_WIDTH = 22;

function describeReading(reading: PageReading): string {
  const raisedSince = formatOptionalInstant(reading.raisedSinceMs);
  const nextLift = formatOptionalInstant(reading.nextLiftAtMs);
  return [
    reading.status,
    reading.closureReason,
    reading.closurePhase,
    raisedSince && `since ${raisedSince}`,
    nextLift && `next arrival ${nextLift}`,
    ...reading.maintenanceWindows.map(
      ({ startsAt, endsAt }) => `maintenance ${startsAt} to ${endsAt}`,
    ),
  ]
    .filter((part) => part !== null)
    .join(", ");
}

function describePage(regionId: string, page: RegionPage): FeedReport {
  return {
    lines: [
      `${regionId} (${page.layout} layout)`,
      ...[...page.readingsByBridgeId].map(
        ([bridgeId, reading]) =>
          `  ${bridgeId.padEnd(BRIDGE_ID_COLUMN_WIDTH)} ${describeReading(reading)}`,
      ),
      ...page.problems.map((problem) => `  PROBLEM ${problem}`),
      ...page.ignoredTexts.map((text) => `  ignored "${text}"`),
    ],
    problemCount: page.problems.length,
  };
}

/** Reads each region once, and describes what the parsers understood. */
export async function buildFeedReport(
  connection: SeawayConnection,
  clock: Clock,
): Promise<FeedReport> {
  const lines = [`Read at ${formatInstant(clock())}. Times are UTC.`];
  let problemCount = 0;
  for (const region of CATALOG_REGIONS) {
    const report = await fetchRegionPage(connection, region)
      .then((html) => parseRegionPage(html, region.id, clock()))
      .then((page) => describePage(region.id, page))
      .catch((error: unknown) => ({
        lines: [region.id, `  PROBLEM ${getErrorMessage(error)}`],
        problemCount: 1,
      }));
    lines.push("", ...report.lines);
    problemCount += report.problemCount;
  }
  return { lines: [...lines, "", `Problems: ${problemCount}`], problemCount };
}
