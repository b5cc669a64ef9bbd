import { getPercentile } from "@bascule/domain/status/percentile";
import { MINUTE_MS } from "@bascule/domain/time/durations";

import type { WarningOutcome, WarningSource } from "../vessels/tables";

const SAMPLE_INTERVAL_MS = MINUTE_MS;

/** The tracked estimate has no range, so its coverage uses this tolerance. */
const TRACKED_TOLERANCE_MS = 2 * MINUTE_MS;

/** A shorter warning leaves a driver no time to choose another crossing. */
const USEFUL_WARNING_MS = 3 * MINUTE_MS;

export type IssuedEstimate = {
  issuedAtMs: number;
  history: { reopenAtMs: number; lowMs: number; highMs: number } | null;
  trackedReopenAtMs: number | null;
};

/** A vessel closure with a measured duration. `estimates` is oldest first. */
export type EstimatedClosure = {
  id: string;
  bridgeId: string;
  startedAtMs: number;
  endedAtMs: number;
  estimates: IssuedEstimate[];
};

export type EndedWarning = {
  bridgeId: string;
  source: WarningSource;
  durationMs: number;
  outcome: WarningOutcome;
  closureId: string | null;
};

export type AccuracyRecords = {
  closures: EstimatedClosure[];
  warnings: EndedWarning[];
};

/** The absolute errors of the estimates that were current at one time. */
type ErrorSample = {
  historyErrorMs: number | null;
  trackedErrorMs: number | null;
};

function getMean(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return knownValues.reduce((sum, value) => sum + value) / knownValues.length;
}

function getFraction<Item>(
  items: readonly Item[],
  isCounted: (item: Item) => boolean,
): number | null {
  return getMean(items.map((item) => Number(isCounted(item))));
}

/** One sample per minute, so that an estimate counts for as long as it was shown. */
function listErrorSamples(closure: EstimatedClosure): ErrorSample[] {
  const { startedAtMs, endedAtMs, estimates } = closure;
  const getErrorMs = (reopenAtMs: number | null = null) =>
    reopenAtMs === null ? null : Math.abs(reopenAtMs - endedAtMs);
  const samples: ErrorSample[] = [];
  const firstSampleMs = startedAtMs + SAMPLE_INTERVAL_MS / 2;
  for (let atMs = firstSampleMs; atMs < endedAtMs; atMs += SAMPLE_INTERVAL_MS) {
    const estimate = estimates.findLast(({ issuedAtMs }) => issuedAtMs <= atMs);
    samples.push({
      historyErrorMs: getErrorMs(estimate?.history?.reopenAtMs),
      trackedErrorMs: getErrorMs(estimate?.trackedReopenAtMs),
    });
  }
  return samples;
}

/** Whether the first published range held the reopening; empty without a range. */
function listRangeResults({ estimates, endedAtMs }: EstimatedClosure) {
  const range = estimates.find(({ history }) => history !== null)?.history;
  return range ? [range.lowMs <= endedAtMs && endedAtMs <= range.highMs] : [];
}

/** Errors are mean absolute errors. A null figure has no sample. */
export function summarizeEstimates(closures: readonly EstimatedClosure[]) {
  const samples = closures.flatMap(listErrorSamples);
  const trackedErrorsMs = samples.flatMap(
    ({ trackedErrorMs }) => trackedErrorMs ?? [],
  );
  const pairedSamples = samples.filter((item) => item.trackedErrorMs !== null);
  return {
    closureCount: closures.length,
    historyErrorMs: getMean(samples.map((item) => item.historyErrorMs)),
    rangeCoverage: getFraction(closures.flatMap(listRangeResults), Boolean),
    trackedFraction: getFraction(
      samples,
      (item) => item.trackedErrorMs !== null,
    ),
    trackedErrorMs: getMean(trackedErrorsMs),
    /** The history formula's error in the minutes that had a tracked estimate. */
    pairedHistoryErrorMs: getMean(
      pairedSamples.map((item) => item.historyErrorMs),
    ),
    trackedCoverage: getFraction(
      trackedErrorsMs,
      (errorMs) => errorMs <= TRACKED_TOLERANCE_MS,
    ),
  };
}

function summarizeSource(
  allWarnings: readonly EndedWarning[],
  source: WarningSource,
) {
  const warnings = allWarnings.filter((warning) => warning.source === source);
  const leadTimesMs = warnings
    .filter(({ outcome }) => outcome === "closed")
    .map(({ durationMs }) => durationMs);
  return {
    warningCount: warnings.length,
    medianLeadMs:
      leadTimesMs.length === 0 ? null : getPercentile(leadTimesMs, 0.5),
    falseCount: warnings.filter(({ outcome }) => outcome === "withdrawn")
      .length,
  };
}

export function summarizeWarnings({ closures, warnings }: AccuracyRecords) {
  const warnedClosureIds = new Set(
    warnings
      .filter(({ durationMs }) => durationMs >= USEFUL_WARNING_MS)
      .map(({ closureId }) => closureId),
  );
  return {
    /** The closures that followed a warning of 3 minutes or more. */
    warnedFraction: getFraction(closures, ({ id }) => warnedClosureIds.has(id)),
    feed: summarizeSource(warnings, "feed"),
    vessel: summarizeSource(warnings, "vessel"),
  };
}
