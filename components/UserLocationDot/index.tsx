import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { MAP_COLORS } from "@/constants/mapColors";
import { useAppearance, useTheme } from "@/hooks/useTheme";

export type UserLocationDotProps = { label: string };

const LOCATION_DOT_DIAMETER = 32;

export function UserLocationDot({ label }: UserLocationDotProps) {
  const theme = useTheme();
  const { userLocation } = MAP_COLORS[useAppearance()];
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={LOCATION_DOT_DIAMETER}
        height={LOCATION_DOT_DIAMETER}
        viewBox="-16 -16 32 32"
      >
        <Circle r={16} fill={userLocation} fillOpacity={0.18} />
        <Circle
          r={7.5}
          fill={userLocation}
          stroke={theme.background}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}
