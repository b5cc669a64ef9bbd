import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

export type VesselIconProps = { color: string; size: number };

const SHIP_PATH =
  "M3 13.5h18l-2.6 6.5H5.6zM7 13.5V8.5h10v5M12 8.5V4M9.8 5.6h4.4";

/** A ship seen from the bow, for cards. The map uses `VesselHull`. */
export function VesselIcon({ color, size }: VesselIconProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={SHIP_PATH}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
