import { StyleSheet, View } from "react-native";
import { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";

import { useIllustrationColors } from "./illustrationColors";
import { SceneLayer } from "./SceneLayer";

export type SpanProps = {
  /** From 0 when the span is down to 1 when it is fully raised. */
  liftFraction: SharedValue<number>;
};

const RAISED_ANGLE_DEG = 66;

function Leaf({ liftFraction }: SpanProps) {
  const { steel, concrete } = useIllustrationColors();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-RAISED_ANGLE_DEG * liftFraction.get()}deg` }],
  }));
  return (
    <SceneLayer style={[styles.leaf, rotationStyle]}>
      <Path
        d="M128 105l9-19 61 13v6"
        fill="none"
        stroke={steel}
        strokeWidth={2.6}
      />
      <Path
        d="M137 86l9 19 8-15.4 8 15.4 7-12.2 7 12.2 6-9.4 6 9.4 10-6"
        fill="none"
        stroke={steel}
        strokeWidth={1.5}
      />
      <Path d="M128 104h71.5v3l-71.5 2.5z" fill={steel} />
      <Circle cx={128} cy={105} r={6} fill={steel} />
      <Circle cx={128} cy={105} r={2.2} fill={concrete} />
    </SceneLayer>
  );
}

/** Two leaves, each of which turns on its pier. */
export function BasculeSpan({ liftFraction }: SpanProps) {
  return (
    <>
      <Leaf liftFraction={liftFraction} />
      <View style={[StyleSheet.absoluteFill, styles.mirrored]}>
        <Leaf liftFraction={liftFraction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The pivot, at (128, 105).
  leaf: { transformOrigin: "32% 70%" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
