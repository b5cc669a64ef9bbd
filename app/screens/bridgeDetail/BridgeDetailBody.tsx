import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { BridgeReference } from "@bascule/domain/schemas/referenceData";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { FeedBanner } from "@/app/shared/FeedBanner";
import { ButtonRow } from "@/components/ButtonRow";
import { ClosureHistory } from "@/components/ClosureHistory";
import { MaintenanceList } from "@/components/MaintenanceList";
import { StatusCard } from "@/components/StatusCard";
import { SPACING } from "@/constants/theme";
import { useFeed, useNowMs } from "@/context/FeedContext";

import { CauseVesselCard } from "./CauseVesselCard";
import { FollowLiveButton } from "./FollowLiveButton";
import { LocationMap } from "./LocationMap";
import { NavigateButton } from "./NavigateButton";
import { NotifyButton } from "./NotifyButton";
import { OtherCrossings } from "./OtherCrossings";
import { useStatusAnnouncement } from "./useStatusAnnouncement";

type BridgeDetailBodyProps = { bridge: Bridge; reference: BridgeReference };

export function BridgeDetailBody({ bridge, reference }: BridgeDetailBodyProps) {
  const bridgeId = bridge.id;
  const nowMs = useNowMs();
  const hasHistory = useFeed((state) => state.hasSnapshot);
  const closures = useFeed(
    useShallow((state) =>
      state.recentClosures.filter((closure) => closure.bridgeId === bridgeId),
    ),
  );
  useStatusAnnouncement(bridge, nowMs);
  return (
    <>
      <View style={{ gap: SPACING.md }}>
        <FeedBanner regionId={bridge.regionId} />
        <StatusCard bridge={bridge} reference={reference} nowMs={nowMs} />
        <ButtonRow>
          <FollowLiveButton bridgeId={bridgeId} />
          <NotifyButton bridgeId={bridgeId} />
          <NavigateButton bridgeId={bridgeId} />
        </ButtonRow>
        <CauseVesselCard bridgeId={bridgeId} />
      </View>
      <OtherCrossings bridgeId={bridgeId} />
      <MaintenanceList windows={bridge.maintenanceWindows} nowMs={nowMs} />
      {hasHistory && <ClosureHistory closures={closures} nowMs={nowMs} />}
      <LocationMap bridgeId={bridgeId} />
    </>
  );
}
