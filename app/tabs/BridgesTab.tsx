import { getShortRegionName } from "@bascule/domain/display/regionText";
import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";
import { RefreshControl, type ScrollView } from "react-native";

import { FeedBanner } from "@/app/shared/FeedBanner";
import { FeedPlaceholder } from "@/app/shared/FeedPlaceholder";
import { BridgeListSkeleton } from "@/components/BridgeListSkeleton";
import { ScreenBody } from "@/components/ScreenBody";
import { TabScreen } from "@/components/TabScreen";
import { UnderlinedTabs } from "@/components/UnderlinedTabs";
import { useFeed, useHasBridges, useRefreshFeed } from "@/context/FeedContext";
import { useLocale, useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

import { BridgeSections } from "./bridges/BridgeSections";
import { ConnectionIndicator } from "./bridges/ConnectionIndicator";
import { NearestButton } from "./bridges/NearestButton";

export function BridgesTab() {
  const theme = useTheme();
  const locale = useLocale();
  const messages = useMessages(BRIDGE_LIST_MESSAGES);
  const { tabs } = useMessages(COMMON_MESSAGES);
  const regions = useFeed((state) => state.regions);
  const hasBridges = useHasBridges();
  const refreshFeed = useRefreshFeed();
  const [regionId, setRegionId] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<ScrollView>(null);
  useScrollToTop(listRef);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshFeed();
    setIsRefreshing(false);
  }

  return (
    <TabScreen
      title={tabs.Bridges}
      titleAccessory={<ConnectionIndicator />}
      action={<NearestButton />}
    >
      <UnderlinedTabs
        tabs={[
          { value: null, label: messages.allRegions },
          ...regions.map((region) => ({
            value: region.id,
            label: getShortRegionName(region, locale),
          })),
        ]}
        selectedValue={regionId}
        onSelect={setRegionId}
      />
      {/* The key returns the list to its top when the region changes. */}
      <ScreenBody
        key={regionId}
        ref={listRef}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void handleRefresh()}
            tintColor={theme.textSecondary}
            colors={[theme.accent]}
            progressBackgroundColor={theme.surface}
          />
        }
      >
        <FeedBanner regionId={regionId} />
        {hasBridges ? (
          <BridgeSections regionId={regionId} />
        ) : (
          <FeedPlaceholder skeleton={<BridgeListSkeleton />} />
        )}
      </ScreenBody>
    </TabScreen>
  );
}
