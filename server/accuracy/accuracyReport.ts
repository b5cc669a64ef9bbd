import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import {
  summarizeEstimates,
  summarizeWarnings,
  type AccuracyRecords,
} from "./accuracyStatistics";

const NO_SAMPLE_TEXT = "-";
const TOTAL_ROW_NAME = "All bridges";

/** Rows by bridge name, each with values by column name, for `console.table`. */
type ReportTable = Record<string, Record<string, number | string>>;

function formatMinutes(durationMs: number | null) {
  if (durationMs === null) return NO_SAMPLE_TEXT;
  return Number((durationMs / MINUTE_MS).toFixed(1));
}

function formatPercentage(fraction: number | null) {
  return fraction === null ? NO_SAMPLE_TEXT : Math.round(100 * fraction);
}

function buildHistoryRow({ closures }: AccuracyRecords) {
  const summary = summarizeEstimates(closures);
  return {
    Closures: summary.closureCount,
    "Error (min)": formatMinutes(summary.historyErrorMs),
    "Ended in range (%)": formatPercentage(summary.rangeCoverage),
  };
}

function buildTrackedRow({ closures }: AccuracyRecords) {
  const summary = summarizeEstimates(closures);
  return {
    "Available (% of time)": formatPercentage(summary.trackedFraction),
    "Error (min)": formatMinutes(summary.trackedErrorMs),
    "History error then (min)": formatMinutes(summary.pairedHistoryErrorMs),
    "Within 2 min (%)": formatPercentage(summary.trackedCoverage),
  };
}

function buildWarningRow(records: AccuracyRecords) {
  const { warnedFraction, feed, vessel } = summarizeWarnings(records);
  return {
    "3 min or more (%)": formatPercentage(warnedFraction),
    Feed: feed.warningCount,
    "Feed false": feed.falseCount,
    "Feed lead (min)": formatMinutes(feed.medianLeadMs),
    Vessel: vessel.warningCount,
    "Vessel false": vessel.falseCount,
    "Vessel lead (min)": formatMinutes(vessel.medianLeadMs),
  };
}

function buildTable(
  records: AccuracyRecords,
  buildRow: (records: AccuracyRecords) => ReportTable[string],
): ReportTable {
  const table: ReportTable = {};
  for (const { id, names } of CATALOG_BRIDGES) {
    table[names.en] = buildRow({
      closures: records.closures.filter(({ bridgeId }) => bridgeId === id),
      warnings: records.warnings.filter(({ bridgeId }) => bridgeId === id),
    });
  }
  return { ...table, [TOTAL_ROW_NAME]: buildRow(records) };
}

/** The report's tables, by title. */
export function buildAccuracyReport(
  records: AccuracyRecords,
): Record<string, ReportTable> {
  return {
    "History formula": buildTable(records, buildHistoryRow),
    "Tracked estimate": buildTable(records, buildTrackedRow),
    "Warnings, by the source that started them": buildTable(
      records,
      buildWarningRow,
    ),
  };
}
