import { CANAL_IDS, type CanalId } from "@bascule/domain/map/cameraPresets";
import { MAP_MESSAGES } from "@bascule/domain/messages/mapMessages";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from "@/constants/theme";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type CanalSwitcherProps = {
  /** The canal in view; null for the whole system. */
  selectedCanalId: CanalId | null;
  onSelect: (canalId: CanalId) => void;
};

/** Both buttons share the title's line. */
const MAX_TEXT_SCALE = 1.3;

export function CanalSwitcher({
  selectedCanalId,
  onSelect,
}: CanalSwitcherProps) {
  const theme = useTheme();
  const messages = useMessages(MAP_MESSAGES);
  return (
    <View style={styles.row}>
      {CANAL_IDS.map((canalId) => {
        const isSelected = canalId === selectedCanalId;
        return (
          <Pressable
            key={canalId}
            role="button"
            aria-label={messages.canalNames[canalId]}
            aria-selected={isSelected}
            onPress={() => onSelect(canalId)}
            style={({ pressed }) => [
              styles.target,
              pressed && { opacity: PRESSED_OPACITY },
            ]}
          >
            <View
              style={[
                styles.pill,
                isSelected
                  ? {
                      borderColor: theme.accent,
                      backgroundColor: theme.accentTint,
                    }
                  : { borderColor: theme.border },
              ]}
            >
              <AppText
                variant="secondary"
                weight="semibold"
                tone={isSelected ? "accent" : "primary"}
                maxScale={MAX_TEXT_SCALE}
              >
                {messages.canalShortNames[canalId]}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTH,
  },
});
