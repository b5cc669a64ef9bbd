import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { BORDER_WIDTH, PRESSED_OPACITY, SPACING } from "@/constants/theme";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

import type { TabParamList } from "./routes";

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: "Bridges", icon: "list-outline" },
  { name: "Map", icon: "map-outline" },
  { name: "Alerts", icon: "notifications-outline" },
  { name: "Settings", icon: "options-outline" },
];

/** Four labels must fit side by side at 320 points. */
const LABEL_MAX_SCALE = 1.25;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme();
  const messages = useMessages(COMMON_MESSAGES);
  const selectedName = state.routes[state.index]?.name;

  function handlePress(name: keyof TabParamList) {
    // The selected tab's list scrolls to its top on this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: theme.background,
          borderColor: theme.border,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? theme.accent : theme.textSecondary;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={messages.tabs[name]}
            aria-selected={isSelected}
            onPress={() => handlePress(name)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && { backgroundColor: theme.accentTint },
              pressed && { opacity: PRESSED_OPACITY },
            ]}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText
              variant="caption"
              weight="semibold"
              color={color}
              maxScale={LABEL_MAX_SCALE}
            >
              {messages.tabs[name]}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH,
  },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    borderRadius: 14,
  },
});
