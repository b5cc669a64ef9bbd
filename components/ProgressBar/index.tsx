import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { applyOpacity } from "@/utils/applyOpacity";

export type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** A six-digit hex colour. */
  color: string;
};

const HEIGHT = 4;
const TRACK_OPACITY = 0.2;

export function ProgressBar({ fraction, color }: ProgressBarProps) {
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: applyOpacity(color, TRACK_OPACITY) },
      ]}
    >
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: RADII.pill },
});
