import { MAP_MESSAGES } from "@bascule/domain/messages/mapMessages";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { VesselIcon } from "@/components/VesselIcon";
import { MAP_SHADOW } from "@/constants/mapColors";
import { RADII, SPACING } from "@/constants/theme";
import { useFeed } from "@/context/FeedContext";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

type MapControlsProps = {
  isLocating: boolean;
  onShowSystem: () => void;
  onCenterOnDriver: () => void;
};

function VesselsUnavailableNote() {
  const theme = useTheme();
  const messages = useMessages(MAP_MESSAGES);
  return (
    <View
      accessible
      role="status"
      style={[
        styles.note,
        styles.raised,
        { backgroundColor: theme.background },
      ]}
    >
      <VesselIcon size={16} color={theme.textSecondary} />
      <AppText
        variant="caption"
        weight="medium"
        tone="secondary"
        maxScale={1.5}
        style={styles.noteText}
      >
        {messages.vesselsUnavailable}
      </AppText>
    </View>
  );
}

/** The row at the bottom of the map. Touches between its parts reach the map. */
export function MapControls({
  isLocating,
  onShowSystem,
  onCenterOnDriver,
}: MapControlsProps) {
  const theme = useTheme();
  const messages = useMessages(MAP_MESSAGES);
  const hasVesselPositions = useFeed((state) => state.hasVesselPositions);
  return (
    <View style={styles.row}>
      {!hasVesselPositions && <VesselsUnavailableNote />}
      <View style={styles.buttons}>
        <RoundButton
          icon="scan-outline"
          label={messages.showAllBridges}
          style={styles.raised}
          onPress={onShowSystem}
        />
        <RoundButton
          icon="locate"
          label={messages.centerOnMe}
          color={theme.accent}
          isLoading={isLocating}
          style={styles.raised}
          onPress={onCenterOnDriver}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
  buttons: { marginStart: "auto", gap: SPACING.sm },
  raised: { boxShadow: MAP_SHADOW },
  note: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  noteText: { flexShrink: 1 },
});
