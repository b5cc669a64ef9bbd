import type { Bridge, ClosurePhase } from "../schemas/bridge";
import { MINUTE_MS } from "../time/durations";
import { formatOptionalInstant } from "../time/instants";
import type { ActiveClosure } from "./activeClosure";
import { estimateFromHistory, type DurationQuartiles } from "./historyEstimate";
import type { StatusContext } from "./observations";
import { getTrackedReopenMs } from "./trackedEstimate";

/** The closure fields of a bridge that is not closed. */
export const EMPTY_CLOSURE_FIELDS = {
  closedAt: null,
  closurePhase: null,
  closureReason: null,
  predictedReopenAt: null,
  predictionLow: null,
  predictionHigh: null,
  isOverdue: false,
  trackedReopenAt: null,
  causeVesselMmsi: null,
} satisfies Partial<Bridge>;

type ClosureFields = Pick<Bridge, keyof typeof EMPTY_CLOSURE_FIELDS>;

export function buildClosureFields(
  closure: ActiveClosure,
  closurePhase: ClosurePhase | null,
  { quartiles, vessels, nowMs }: StatusContext,
): ClosureFields {
  const startedAtMs =
    closure.startPrecision === "unobserved" ? null : closure.startedAtMs;
  const fields = {
    ...EMPTY_CLOSURE_FIELDS,
    closedAt: formatOptionalInstant(startedAtMs),
    closurePhase,
    closureReason: closure.reason,
  };
  if (closure.reason === "maintenance") return fields;

  const estimate =
    startedAtMs !== null && quartiles !== null
      ? estimateFromHistory(startedAtMs, quartiles, nowMs)
      : null;
  return {
    ...fields,
    predictedReopenAt: formatOptionalInstant(estimate?.reopenAtMs ?? null),
    predictionLow: formatOptionalInstant(estimate?.lowAtMs ?? null),
    predictionHigh: formatOptionalInstant(estimate?.highAtMs ?? null),
    isOverdue: estimate?.isOverdue ?? false,
    trackedReopenAt: formatOptionalInstant(
      getTrackedReopenMs(
        closure.loweringStartedAtMs,
        vessels.reopenAtMs,
        nowMs,
      ),
    ),
    causeVesselMmsi: closure.vesselMmsi,
  };
}

export function getUsualMinutes(
  quartiles: DurationQuartiles | null,
): Bridge["usualMinutes"] {
  if (quartiles === null) return null;
  return [
    Math.round(quartiles.lowMs / MINUTE_MS),
    Math.round(quartiles.highMs / MINUTE_MS),
  ];
}
