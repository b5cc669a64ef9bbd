import type { BridgeStatus } from "@bascule/domain/schemas/bridge";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { StatusSymbol } from "@/components/StatusSymbol";
import { MAP_SHADOW } from "@/constants/mapColors";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type BridgePinProps = {
  status: BridgeStatus;
  /** A cluster of two or more shows this count. */
  bridgeCount: number;
  isSelected: boolean;
};

export const PIN_DIAMETER = 32;
const OUTLINE_WIDTH = 2.5;

export function BridgePin({ status, bridgeCount, isSelected }: BridgePinProps) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.target,
        isSelected && [
          styles.selected,
          { borderColor: theme.textPrimary, backgroundColor: theme.background },
        ],
      ]}
    >
      <View style={[styles.disc, { backgroundColor: theme.background }]}>
        <StatusSymbol status={status} size={PIN_DIAMETER - 2 * OUTLINE_WIDTH} />
        {bridgeCount > 1 && (
          <View
            style={[
              styles.count,
              {
                backgroundColor: theme.textPrimary,
                borderColor: theme.background,
              },
            ]}
          >
            <AppText
              weight="bold"
              color={theme.background}
              style={styles.countText}
            >
              {bridgeCount}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  selected: { borderWidth: OUTLINE_WIDTH },
  disc: {
    padding: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
    boxShadow: MAP_SHADOW,
  },
  count: {
    position: "absolute",
    top: -6,
    right: -6,
    width: 19,
    height: 19,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1.5,
  },
  countText: { fontSize: 11, lineHeight: 14 },
});
