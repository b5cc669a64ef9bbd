import type { MapSize } from "@bascule/domain/map/camera";
import type { Toponym } from "@bascule/domain/map/toponyms";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { LABEL_MAX_SCALE } from "@/components/MapLabel/labelSize";
import { MAP_COLORS } from "@/constants/mapColors";
import { useAppearance, useTheme } from "@/hooks/useTheme";

export type ToponymLabelProps = {
  name: string;
  kind: Toponym["kind"];
  size: MapSize;
};

/** The name of a town or a lake, drawn as part of the basemap. */
export function ToponymLabel({ name, kind, size }: ToponymLabelProps) {
  const theme = useTheme();
  const mapColors = MAP_COLORS[useAppearance()];
  const isWater = kind === "water";
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <AppText
        variant="caption"
        weight={isWater ? "regular" : "medium"}
        color={isWater ? mapColors.waterLabel : theme.textSecondary}
        maxScale={LABEL_MAX_SCALE}
        numberOfLines={1}
        style={
          isWater
            ? styles.water
            : [styles.town, { textShadowColor: mapColors.land }]
        }
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  town: { textShadowRadius: 3, textShadowOffset: { width: 0, height: 0 } },
  water: { letterSpacing: 0.6 },
});
