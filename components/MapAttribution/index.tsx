import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type MapAttributionProps = { basemap: "apple" | "bundled" };

/** Apple's map shows its own credit. The crossings are OpenStreetMap data. */
const CREDITS = {
  apple: "© OpenStreetMap",
  bundled: "© OpenStreetMap · Natural Earth · GSHHG",
};

/** The data credit, in the bottom trailing corner of a map. */
export function MapAttribution({ basemap }: MapAttributionProps) {
  const backgroundColor = useTheme().background;
  return (
    <View style={[styles.attribution, { backgroundColor }]}>
      <AppText variant="caption" tone="secondary" style={styles.text}>
        {CREDITS[basemap]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
    borderTopLeftRadius: SPACING.sm,
    pointerEvents: "none",
  },
  text: { fontSize: 10, lineHeight: 16 },
});
