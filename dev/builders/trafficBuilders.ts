import type { Snapshot } from "@bascule/domain/schemas/feed";
import type { Vessel } from "@bascule/domain/schemas/vessel";

import { buildClosedBridge, buildVessel } from "@/dev/builders/domainBuilders";

/** Carlton St, closed by the default vessel of `buildVessel`. */
export function buildVesselClosure(
  vesselOverrides: Partial<Vessel> = {},
): Pick<Snapshot, "bridges" | "vessels"> {
  const vessel = buildVessel(vesselOverrides);
  return {
    bridges: [buildClosedBridge({ causeVesselMmsi: vessel.mmsi })],
    vessels: [vessel],
  };
}
