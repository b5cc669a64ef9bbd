import { StyleSheet } from "react-native";
import { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Circle, Path, Rect } from "react-native-svg";

import { useIllustrationColors } from "./illustrationColors";
import { SceneLayer } from "./SceneLayer";

export type ShipProps = {
  /** From 0 on the horizon to 1 between the piers. */
  proximity: SharedValue<number>;
};

/** A lake freighter, seen from ahead. */
export function Ship({ proximity }: ShipProps) {
  const {
    hull,
    hullShade,
    cabin,
    cabinShade,
    cabinOutline,
    window,
    steel,
    foam,
  } = useIllustrationColors();
  const distanceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, proximity.get() * 1.5),
    transform: [{ scale: proximity.get() }],
  }));
  return (
    <SceneLayer style={[styles.ship, distanceStyle]}>
      <Path d="M200 70V54m-6 7h12m-9-4h6" stroke={steel} strokeWidth={1.5} />
      <Path
        d="M181 70h38l-2 11v23h-34V81z"
        fill={cabin}
        stroke={cabinOutline}
        strokeWidth={1.4}
      />
      <Rect
        x={200}
        y={82}
        width={16.3}
        height={22}
        fill={cabinShade}
        opacity={0.5}
      />
      <Path d="M180 69.5h40M175 81.5h50" stroke={steel} strokeWidth={2} />
      <Path
        d="M185 73h6v4.5h-6zm8 0h6v4.5h-6zm8 0h6v4.5h-6zm8 0h6v4.5h-6zM188 87h3v3h-3zm7 0h3v3h-3zm7 0h3v3h-3zm7 0h3v3h-3z"
        fill={window}
      />
      <Path d="M200 96l-30 6c0 14 3 27 8 38h22z" fill={hull} />
      <Path d="M200 96l30 6c0 14-3 27-8 38h-22z" fill={hullShade} />
      <Path
        d="M171.3 107l28.7-5.5 28.7 5.5"
        fill="none"
        stroke={cabin}
        strokeWidth={1.6}
        strokeLinecap="butt"
      />
      <Circle cx={186} cy={113} r={2} fill={window} opacity={0.6} />
      <Circle cx={214} cy={113} r={2} fill={window} opacity={0.6} />
      <Path
        d="M164 137q10-8 22-5 8-5 14-5t14 5q12-3 22 5z"
        fill={foam}
        opacity={0.85}
      />
    </SceneLayer>
  );
}

const styles = StyleSheet.create({
  // The horizon, so that a smaller ship is a more distant one.
  ship: { transformOrigin: "50% 80%" },
});
