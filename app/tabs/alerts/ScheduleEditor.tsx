import { ALERT_OPTION_MESSAGES } from "@bascule/domain/messages/alertOptionMessages";
import type { AlertSchedule, TimeRange } from "@bascule/domain/schemas/install";
import {
  addTimeRange,
  removeTimeRange,
  toggleWeekday,
  updateTimeRange,
} from "@bascule/domain/subscriptions/scheduleEditing";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ScheduleBar } from "@/components/ScheduleBar";
import { SectionTitle } from "@/components/SectionTitle";
import { TimeRangeRow } from "@/components/TimeRangeRow";
import { WeekdayPicker } from "@/components/WeekdayPicker";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useMessages } from "@/hooks/useMessages";

type ScheduleEditorProps = {
  schedule: AlertSchedule;
  onChange: (schedule: AlertSchedule) => void;
};

type ActiveTime = { rangeIndex: number; field: keyof TimeRange };

export function ScheduleEditor({ schedule, onChange }: ScheduleEditorProps) {
  const { TimePicker } = useServices();
  const messages = useMessages(ALERT_OPTION_MESSAGES);
  const [activeTime, setActiveTime] = useState<ActiveTime | null>(null);
  const hasOneRange = schedule.timeRanges.length === 1;

  /** The index of the open picker would then refer to another range. */
  function changeRangeCount(nextSchedule: AlertSchedule) {
    setActiveTime(null);
    onChange(nextSchedule);
  }

  function renderRange(range: TimeRange, rangeIndex: number) {
    const activeField =
      activeTime?.rangeIndex === rangeIndex ? activeTime.field : null;
    const removeRange = () =>
      changeRangeCount(removeTimeRange(schedule, rangeIndex));
    return (
      <Fragment key={rangeIndex}>
        <TimeRangeRow
          range={range}
          position={rangeIndex + 1}
          activeField={activeField}
          onPressField={(field) =>
            setActiveTime(field === activeField ? null : { rangeIndex, field })
          }
          onRemove={hasOneRange ? undefined : removeRange}
        />
        {activeField && (
          <TimePicker
            key={activeField}
            minuteOfDay={range[activeField]}
            onChange={(minuteOfDay) =>
              onChange(
                updateTimeRange(schedule, rangeIndex, {
                  [activeField]: minuteOfDay,
                }),
              )
            }
            onClose={() => setActiveTime(null)}
          />
        )}
      </Fragment>
    );
  }

  return (
    <View style={styles.editor}>
      <View style={styles.group}>
        <SectionTitle>{messages.days}</SectionTitle>
        <WeekdayPicker
          selectedWeekdays={schedule.weekdays}
          onToggle={(weekday) => onChange(toggleWeekday(schedule, weekday))}
        />
      </View>
      <View style={styles.group}>
        <SectionTitle>{messages.hours}</SectionTitle>
        <ScheduleBar timeRanges={schedule.timeRanges} />
        {schedule.timeRanges.map(renderRange)}
        {hasOneRange && (
          <ActionButton
            variant="outlined"
            icon="add"
            label={messages.addRange}
            onPress={() => changeRangeCount(addTimeRange(schedule))}
          />
        )}
        <AppText variant="secondary" tone="secondary">
          {messages.scheduleNote}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.lg, paddingVertical: SPACING.xs },
  group: { gap: SPACING.sm },
});
