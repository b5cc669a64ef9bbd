import type {
  BridgeStatus,
  ClosurePhase,
  ClosureReason,
  MaintenanceWindow,
} from "../schemas/bridge";
import type { DurationQuartiles } from "./historyEstimate";

/** What one successful read of a status page says about one bridge. */
export type PageReading = {
  status: BridgeStatus;
  closurePhase: ClosurePhase | null;
  closureReason: ClosureReason | null;
  /** The time in "Fully Raised since hh:mm". */
  raisedSinceMs: number | null;
  nextLiftAtMs: number | null;
  maintenanceWindows: MaintenanceWindow[];
};

/** What the tracked vessels imply for one bridge. */
export type VesselAssessment = {
  /** The vessel warning, or null when no vessel is about to close the bridge. */
  warning: { vesselMmsi: string; closingAtMs: number | null } | null;
  /** The vessel that causes a closure, if the bridge is closed. */
  causeVesselMmsi: string | null;
  /** The passing time plus the clearance time, if the bridge is closed. */
  reopenAtMs: number | null;
};

export const EMPTY_VESSEL_ASSESSMENT: VesselAssessment = {
  warning: null,
  causeVesselMmsi: null,
  reopenAtMs: null,
};

/** The inputs of the status rules that do not come from the status page. */
export type StatusContext = {
  quartiles: DurationQuartiles | null;
  vessels: VesselAssessment;
  nowMs: number;
};
