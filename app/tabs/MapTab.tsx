import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { useWindowDimensions } from "react-native";

import { FeedPlaceholder } from "@/app/shared/FeedPlaceholder";
import { ScreenBody } from "@/components/ScreenBody";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { TabScreen } from "@/components/TabScreen";
import { RADII } from "@/constants/theme";
import { useHasBridges } from "@/context/FeedContext";
import { useMessages } from "@/hooks/useMessages";

import { MapScreen } from "./map/MapScreen";

const SKELETON_HEIGHT_FRACTION = 0.68;

/** The map, or the reason why there is no bridge to put on it yet. */
export function MapTab() {
  const { tabs } = useMessages(COMMON_MESSAGES);
  const { loading } = useMessages(BRIDGE_LIST_MESSAGES);
  const { height } = useWindowDimensions();
  const hasBridges = useHasBridges();
  if (hasBridges) return <MapScreen />;
  return (
    <TabScreen title={tabs.Map}>
      <ScreenBody>
        <FeedPlaceholder
          skeleton={
            <Skeleton label={loading}>
              <SkeletonBlock
                height={height * SKELETON_HEIGHT_FRACTION}
                borderRadius={RADII.card}
              />
            </Skeleton>
          }
        />
      </ScreenBody>
    </TabScreen>
  );
}
