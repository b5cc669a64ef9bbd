import type { ActivityContent } from "@bascule/domain/activity/activityContent";
import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { Locale } from "@bascule/domain/schemas/common";
import type {
  ActivityRegistration,
  SubscriptionOptions,
  WidgetRegistration,
} from "@bascule/domain/schemas/install";

import type { NotificationHost, RemoveListener } from "./notificationHost";

export type RunningActivity = {
  activityId: string;
  /** Null until the system has issued the activity's token. */
  pushToken: string | null;
};

/**
 * The app's only access to notifications, live activities and the server's
 * `/install` routes. Every server call is idempotent and rejects on failure.
 */
export type PushGateway = NotificationHost & {
  /** Creates or updates the install. Later server calls apply to `installId`. */
  register(
    installId: string,
    token: string | null,
    locale: Locale,
  ): Promise<void>;
  subscribe(bridgeId: string, options: SubscriptionOptions): Promise<void>;
  unsubscribe(bridgeId: string): Promise<void>;
  registerActivity(
    activityId: string,
    registration: ActivityRegistration,
  ): Promise<void>;
  unregisterActivity(activityId: string): Promise<void>;
  registerWidgets(registration: WidgetRegistration): Promise<void>;
  unregisterWidgets(): Promise<void>;
  /** Deletes everything that the server holds about `installId`. */
  unregisterAll(installId: string): Promise<void>;
  /** The alerts of the last 7 days, or null if the server lacks `installId`. */
  fetchAlerts(installId: string): Promise<BridgeAlert[] | null>;

  areActivitiesEnabled(): Promise<boolean>;
  /** Shows the activity on the device, without a server call. Resolves with its id. */
  startActivity(content: ActivityContent): Promise<string>;
  updateActivity(activityId: string, content: ActivityContent): Promise<void>;
  endActivity(activityId: string): Promise<void>;
  listActivities(): Promise<RunningActivity[]>;
  onActivityToken(handler: (activity: RunningActivity) => void): RemoveListener;
};
