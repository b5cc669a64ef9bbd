import type { ClosureReason } from "@bascule/domain/schemas/bridge";
import type { ColumnType, Generated } from "kysely";

type Timestamp = ColumnType<Date, Date | string, Date | string>;

export type StatusTables = {
  bridgeStates: {
    bridgeId: string;
    version: number;
    /** A `BridgeState`. Written as JSON text and validated when it is read. */
    state: ColumnType<unknown, string, string>;
  };
  closures: {
    id: string;
    bridgeId: string;
    startedAt: Timestamp;
    endedAt: Timestamp | null;
    durationSec: number | null;
    vesselMmsi: string | null;
    reason: ClosureReason;
  };
  /** At most one row. */
  aisReception: { id: Generated<boolean>; lastMessageAt: Timestamp };
};
