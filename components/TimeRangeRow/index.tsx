import { ALERT_OPTION_MESSAGES } from "@bascule/domain/messages/alertOptionMessages";
import type { TimeRange } from "@bascule/domain/schemas/install";
import { isOvernightRange } from "@bascule/domain/subscriptions/scheduleEditing";
import { formatMinuteOfDay } from "@bascule/domain/subscriptions/scheduleText";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useFontScale";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

export type TimeRangeRowProps = {
  range: TimeRange;
  /** Counted from 1, for the accessible names. */
  position: number;
  /** The end of the range whose picker is open. */
  activeField: keyof TimeRange | null;
  onPressField: (field: keyof TimeRange) => void;
  /** Omitted for the only range. */
  onRemove?: () => void;
};

export function TimeRangeRow({
  range,
  position,
  activeField,
  onPressField,
  onRemove,
}: TimeRangeRowProps) {
  const theme = useTheme();
  const messages = useMessages(ALERT_OPTION_MESSAGES);
  const timeFormat = useTimeFormat();
  const isLargeText = useIsLargeText();

  function renderField(field: keyof TimeRange, name: string) {
    const time = formatMinuteOfDay(range[field], timeFormat);
    return (
      <ActionButton
        label={time}
        aria-label={`${name}, ${time}`}
        aria-expanded={field === activeField}
        variant={field === activeField ? "selected" : "outlined"}
        onPress={() => onPressField(field)}
        style={isLargeText ? styles.wrappingField : styles.field}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.fields}>
          {renderField("startMinute", messages.rangeStart(position))}
          <AppText aria-hidden tone="secondary">
            {messages.to}
          </AppText>
          {renderField("endMinute", messages.rangeEnd(position))}
        </View>
        {onRemove && (
          <RoundButton
            variant="plain"
            icon="remove-circle-outline"
            color={theme.textSecondary}
            label={messages.removeRange(position)}
            onPress={onRemove}
          />
        )}
      </View>
      {isOvernightRange(range) && (
        <AppText variant="secondary" tone="secondary">
          {messages.endsNextDay}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  fields: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  field: { flex: 1 },
  wrappingField: { flexGrow: 1 },
});
