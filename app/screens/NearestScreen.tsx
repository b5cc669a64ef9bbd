import { resolveNearestBridgeId } from "@bascule/domain/navigation/nearestBridge";
import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import type { StackScreenProps } from "@/app/navigation/routes";
import { useFollowsStore } from "@/context/FollowsContext";
import { useDeviceLocation } from "@/context/LocationContext";

/**
 * The destination of bascule://nearest and of the Control Center button. It
 * draws nothing, and replaces the stack with the tabs and the resolved bridge.
 */
export function NearestScreen({ navigation }: StackScreenProps<"Nearest">) {
  const refreshLocation = useDeviceLocation((state) => state.refresh);
  const followsStore = useFollowsStore();

  useEffect(() => {
    void refreshLocation().then(({ position }) => {
      if (!navigation.isFocused()) {
        // A later request is on top. With `target`, only this route is removed.
        navigation.dispatch({
          ...StackActions.pop(),
          target: navigation.getState().key,
        });
        return;
      }
      const { bridgeIds } = followsStore.getState();
      const bridgeId = resolveNearestBridgeId(position, bridgeIds);
      navigation.popTo("Tabs", { screen: "Bridges" });
      if (bridgeId !== null) navigation.navigate("BridgeDetail", { bridgeId });
    });
  }, [navigation, refreshLocation, followsStore]);

  return null;
}
