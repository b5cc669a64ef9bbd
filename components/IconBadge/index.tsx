import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconBadgeProps = {
  icon: IconName;
  /** The diameter. Default: 32. */
  size?: number;
};

const ICON_SIZE_RATIO = 0.54;

/** An accent icon on a tinted disc. */
export function IconBadge({ icon, size = 32 }: IconBadgeProps) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: theme.accentTint },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={theme.accent}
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
