import type { VesselFact } from "@bascule/domain/map/vesselText";
import { VESSEL_MESSAGES } from "@bascule/domain/messages/vesselMessages";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useFontScale } from "@/hooks/useFontScale";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type VesselFactsProps = { facts: readonly VesselFact[] };

const MIN_TILE_WIDTH = 108;

/** One tile per figure. Tiles that do not fit on a line wrap. */
export function VesselFacts({ facts }: VesselFactsProps) {
  const theme = useTheme();
  const { notReported } = useMessages(VESSEL_MESSAGES);
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <View style={styles.tiles}>
      {facts.map(({ label, value, detail }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { flexBasis, backgroundColor: theme.surface }]}
        >
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          {value === null ? (
            <AppText variant="secondary" weight="semibold" tone="secondary">
              {notReported}
            </AppText>
          ) : (
            <AppText variant="rowTitle" weight="bold">
              {value}
            </AppText>
          )}
          {detail !== null && (
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    gap: SPACING.xxs,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
});
