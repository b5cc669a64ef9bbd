import { useEffect, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type SkeletonProps = {
  /** What a screen reader says in place of the blocks. */
  label: string;
  children: ReactNode;
};

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.5;

/** Pulses its `SkeletonBlock` descendants, unless Reduce Motion is on. */
export function Skeleton({ label, children }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const pulse = withTiming(PULSE_MIN_OPACITY, {
      duration: PULSE_DURATION_MS,
    });
    opacity.set(withRepeat(pulse, -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ gap: SPACING.lg }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  borderRadius = RADII.pill,
  ...size
}: Pick<ViewStyle, "width" | "height" | "borderRadius">) {
  const theme = useTheme();
  return (
    <View style={{ ...size, borderRadius, backgroundColor: theme.border }} />
  );
}
