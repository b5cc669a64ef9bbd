import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { TabParamList } from "@/app/navigation/routes";
import { useFeed } from "@/context/FeedContext";

type MapTabProps = BottomTabScreenProps<TabParamList, "Map">;

/** Calls `showBridge` once for each navigation to the map with a `bridgeId`. */
export function useLinkedBridge(showBridge: (bridge: Bridge) => void): void {
  const navigation = useNavigation<MapTabProps["navigation"]>();
  const bridgeId = useRoute<MapTabProps["route"]>().params?.bridgeId;
  // Bridges arrive one by one, so the linked one can come after the map opens.
  const bridge = useFeed((state) =>
    Object.values(state.bridgesById).find(({ id }) => id === bridgeId),
  );
  const handleBridge = useEffectEvent(showBridge);
  useEffect(() => {
    if (bridge === undefined) return;
    handleBridge(bridge);
    navigation.setParams({ bridgeId: undefined });
  }, [bridge, navigation]);
}
