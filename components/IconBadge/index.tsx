import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconBadgeProps = {
  icon: IconName;
  /** The diameter. Default: 32. */
  size?: number;
  /** Default: "accent". */
  tone?: "accent" | "destructive";
};

const ICON_SIZE_RATIO = 0.54;

/** An icon on a tinted disc. */
export function IconBadge({
  icon,
  size = 32,
  tone = "accent",
}: IconBadgeProps) {
  const theme = useTheme();
  const { text, tint } =
    tone === "destructive"
      ? theme.status.closed
      : { text: theme.accent, tint: theme.accentTint };
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
