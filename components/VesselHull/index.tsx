import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { MAP_COLORS } from "@/constants/mapColors";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useAppearance, useTheme } from "@/hooks/useTheme";

export type VesselHullProps = {
  /** Null draws a dot, because a hull would claim a direction. */
  headingDeg: number | null;
  /** The ship that causes a closure or a warning. */
  isHighlighted: boolean;
};

/** Both point north, around the origin. */
const HULL_PATH =
  "M0-15C4.6-11.5 6.5-6.5 6.5-1V8C6.5 12 4.5 14 0 14S-6.5 12-6.5 8V-1C-6.5-6.5-4.6-11.5 0-15Z";
const DECK_PATH =
  "M-3.4 6.4h6.8v3.4h-6.8zM-2.2-.2h4.4v3.6h-4.4zM-2.2-5.6h4.4v3.6h-4.4z";
const HIGHLIGHT_SCALE = 1.2;

/** A ship seen from above, rotated to its heading. */
export function VesselHull({ headingDeg, isHighlighted }: VesselHullProps) {
  const theme = useTheme();
  const { vessel: vesselColor } = MAP_COLORS[useAppearance()];
  const paint = {
    fill: isHighlighted ? theme.accent : vesselColor,
    stroke: theme.background,
    strokeWidth: 1.5,
  };
  const scale = isHighlighted ? HIGHLIGHT_SCALE : 1;
  return (
    <View
      testID={isHighlighted ? "highlighted-hull" : "hull"}
      style={{ transform: [{ rotate: `${headingDeg ?? 0}deg` }, { scale }] }}
    >
      <Svg
        width={MIN_TOUCH_SIZE}
        height={MIN_TOUCH_SIZE}
        viewBox="-22 -22 44 44"
      >
        {isHighlighted && (
          <Circle r={17} fill={theme.accent} fillOpacity={0.2} />
        )}
        {headingDeg === null ? (
          <Circle r={6} {...paint} />
        ) : (
          <>
            <Path d={HULL_PATH} strokeLinejoin="round" {...paint} />
            <Path d={DECK_PATH} fill={theme.background} fillOpacity={0.85} />
          </>
        )}
      </Svg>
    </View>
  );
}
