import { StyleSheet, View } from "react-native";

import { BasculeMark } from "@/components/BasculeMark";
import { useFeed } from "@/context/FeedContext";
import { useTheme } from "@/hooks/useTheme";

const MARK_SIZE = 160;

/**
 * The system shows the app's last frame in the app switcher and on return,
 * before any code runs. This cover keeps an old "Open" out of that frame.
 */
export function SuspendedCover() {
  const theme = useTheme();
  const isSuspended = useFeed((state) => state.connection === "suspended");
  if (!isSuspended) return null;
  return (
    <View
      testID="suspended-cover"
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: theme.background },
      ]}
    >
      <BasculeMark size={MARK_SIZE} color={theme.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center" },
});
