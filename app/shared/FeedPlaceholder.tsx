import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useFeed, useRefreshFeed } from "@/context/FeedContext";
import { useMessages } from "@/hooks/useMessages";

/** Shown until bridge data arrives: `skeleton`, or the reason. */
export function FeedPlaceholder({ skeleton }: { skeleton: ReactNode }) {
  const messages = useMessages(BRIDGE_LIST_MESSAGES);
  const { tryAgain } = useMessages(COMMON_MESSAGES);
  const connection = useFeed((state) => state.connection);
  const refreshFeed = useRefreshFeed();
  const action = { label: tryAgain, onPress: () => void refreshFeed() };
  switch (connection) {
    case "offline":
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={messages.offlineTitle}
          message={messages.offlineMessage}
          action={action}
        />
      );
    case "unreachable":
      return (
        <EmptyState
          icon="warning-outline"
          title={messages.unreachableTitle}
          message={messages.unreachableMessage}
          action={action}
        />
      );
    default:
      return skeleton;
  }
}
