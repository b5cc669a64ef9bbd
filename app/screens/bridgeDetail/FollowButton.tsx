import { BRIDGE_DETAIL_MESSAGES } from "@bascule/domain/messages/bridgeDetailMessages";

import { RoundButton } from "@/components/RoundButton";
import { useFollows } from "@/context/FollowsContext";
import { useServices } from "@/context/ServicesContext";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export function FollowButton({ bridgeId }: { bridgeId: string }) {
  const theme = useTheme();
  const messages = useMessages(BRIDGE_DETAIL_MESSAGES);
  const { playHaptic } = useServices();
  const isFollowed = useFollows((state) => state.bridgeIds.includes(bridgeId));
  const toggleFollow = useFollows((state) => state.toggleFollow);

  function handlePress() {
    playHaptic();
    toggleFollow(bridgeId);
  }

  return (
    <RoundButton
      variant="plain"
      icon={isFollowed ? "star" : "star-outline"}
      color={isFollowed ? theme.accent : theme.textPrimary}
      label={isFollowed ? messages.unfollow : messages.follow}
      onPress={handlePress}
    />
  );
}
