import { ALERT_SCREEN_MESSAGES } from "@bascule/domain/messages/alertScreenMessages";
import { formatSubscriptionOptions } from "@bascule/domain/subscriptions/scheduleText";
import type { Subscription } from "@bascule/domain/subscriptions/subscription";
import { useState } from "react";

import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { SwitchControl } from "@/components/SwitchControl";
import { useServices } from "@/context/ServicesContext";
import { useSubscriptions } from "@/context/SubscriptionsContext";
import { useBridgeName } from "@/hooks/useBridgeName";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";
import { useToast } from "@/hooks/useToast";

import { AlertOptionsSheet } from "./AlertOptionsSheet";

type SubscriptionRowProps = { subscription: Subscription; isPending: boolean };

export function SubscriptionRow({
  subscription,
  isPending,
}: SubscriptionRowProps) {
  const { bridgeId, enabled, options } = subscription;
  const theme = useTheme();
  const messages = useMessages(ALERT_SCREEN_MESSAGES);
  const timeFormat = useTimeFormat();
  const toast = useToast();
  const { playHaptic } = useServices();
  const bridgeName = useBridgeName(bridgeId);
  const { enableSubscription, pauseSubscription, removeSubscription } =
    useSubscriptions((state) => state);
  const [isEditing, setIsEditing] = useState(false);

  function setIsEnabled(isEnabled: boolean) {
    playHaptic();
    if (isEnabled) enableSubscription(bridgeId);
    else pauseSubscription(bridgeId);
  }

  function deleteSubscription() {
    removeSubscription(bridgeId);
    toast.showSuccess(messages.deleted(bridgeName));
  }

  function renderRow(isSwiped: boolean) {
    return (
      <ListRow
        title={bridgeName}
        subtitle={
          <>
            {enabled
              ? formatSubscriptionOptions(options, timeFormat)
              : messages.paused}
            {isPending && "\n"}
            {isPending && (
              <AppText
                variant="secondary"
                weight="semibold"
                color={theme.status.closing_soon.text}
              >
                {messages.pending}
              </AppText>
            )}
          </>
        }
        hasChevron
        disabled={isSwiped}
        control={
          <SwitchControl
            label={messages.alertsFor(bridgeName)}
            isOn={enabled}
            onChange={setIsEnabled}
          />
        }
        accessibilityHint={messages.optionsHint}
        accessibilityActions={[{ name: "delete", label: messages.delete }]}
        onAccessibilityAction={deleteSubscription}
        onPress={() => setIsEditing(true)}
      />
    );
  }

  return (
    <>
      <SwipeToDelete
        label={messages.delete}
        onDelete={deleteSubscription}
        renderRow={renderRow}
      />
      <AlertOptionsSheet
        subscription={subscription}
        isVisible={isEditing}
        onDelete={deleteSubscription}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
