import type { ActivityContent } from "@bascule/domain/activity/activityContent";
import type { AlertKind, BridgeAlert } from "@bascule/domain/schemas/alert";
import type { Locale } from "@bascule/domain/schemas/common";
import type {
  AlertSchedule,
  DevicePlatform,
} from "@bascule/domain/schemas/install";
import type { Generated } from "kysely";

export type PushTaskName =
  "send_alerts" | "update_activities" | "reload_widgets";

type InstallsTable = {
  id: string;
  platform: DevicePlatform;
  locale: Locale;
  pushToken: string | null;
  /** The WidgetKit token. Without one, widget reloads use `pushToken`. */
  widgetPushToken: string | null;
  lastSeenAt: Date;
};

type SubscriptionsTable = {
  bridgeId: string;
  installId: string;
  includesClosingSoon: boolean;
  schedule: AlertSchedule | null;
  createdAt: Date;
  /** The kind of the last alert sent; null unless the push service accepted it. */
  lastAlertKind: AlertKind | null;
  /** Set before a `closed` alert is sent, so that a crash cannot lose it. */
  isAwaitingReopening: Generated<boolean>;
};

type AlertsTable = {
  id: string;
  bridgeId: string;
  kind: AlertKind;
  content: BridgeAlert;
  occurredAt: Date;
  firstSentAt: Date | null;
  /** Null once the alert is delivered, superseded, false or too old. */
  dueAt: Date | null;
  failureCount: Generated<number>;
};

/** A final result. A device without a row is retried. */
type AlertDeliveriesTable = {
  alertId: string;
  installId: string;
  isAccepted: boolean;
};

type LiveActivitiesTable = {
  installId: string;
  bridgeId: string;
  activityId: string;
  pushToken: string;
  startedAt: Date;
  /** Null until the first push to `pushToken`. */
  sentContent: ActivityContent | null;
  /** The last APNs `timestamp`, in Unix seconds. */
  timestampSec: Generated<number>;
  /** Set from the start of a push until its final result is recorded. */
  retryAt: Date | null;
  failureCount: Generated<number>;
};

type WidgetSubscriptionsTable = {
  bridgeId: string;
  installId: string;
  /** The `revision` of the bridge's `reload_widgets` task at the last push. */
  pushedRevision: Generated<number>;
};

type PushTasksTable = {
  name: PushTaskName;
  bridgeId: string;
  /** Compared with the injected clock. Null when there is nothing to do. */
  dueAt: Date | null;
  /** Incremented by each request, so a run cannot overwrite a newer request. */
  revision: Generated<number>;
  /** The completed runs of the current revision. */
  runCount: Generated<number>;
};

export type InstallTables = {
  installs: InstallsTable;
  subscriptions: SubscriptionsTable;
  alerts: AlertsTable;
  alertDeliveries: AlertDeliveriesTable;
  liveActivities: LiveActivitiesTable;
  widgetSubscriptions: WidgetSubscriptionsTable;
  pushTasks: PushTasksTable;
};
