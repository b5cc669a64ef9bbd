import {
  alertListSchema,
  type BridgeAlert,
} from "@bascule/domain/schemas/alert";
import type { Locale } from "@bascule/domain/schemas/common";
import type {
  ActivityRegistration,
  DevicePlatform,
  InstallRegistration,
  SubscriptionOptions,
} from "@bascule/domain/schemas/install";
import type { AxiosInstance } from "axios";

/** The server's `/install` routes. Each call is idempotent and rejects on failure. */
export type InstallApi = {
  /** Creates or updates the install. The calls without an id then apply to it. */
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
  /** Deletes everything that the server holds about `installId`. */
  unregisterAll(installId: string): Promise<void>;
  /** The alerts of the last 7 days, or null if the server lacks `installId`. */
  fetchAlerts(installId: string): Promise<BridgeAlert[] | null>;
};
