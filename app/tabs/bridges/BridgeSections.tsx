import { BRIDGE_LIST_MESSAGES } from "@bascule/domain/messages/bridgeListMessages";
import { useShallow } from "zustand/react/shallow";

import { ConnectedBridgeRow } from "@/app/shared/ConnectedBridgeRow";
import { Section } from "@/components/Section";
import { useFeed } from "@/context/FeedContext";
import { useFollows } from "@/context/FollowsContext";
import { useLocale, useMessages } from "@/hooks/useMessages";

/** The followed bridges, then each region. A null `regionId` shows them all. */
export function BridgeSections({ regionId }: { regionId: string | null }) {
  const locale = useLocale();
  const messages = useMessages(BRIDGE_LIST_MESSAGES);
  const regions = useFeed((state) => state.regions);
  const followedIds = useFollows((state) => state.bridgeIds);
  // Selects no status, so that a bridge event does not re-render the list.
  const regionIdsByBridgeId = useFeed(
    useShallow((state) =>
      Object.fromEntries(
        Object.values(state.bridgesById).map((bridge) => [
          bridge.id,
          bridge.regionId,
        ]),
      ),
    ),
  );

  const visibleIds = Object.keys(regionIdsByBridgeId).filter(
    (id) => regionId === null || regionIdsByBridgeId[id] === regionId,
  );
  const sections = [
    {
      title: messages.following,
      bridgeIds: followedIds.filter((id) => visibleIds.includes(id)),
    },
    ...regions.map((region) => ({
      title: region.names[locale],
      bridgeIds: visibleIds.filter(
        (id) =>
          regionIdsByBridgeId[id] === region.id && !followedIds.includes(id),
      ),
    })),
  ];

  return sections
    .filter(({ bridgeIds }) => bridgeIds.length > 0)
    .map(({ title, bridgeIds }) => (
      <Section key={title} title={title}>
        {bridgeIds.map((bridgeId) => (
          <ConnectedBridgeRow key={bridgeId} bridgeId={bridgeId} />
        ))}
      </Section>
    ));
}
