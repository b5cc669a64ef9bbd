import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type SwitchControlProps = {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const SLIDE_DURATION_MS = 180;

export function SwitchControl({ label, isOn, onChange }: SwitchControlProps) {
  const theme = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: SLIDE_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [
        styles.target,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? theme.accent : theme.border },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? theme.onAccent : theme.textSecondary },
            thumbStyle,
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
