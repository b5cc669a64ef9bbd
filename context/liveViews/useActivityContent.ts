import {
  buildActivityContent,
  type ActivityContent,
} from "@bascule/domain/activity/activityContent";
import { useMemo } from "react";

import { useLocale } from "@/hooks/useMessages";

import { useBridge, useFeed, useNowMs } from "../FeedContext";

/** What an activity for `bridgeId` shows now; null until the feed has the bridge. */
export function useActivityContent(bridgeId: string): ActivityContent | null {
  const bridge = useBridge(bridgeId);
  const locale = useLocale();
  const nowMs = useNowMs();
  const lastClosure = useFeed(
    ({ recentClosures }) =>
      recentClosures.find(
        (closure) => closure.bridgeId === bridgeId && closure.endedAt !== null,
      ) ?? null,
  );
  const vesselMmsi =
    bridge?.status === "open"
      ? lastClosure?.vesselMmsi
      : bridge?.causeVesselMmsi;
  const vesselName = useFeed(({ vesselsByMmsi }) =>
    vesselMmsi ? (vesselsByMmsi[vesselMmsi]?.name ?? null) : null,
  );
  return useMemo(
    () =>
      bridge
        ? buildActivityContent({
            bridge,
            vesselName,
            lastClosure,
            locale,
            nowMs,
          })
        : null,
    [bridge, vesselName, lastClosure, locale, nowMs],
  );
}
