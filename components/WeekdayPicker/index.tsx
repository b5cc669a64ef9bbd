import { WEEKDAY_ORDER } from "@bascule/domain/subscriptions/scheduleEditing";
import { formatWeekday } from "@bascule/domain/subscriptions/scheduleText";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADII,
  SPACING,
} from "@/constants/theme";
import { useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type WeekdayPickerProps = {
  /** 0 is Sunday. */
  selectedWeekdays: number[];
  onToggle: (weekday: number) => void;
};

export function WeekdayPicker({
  selectedWeekdays,
  onToggle,
}: WeekdayPickerProps) {
  const theme = useTheme();
  const timeFormat = useTimeFormat();
  return (
    <View style={styles.week}>
      {WEEKDAY_ORDER.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, "long", timeFormat)}
            aria-checked={isSelected}
            hitSlop={SPACING.xxs}
            onPress={() => onToggle(weekday)}
            style={({ pressed }) => [
              styles.day,
              isSelected
                ? { backgroundColor: theme.accent, borderColor: theme.accent }
                : { borderColor: theme.border },
              pressed && { opacity: PRESSED_OPACITY },
            ]}
          >
            <AppText
              variant="button"
              maxScale={1.5}
              color={isSelected ? theme.onAccent : theme.textSecondary}
            >
              {formatWeekday(weekday, "narrow", timeFormat).toUpperCase()}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", gap: SPACING.xs },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
  },
});
