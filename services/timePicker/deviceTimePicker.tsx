import { ALERT_OPTION_MESSAGES } from "@bascule/domain/messages/alertOptionMessages";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { createScheduleDate } from "@bascule/domain/subscriptions/scheduleText";
import { MINUTES_PER_HOUR } from "@bascule/domain/time/durations";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { Platform } from "react-native";

import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

import type { TimePickerProps } from "./timePicker";

/** A wheel inside the page on iOS, and the Material clock dialog on Android. */
export function DeviceTimePicker({
  minuteOfDay,
  onChange,
  onClose,
}: TimePickerProps) {
  const theme = useTheme();
  const { done } = useMessages(ALERT_OPTION_MESSAGES);
  const { cancel } = useMessages(COMMON_MESSAGES);
  const { uses24HourClock } = useTimeFormat();
  const isDialog = Platform.OS === "android";

  function selectTime(time: Date) {
    onChange(time.getHours() * MINUTES_PER_HOUR + time.getMinutes());
    if (isDialog) onClose();
  }

  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? "default" : "spinner"}
      value={createScheduleDate(minuteOfDay)}
      is24Hour={uses24HourClock}
      accentColor={theme.accent}
      positiveButton={{ label: done }}
      negativeButton={{ label: cancel }}
      onValueChange={(_event, time) => selectTime(time)}
      onDismiss={onClose}
    />
  );
}
