import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

export type FixedCrossingSymbolProps = { size: number };

const ROAD_PATH =
  "M12.2 9.5L9 22.5M19.8 9.5L23 22.5M16 9.5v2M16 15v2M16 20.5v2";

/** A road, not a tick: there is no live status for a fixed crossing. */
export function FixedCrossingSymbol({ size }: FixedCrossingSymbolProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Circle cx={16} cy={16} r={16} fill={theme.accentTint} />
        <Path
          d={ROAD_PATH}
          stroke={theme.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
