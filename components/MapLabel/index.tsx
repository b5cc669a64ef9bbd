import type { MapSize } from "@bascule/domain/map/camera";
import type { LabelSide } from "@bascule/domain/map/labelPlacement";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { FixedCrossingSymbol } from "@/components/FixedCrossingSymbol";
import { StatusSymbol } from "@/components/StatusSymbol";
import { MAP_SHADOW } from "@/constants/mapColors";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import {
  LABEL_GAP,
  LABEL_MARGIN,
  LABEL_MAX_SCALE,
  LABEL_PADDING,
  LABEL_SYMBOL_SIZE,
  type LabelLine,
} from "./labelSize";

export type MapLabelProps = {
  lines: readonly LabelLine[];
  /** From `estimateLabelSize`. The visible label can be narrower. */
  size: MapSize;
  /** The side of its pin that the label is on. */
  side: LabelSide;
};

const ALIGNMENTS = {
  right: "flex-start",
  left: "flex-end",
  center: "center",
  above: "center",
  below: "center",
} as const;

function LabelRow({ name, symbol, countdown }: LabelLine) {
  const theme = useTheme();
  const textProps = {
    variant: "caption",
    maxScale: LABEL_MAX_SCALE,
    numberOfLines: 1,
  } as const;
  return (
    <View style={styles.line}>
      {symbol === "fixed" ? (
        <FixedCrossingSymbol size={LABEL_SYMBOL_SIZE} />
      ) : (
        symbol && <StatusSymbol status={symbol} size={LABEL_SYMBOL_SIZE} />
      )}
      <AppText
        {...textProps}
        weight={symbol === "fixed" ? "medium" : "semibold"}
        tone={symbol === "fixed" ? "secondary" : "primary"}
      >
        {name}
      </AppText>
      {countdown && (
        <AppText
          {...textProps}
          weight="bold"
          color={theme.status[countdown.status].text}
        >
          {countdown.text}
        </AppText>
      )}
    </View>
  );
}

/** The names beside a pin. A screen reader gets them from the pin instead. */
export function MapLabel({ lines, size, side }: MapLabelProps) {
  const backgroundColor = useTheme().background;
  return (
    <View
      aria-hidden
      style={[styles.frame, size, { alignItems: ALIGNMENTS[side] }]}
    >
      <View style={[styles.label, { backgroundColor }]}>
        {lines.map((line) => (
          <LabelRow key={line.name} {...line} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center", padding: LABEL_MARGIN },
  label: {
    paddingHorizontal: LABEL_PADDING.horizontal,
    paddingVertical: LABEL_PADDING.vertical,
    borderRadius: SPACING.sm,
    boxShadow: MAP_SHADOW,
  },
  line: { flexDirection: "row", alignItems: "center", gap: LABEL_GAP },
});
