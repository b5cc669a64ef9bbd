import { getCauseMmsi } from "@bascule/domain/display/causeVessel";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { useShallow } from "zustand/react/shallow";

import { useFeed } from "@/context/FeedContext";

/** The first of `bridgeIds` that a vessel closes or is about to, and that vessel. */
export function useCauseVessel(
  bridgeIds: readonly string[],
): { bridge: Bridge; mmsi: string } | null {
  return useFeed(
    useShallow(({ bridgesById, nowMs }) => {
      for (const bridgeId of bridgeIds) {
        const bridge = bridgesById[bridgeId];
        const mmsi = bridge && getCauseMmsi(bridge, nowMs);
        if (mmsi) return { bridge, mmsi };
      }
      return null;
    }),
  );
}
