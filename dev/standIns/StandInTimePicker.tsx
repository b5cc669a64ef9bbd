import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from "@bascule/domain/time/durations";
import { formatMinuteOfDay } from "@bascule/domain/subscriptions/scheduleText";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import { SPACING } from "@/constants/theme";
import { useTimeFormat } from "@/hooks/useMessages";
import type { TimePickerProps } from "@/services/timePicker/timePicker";

const MINUTE_STEP = 15;

/** Steps through the time, in place of the system's wheel or clock. */
export function StandInTimePicker({ minuteOfDay, onChange }: TimePickerProps) {
  const timeFormat = useTimeFormat();

  function renderStep(icon: IconName, label: string, minuteCount: number) {
    const nextMinute =
      (minuteOfDay + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return (
      <RoundButton
        icon={icon}
        label={label}
        onPress={() => onChange(nextMinute)}
      />
    );
  }

  return (
    <View style={styles.picker}>
      {renderStep("play-back", "1 hour earlier", -MINUTES_PER_HOUR)}
      {renderStep("remove", "15 minutes earlier", -MINUTE_STEP)}
      <AppText variant="button" isTabular maxScale={1.3} style={styles.time}>
        {formatMinuteOfDay(minuteOfDay, timeFormat)}
      </AppText>
      {renderStep("add", "15 minutes later", MINUTE_STEP)}
      {renderStep("play-forward", "1 hour later", MINUTES_PER_HOUR)}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  time: { flex: 1, textAlign: "center" },
});
