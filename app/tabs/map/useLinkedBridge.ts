import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { TabParamList } from "@/app/navigation/routes";
import { useFeedStore } from "@/context/FeedContext";

type MapTabProps = BottomTabScreenProps<TabParamList, "Map">;

/** Calls `showBridge` once for each navigation to the map with a `bridgeId`. */
export function useLinkedBridge(showBridge: (bridge: Bridge) => void): void {
  const navigation = useNavigation<MapTabProps["navigation"]>();
  const bridgeId = useRoute<MapTabProps["route"]>().params?.bridgeId;
  const feedStore = useFeedStore();
  const handleBridge = useEffectEvent(showBridge);
  useEffect(() => {
    if (bridgeId === undefined) return;
    const bridges = Object.values(feedStore.getState().bridgesById);
    const bridge = bridges.find(({ id }) => id === bridgeId);
    if (bridge) handleBridge(bridge);
    navigation.setParams({ bridgeId: undefined });
  }, [bridgeId, feedStore, navigation]);
}
