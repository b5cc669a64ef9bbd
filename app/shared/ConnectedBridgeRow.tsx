import { useNavigation } from "@react-navigation/native";

import { BridgeRow } from "@/components/BridgeRow";
import { useBridge, useIsRailOnly, useNowMs } from "@/context/FeedContext";

/** Subscribes to one bridge, so that an event re-renders this row only. */
export function ConnectedBridgeRow({ bridgeId }: { bridgeId: string }) {
  const navigation = useNavigation();
  const bridge = useBridge(bridgeId);
  const isRailOnly = useIsRailOnly(bridgeId);
  const nowMs = useNowMs();
  if (!bridge) return null;
  return (
    <BridgeRow
      bridge={bridge}
      isRailOnly={isRailOnly}
      nowMs={nowMs}
      onPress={() => navigation.navigate("BridgeDetail", { bridgeId })}
    />
  );
}
