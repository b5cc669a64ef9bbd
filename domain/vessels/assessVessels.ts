import type { VesselAssessment } from "../status/observations";
import { SECOND_MS } from "../time/durations";
import {
  getBridgeTraffic,
  isReportRecent,
  type BridgeContext,
} from "./bridgeTraffic";
import { getLiftTraffic, projectReopeningMs } from "./liftTraffic";
import type { VesselTrack } from "./vesselTrack";
import { getVesselWarning } from "./vesselWarning";

/** A smaller change is speed noise, and would send an event to every client. */
const MIN_TIME_CHANGE_MS = 20 * SECOND_MS;

function stabilizeTime(
  projectedMs: number | null,
  publishedInstant: string | null,
): number | null {
  if (projectedMs === null || publishedInstant === null) return projectedMs;
  const publishedMs = Date.parse(publishedInstant);
  return Math.abs(projectedMs - publishedMs) < MIN_TIME_CHANGE_MS
    ? publishedMs
    : projectedMs;
}

/** What `tracks` imply for the next evaluation of `context.state`. */
export function assessVessels(
  tracks: readonly VesselTrack[],
  context: BridgeContext,
): VesselAssessment {
  const { state, nowMs } = context;
  const { bridge } = state;
  const traffic = getBridgeTraffic(tracks, bridge.id, nowMs);
  const warning = getVesselWarning(traffic.approaches, context);
  const liftTraffic = getLiftTraffic(traffic, context);
  const { cause } = liftTraffic;
  // A span that is being lowered is not raised for the next vessel.
  const isCauseKnown =
    cause !== null &&
    isReportRecent(cause, nowMs) &&
    bridge.closurePhase !== "lowering";
  return {
    warning: warning && {
      ...warning,
      closingAtMs: stabilizeTime(warning.closingAtMs, bridge.closingEtaAt),
    },
    causeVesselMmsi: isCauseKnown ? cause.mmsi : null,
    reopenAtMs: stabilizeTime(
      projectReopeningMs(liftTraffic, context),
      bridge.trackedReopenAt,
    ),
  };
}
