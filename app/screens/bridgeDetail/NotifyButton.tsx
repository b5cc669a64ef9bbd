import { ALERT_SCREEN_MESSAGES } from "@bascule/domain/messages/alertScreenMessages";
import { hasCustomOptions } from "@bascule/domain/subscriptions/subscription";
import { StyleSheet } from "react-native";

import { SystemSettingsSheet } from "@/app/shared/SystemSettingsSheet";
import { ActionButton } from "@/components/ActionButton";
import { usePendingChanges } from "@/context/installSync/usePendingChanges";
import { useNotificationPermission } from "@/context/NotificationPermissionContext";
import { useServices } from "@/context/ServicesContext";
import {
  useSubscription,
  useSubscriptions,
} from "@/context/SubscriptionsContext";
import { useBridgeName } from "@/hooks/useBridgeName";
import { useMessages } from "@/hooks/useMessages";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useToast } from "@/hooks/useToast";

export function NotifyButton({ bridgeId }: { bridgeId: string }) {
  const messages = useMessages(ALERT_SCREEN_MESSAGES);
  const toast = useToast();
  const { playHaptic, isOnline } = useServices();
  const bridgeName = useBridgeName(bridgeId);
  const subscription = useSubscription(bridgeId);
  const { enableSubscription, pauseSubscription, removeSubscription } =
    useSubscriptions((state) => state);
  const permission = useNotificationPermission((state) => state.permission);
  const isPending = usePendingChanges().bridgeIds.includes(bridgeId);
  // Without permission no alert arrives, so the button must not look on.
  const isOn = subscription?.enabled === true && permission === "granted";

  function confirmChange(message: string) {
    playHaptic();
    toast.showSuccess(isOnline.getValue() ? message : messages.changeQueued);
  }

  const turnOn = usePermissionGate(() => {
    enableSubscription(bridgeId);
    confirmChange(messages.notifyOn(bridgeName));
  });

  function turnOff() {
    // Pausing keeps a schedule that took the user time to enter.
    if (subscription && hasCustomOptions(subscription))
      pauseSubscription(bridgeId);
    else removeSubscription(bridgeId);
    confirmChange(messages.notifyOff(bridgeName));
  }

  const bellIcon = isOn ? "notifications" : "notifications-outline";
  return (
    <>
      <ActionButton
        role="switch"
        aria-checked={isOn}
        accessibilityHint={isPending ? messages.pending : undefined}
        label={messages.notify}
        icon={isPending ? "cloud-offline-outline" : bellIcon}
        variant={isOn ? "selected" : "outlined"}
        onPress={isOn ? turnOff : turnOn.runAction}
        style={styles.button}
      />
      <SystemSettingsSheet
        isVisible={turnOn.isRefused}
        title={messages.alertsFor(bridgeName)}
        card={{
          icon: "notifications-off-outline",
          title: messages.permissionTitle,
          message: messages.permissionMessage,
        }}
        onClose={turnOn.dismissRefusal}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
