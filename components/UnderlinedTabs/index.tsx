import { useRef } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  SCREEN_PADDING,
} from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type UnderlinedTabsProps<Value> = {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

const TAB_PADDING = 11;
/** Part of the previous tab stays visible, to show that the row scrolls. */
const SCROLL_LEAD = 56;

export function UnderlinedTabs<Value>({
  tabs,
  selectedValue,
  onSelect,
}: UnderlinedTabsProps<Value>) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef(new Map<Value, number>());

  function handlePress(value: Value) {
    const tabOffset = tabOffsetsRef.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(0, tabOffset - SCROLL_LEAD),
      animated: !isMotionReduced,
    });
    onSelect(value);
  }

  return (
    <View style={[styles.bar, { borderColor: theme.border }]}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) =>
                tabOffsetsRef.current.set(value, nativeEvent.layout.x)
              }
              onPress={() => handlePress(value)}
              style={({ pressed }) => [
                styles.tab,
                pressed && { opacity: PRESSED_OPACITY },
              ]}
            >
              <AppText
                weight={isSelected ? "semibold" : "medium"}
                tone={isSelected ? "primary" : "secondary"}
                maxScale={1.6}
              >
                {label}
              </AppText>
              {isSelected && (
                <View
                  style={[styles.underline, { backgroundColor: theme.accent }]}
                />
              )}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: BORDER_WIDTH },
  tabs: { paddingHorizontal: SCREEN_PADDING - TAB_PADDING },
  tab: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    padding: TAB_PADDING,
  },
  underline: {
    position: "absolute",
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
