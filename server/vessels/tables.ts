import type { Direction } from "@bascule/domain/vessels/channelGeometry";
import type { VesselTrack } from "@bascule/domain/vessels/vesselTrack";
import type { JSONColumnType } from "kysely";

export type WarningSource = "feed" | "vessel";

/** `unknown` means that the status became unknown during the warning. */
export type WarningOutcome = "closed" | "withdrawn" | "unknown";

export type VesselTables = {
  vessels: {
    mmsi: string;
    track: JSONColumnType<VesselTrack>;
    reportedAt: Date;
  };
  /** The ship's position at the start of each closure that is in progress. */
  liftStarts: {
    bridgeId: string;
    closureId: string;
    vesselMmsi: string;
    direction: Direction;
    liftDistanceMeters: number;
  };
  liftSamples: {
    closureId: string;
    bridgeId: string;
    recordedAt: Date;
    direction: Direction | null;
    liftDistanceMeters: number | null;
    clearanceMs: number | null;
  };
  /** One row per change of a closure's published estimates. */
  closureEstimates: {
    closureId: string;
    issuedAt: Date;
    predictedReopenAt: Date | null;
    predictionLow: Date | null;
    predictionHigh: Date | null;
    trackedReopenAt: Date | null;
  };
  /** One row per uninterrupted period of `closing_soon`. */
  closingWarnings: {
    bridgeId: string;
    startedAt: Date;
    source: WarningSource;
    endedAt: Date | null;
    outcome: WarningOutcome | null;
    /** The closure that followed the warning. */
    closureId: string | null;
  };
};
