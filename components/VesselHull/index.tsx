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
  "M0-14C3.6-10.6 5-7 5-3V11Q5 13 3 13H-3Q-5 13-5 11V-3C-5-7-3.6-10.6 0-14Z";
const DECK_PATH = "M-1.6 9.2h3.2M0-5V4.5";
const HIGHLIGHT_SCALE = 1.25;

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
            <Path
              d={DECK_PATH}
              stroke={theme.background}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </>
        )}
      </Svg>
    </View>
  );
}
