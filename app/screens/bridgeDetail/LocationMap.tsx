import type { MapCamera } from "@bascule/domain/map/camera";
import { MAP_MESSAGES } from "@bascule/domain/messages/mapMessages";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { SeawayMap } from "@/app/shared/map/SeawayMap";
import { Icon } from "@/components/Icon";
import { Section } from "@/components/Section";
import { MAP_SHADOW } from "@/constants/mapColors";
import {
  PRESSED_OPACITY,
  RADII,
  SCREEN_PADDING,
  SPACING,
} from "@/constants/theme";
import { useBridge } from "@/context/FeedContext";
import { useLocale, useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

const MAP_HEIGHT = 200;

/** About 1.2 km on each side of the span: a ship that causes a lift is in view. */
const PREVIEW_ZOOM = 12.2;

/** A still map of the bridge and the ships near it. A press opens the Map tab. */
export function LocationMap({ bridgeId }: { bridgeId: string }) {
  const theme = useTheme();
  const messages = useMessages(MAP_MESSAGES);
  const locale = useLocale();
  const navigation = useNavigation();
  const width = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const bridge = useBridge(bridgeId);
  const { lat = 0, lng = 0 } = bridge ?? {};
  const camera: MapCamera = useMemo(
    () => ({ center: { lat, lng }, zoom: PREVIEW_ZOOM }),
    [lat, lng],
  );
  if (!bridge) return null;

  return (
    <Section title={messages.locationTitle}>
      <Pressable
        role="button"
        aria-label={messages.openInMap(bridge.names[locale])}
        onPress={() =>
          navigation.navigate(
            "Tabs",
            { screen: "Map", params: { bridgeId } },
            { pop: true },
          )
        }
        style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
      >
        <View
          aria-hidden
          style={[styles.map, { backgroundColor: theme.surface }]}
        >
          <SeawayMap
            isInteractive={false}
            size={{ width, height: MAP_HEIGHT }}
            camera={camera}
            settledCamera={camera}
            selectedBridgeIds={[bridgeId]}
          />
        </View>
        <View style={styles.cover}>
          <View
            style={[styles.expandHint, { backgroundColor: theme.background }]}
          >
            <Icon name="expand-outline" size={16} />
          </View>
        </View>
      </Pressable>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, pointerEvents: "none" },
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    padding: SPACING.sm,
  },
  expandHint: {
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    boxShadow: MAP_SHADOW,
  },
});
