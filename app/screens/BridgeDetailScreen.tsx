import { findCatalogBridge } from "@bascule/domain/catalog/bridges";
import { getShortRegionName } from "@bascule/domain/display/regionText";
import { BRIDGE_DETAIL_MESSAGES } from "@bascule/domain/messages/bridgeDetailMessages";
import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";

import type { StackScreenProps } from "@/app/navigation/routes";
import { FeedPlaceholder } from "@/app/shared/FeedPlaceholder";
import { EmptyState } from "@/components/EmptyState";
import { PushedScreen } from "@/components/PushedScreen";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { RADII } from "@/constants/theme";
import { useBridge, useBridgeReference, useFeed } from "@/context/FeedContext";
import { useLocale, useMessages } from "@/hooks/useMessages";
import { joinPhrases } from "@/utils/joinPhrases";

import { BridgeDetailBody } from "./bridgeDetail/BridgeDetailBody";
import { FollowButton } from "./bridgeDetail/FollowButton";

function DetailSkeleton() {
  const { loading } = useMessages(BRIDGE_LIST_MESSAGES);
  return (
    <Skeleton label={loading}>
      <SkeletonBlock height={280} borderRadius={RADII.statusCard} />
      <SkeletonBlock height={48} borderRadius={RADII.button} />
      <SkeletonBlock height={180} borderRadius={RADII.card} />
    </Skeleton>
  );
}

export function BridgeDetailScreen({
  route,
  navigation,
}: StackScreenProps<"BridgeDetail">) {
  const { bridgeId } = route.params;
  const locale = useLocale();
  const messages = useMessages(BRIDGE_DETAIL_MESSAGES);
  const bridge = useBridge(bridgeId);
  const reference = useBridgeReference(bridgeId);
  // The catalog names the bridge when a link opens it before any data arrives.
  const identity = bridge ?? findCatalogBridge(bridgeId);
  const region = useFeed((state) =>
    state.regions.find(({ id }) => id === identity?.regionId),
  );

  if (!identity || !reference) {
    return (
      <PushedScreen title="Bascule" onBack={navigation.goBack}>
        <EmptyState
          icon="help-outline"
          title={messages.notFoundTitle}
          message={messages.notFoundMessage}
          action={{
            label: messages.showBridges,
            onPress: () => navigation.popTo("Tabs", { screen: "Bridges" }),
          }}
        />
      </PushedScreen>
    );
  }

  const { officialNumber } = reference;
  return (
    // A link to another bridge reuses this screen, which must then start anew.
    <PushedScreen
      key={bridgeId}
      title={identity.names[locale]}
      subtitle={joinPhrases([
        region ? getShortRegionName(region, locale) : null,
        officialNumber === null ? null : messages.bridgeNumber(officialNumber),
      ])}
      onBack={navigation.goBack}
      action={<FollowButton bridgeId={bridgeId} />}
    >
      {bridge ? (
        <BridgeDetailBody bridge={bridge} reference={reference} />
      ) : (
        <FeedPlaceholder skeleton={<DetailSkeleton />} />
      )}
    </PushedScreen>
  );
}
