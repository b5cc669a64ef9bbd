import { ALERT_SCREEN_MESSAGES } from "@bascule/domain/messages/alertScreenMessages";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import { LIVE_VIEW_MESSAGES } from "@bascule/domain/messages/liveViewMessages";
import { useNavigation } from "@react-navigation/native";

import { LiveViewRow } from "@/app/shared/LiveViewRow";
import { Banner } from "@/components/Banner";
import { PermissionCard } from "@/components/PermissionCard";
import { Section } from "@/components/Section";
import { usePendingChanges } from "@/context/installSync/usePendingChanges";
import { useLiveViews } from "@/context/LiveViewsContext";
import { useNotificationPermission } from "@/context/NotificationPermissionContext";
import { useServices } from "@/context/ServicesContext";
import { useSubscriptions } from "@/context/SubscriptionsContext";
import { useEndLiveView } from "@/hooks/useEndLiveView";
import { useMessages } from "@/hooks/useMessages";

import { SubscriptionRow } from "./SubscriptionRow";

function NotificationPermissionCard() {
  const messages = useMessages(ALERT_SCREEN_MESSAGES);
  const { openSettings } = useMessages(COMMON_MESSAGES);
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission(
    (state) => state,
  );
  const expectsAlerts = useSubscriptions(({ subscriptions }) =>
    subscriptions.some(({ enabled }) => enabled),
  );
  // A restored backup brings the subscriptions, but not the permission.
  const canPrompt = permission === "undetermined";
  if (permission === "granted" || (canPrompt && !expectsAlerts)) return null;
  return (
    <PermissionCard
      icon="notifications-off-outline"
      title={messages.permissionTitle}
      message={messages.permissionMessage}
      action={
        canPrompt
          ? { label: messages.allowNotifications, onPress: requestPermission }
          : { label: openSettings, onPress: openSystemSettings }
      }
    />
  );
}

function LiveViewSection() {
  const navigation = useNavigation();
  const messages = useMessages(LIVE_VIEW_MESSAGES);
  const liveViews = useLiveViews((state) => state.liveViews);
  const endLiveView = useEndLiveView();
  if (liveViews.length === 0) return null;
  return (
    <Section title={messages.listTitle}>
      {liveViews.map(({ activityId, bridgeId }) => (
        <LiveViewRow
          key={activityId}
          bridgeId={bridgeId}
          onPress={() => navigation.navigate("BridgeDetail", { bridgeId })}
          onEnd={() => endLiveView(activityId)}
        />
      ))}
    </Section>
  );
}

/** Everything above the history: notices, live views and subscriptions. */
export function AlertControls() {
  const messages = useMessages(ALERT_SCREEN_MESSAGES);
  const subscriptions = useSubscriptions((state) => state.subscriptions);
  const pendingIds = usePendingChanges().bridgeIds;
  return (
    <>
      {pendingIds.length > 0 && (
        <Banner
          icon="cloud-offline-outline"
          message={messages.pendingChanges}
        />
      )}
      <NotificationPermissionCard />
      <LiveViewSection />
      {subscriptions.length > 0 && (
        <Section title={messages.subscriptionsTitle}>
          {subscriptions.map((subscription) => (
            <SubscriptionRow
              key={subscription.id}
              subscription={subscription}
              isPending={pendingIds.includes(subscription.bridgeId)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
