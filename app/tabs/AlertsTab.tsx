import { ALERT_SCREEN_MESSAGES } from "@bascule/domain/messages/alertScreenMessages";
import {
  groupAlertsByDay,
  type AlertDay,
} from "@bascule/domain/subscriptions/alertHistory";
import { MINUTE_MS } from "@bascule/domain/time/durations";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";

import { AlertLogRow } from "@/components/AlertLogRow";
import { EmptyState } from "@/components/EmptyState";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { TabScreen } from "@/components/TabScreen";
import { SPACING } from "@/constants/theme";
import { useAlertLog } from "@/context/AlertLogContext";
import { useFeed } from "@/context/FeedContext";
import { useLiveViews } from "@/context/LiveViewsContext";
import { useSubscriptions } from "@/context/SubscriptionsContext";
import { useMessages, useTimeFormat } from "@/hooks/useMessages";

import { AlertControls } from "./alerts/AlertControls";

const INITIAL_DAY_COUNT = 3;

function useAlertDays(): AlertDay[] {
  const alerts = useAlertLog((state) => state.alerts);
  const timeFormat = useTimeFormat();
  // The groups change at midnight, so the current minute is precise enough.
  const minuteMs = useFeed(({ nowMs }) => nowMs - (nowMs % MINUTE_MS));
  return useMemo(
    () => groupAlertsByDay(alerts, minuteMs, timeFormat),
    [alerts, minuteMs, timeFormat],
  );
}

function AlertDaySection({ day }: { day: AlertDay }) {
  const navigation = useNavigation();
  const openBridge = useCallback(
    (bridgeId: string) => navigation.navigate("BridgeDetail", { bridgeId }),
    [navigation],
  );
  return (
    <Section title={day.title}>
      {day.alerts.map((alert) => (
        <AlertLogRow key={alert.id} alert={alert} onOpenBridge={openBridge} />
      ))}
    </Section>
  );
}

export function AlertsTab() {
  const navigation = useNavigation();
  const messages = useMessages(ALERT_SCREEN_MESSAGES);
  const days = useAlertDays();
  const hasSubscriptions = useSubscriptions(
    (state) => state.subscriptions.length > 0,
  );
  const hasLiveViews = useLiveViews((state) => state.liveViews.length > 0);

  if (!hasSubscriptions && !hasLiveViews && days.length === 0) {
    return (
      <TabScreen title={messages.title}>
        <ScreenBody>
          <AlertControls />
          <EmptyState
            icon="notifications-outline"
            title={messages.emptyTitle}
            message={messages.emptyMessage}
            action={{
              label: messages.browseBridges,
              onPress: () => navigation.navigate("Tabs", { screen: "Bridges" }),
            }}
          />
        </ScreenBody>
      </TabScreen>
    );
  }

  return (
    <TabScreen title={messages.title}>
      <FlatList
        data={days}
        keyExtractor={(day) => day.title}
        renderItem={({ item }) => <AlertDaySection day={item} />}
        initialNumToRender={INITIAL_DAY_COUNT}
        renderScrollComponent={(props) => <ScreenBody {...props} />}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <AlertControls />
            {!hasSubscriptions && (
              <Section title={messages.subscriptionsTitle}>
                <EmptyState
                  variant="inline"
                  icon="notifications-outline"
                  title={messages.emptyMessage}
                />
              </Section>
            )}
            {hasSubscriptions && days.length === 0 && (
              <Section title={messages.historyTitle}>
                <EmptyState
                  variant="inline"
                  icon="time-outline"
                  title={messages.emptyTitle}
                  message={messages.historyEmpty}
                />
              </Section>
            )}
          </>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg } });
