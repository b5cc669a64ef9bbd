import { ALERT_OPTION_MESSAGES } from "@bascule/domain/messages/alertOptionMessages";
import { ALERT_SCREEN_MESSAGES } from "@bascule/domain/messages/alertScreenMessages";
import type { SubscriptionOptions } from "@bascule/domain/schemas/install";
import { DEFAULT_SCHEDULE } from "@bascule/domain/subscriptions/scheduleEditing";
import type { Subscription } from "@bascule/domain/subscriptions/subscription";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { ButtonRow } from "@/components/ButtonRow";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { SwitchControl } from "@/components/SwitchControl";
import { useSubscriptions } from "@/context/SubscriptionsContext";
import { useBridgeName } from "@/hooks/useBridgeName";
import { useMessages } from "@/hooks/useMessages";

import { ScheduleEditor } from "./ScheduleEditor";

type AlertOptionsSheetProps = {
  subscription: Subscription;
  isVisible: boolean;
  onDelete: () => void;
  onClose: () => void;
};

/** Each change is saved at once, so no way of closing the sheet loses one. */
export function AlertOptionsSheet({
  subscription: { bridgeId, options },
  isVisible,
  onDelete,
  onClose,
}: AlertOptionsSheetProps) {
  const messages = useMessages(ALERT_OPTION_MESSAGES);
  const screenMessages = useMessages(ALERT_SCREEN_MESSAGES);
  const bridgeName = useBridgeName(bridgeId);
  const setOptions = useSubscriptions((state) => state.setOptions);
  const [lastSchedule, setLastSchedule] = useState(DEFAULT_SCHEDULE);

  function updateOptions(change: Partial<SubscriptionOptions>) {
    setOptions(bridgeId, { ...options, ...change });
  }

  function setIsScheduled(isScheduled: boolean) {
    if (options.schedule) setLastSchedule(options.schedule);
    updateOptions({ schedule: isScheduled ? lastSchedule : null });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={bridgeName}
      subtitle={messages.subtitle}
      onClose={onClose}
    >
      <Section>
        <ListRow
          title={messages.earlyWarning}
          subtitle={messages.earlyWarningDetail}
          control={
            <SwitchControl
              label={messages.earlyWarning}
              isOn={options.includesClosingSoon}
              onChange={(isOn) => updateOptions({ includesClosingSoon: isOn })}
            />
          }
        />
        <ListRow
          title={messages.schedule}
          subtitle={messages.scheduleDetail}
          control={
            <SwitchControl
              label={messages.schedule}
              isOn={options.schedule !== null}
              onChange={setIsScheduled}
            />
          }
        />
      </Section>
      {options.schedule && (
        <ScheduleEditor
          schedule={options.schedule}
          onChange={(schedule) => updateOptions({ schedule })}
        />
      )}
      <ButtonRow>
        <ActionButton
          variant="outlined"
          icon="trash-outline"
          label={screenMessages.delete}
          onPress={onDelete}
          style={styles.deleteButton}
        />
        <ActionButton
          label={messages.done}
          onPress={onClose}
          style={styles.doneButton}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  deleteButton: { flexGrow: 1 },
  doneButton: { flexGrow: 4 },
});
