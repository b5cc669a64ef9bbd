import { PALETTES } from "@bascule/domain/display/palette";
import type { DevicePlatform } from "@bascule/domain/schemas/install";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";

import { DrawnWidget } from "./DrawnWidget";
import {
  CELL_GAP,
  CELL_SIZE,
  DOUBLE_CELL_SIZE,
  PhoneFrame,
} from "./PhoneFrame";

const APP_ICON_COUNT = 4;

export function WidgetDrawing({ platform }: { platform: DevicePlatform }) {
  const borderRadius = platform === "ios" ? RADII.button : RADII.pill;
  const appIcons = Array.from({ length: APP_ICON_COUNT }, (_, index) => (
    <View key={index} style={[styles.appIcon, { borderRadius }]} />
  ));
  return (
    <PhoneFrame platform={platform} screenColor={PALETTES.light.accent}>
      <DrawnWidget />
      <View style={styles.iconBlock}>{appIcons}</View>
      {appIcons}
    </PhoneFrame>
  );
}

const styles = StyleSheet.create({
  iconBlock: {
    width: DOUBLE_CELL_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: CELL_GAP,
  },
  appIcon: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    backgroundColor: PALETTES.light.background,
    opacity: 0.2,
  },
});
