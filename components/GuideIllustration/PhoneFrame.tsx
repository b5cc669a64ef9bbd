import { PALETTES } from "@bascule/domain/display/palette";
import type { DevicePlatform } from "@bascule/domain/schemas/install";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";

type PhoneFrameProps = {
  platform: DevicePlatform;
  screenColor: string;
  children: ReactNode;
};

/** The screen is a grid of four cells a row. */
export const CELL_SIZE = 50;
export const CELL_GAP = 10;
export const DOUBLE_CELL_SIZE = 2 * CELL_SIZE + CELL_GAP;

/** The upper part of a phone. Its children wrap on the grid. */
export function PhoneFrame({
  platform,
  screenColor,
  children,
}: PhoneFrameProps) {
  return (
    <View style={[styles.phone, { backgroundColor: screenColor }]}>
      <View style={[styles.camera, platform === "ios" && styles.island]} />
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    height: 212,
    alignItems: "center",
    gap: 12,
    paddingTop: 8,
    paddingHorizontal: 12,
    borderWidth: 4,
    borderBottomWidth: 0,
    borderTopLeftRadius: 38,
    borderTopRightRadius: 38,
    borderColor: PALETTES.light.textSecondary,
  },
  camera: {
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    backgroundColor: "black",
  },
  island: { width: 60 },
  grid: {
    width: 2 * DOUBLE_CELL_SIZE + CELL_GAP,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: CELL_GAP,
  },
});
