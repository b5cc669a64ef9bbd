import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import type { Locale } from "@bascule/domain/schemas/common";

export type NotificationPermission = "undetermined" | "granted" | "denied";

export type RemoveListener = () => void;

/** The operating system's side of notifications. */
export type NotificationHost = {
  /** Reads the permission without a prompt. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  /** The APNs or FCM device token, or null while the system has none. */
  getToken(): Promise<string | null>;
  onTokenChange(handler: (token: string) => void): RemoveListener;
  /** Reports each alert that arrives while the app is running. */
  onAlert(handler: (alert: BridgeAlert) => void): RemoveListener;
  /** Reports each tapped alert once, including the one that launched the app. */
  onAlertTap(handler: (alert: BridgeAlert) => void): RemoveListener;
  /** Creates Android's channels, or renames them in `locale`. */
  configureChannels(locale: Locale): Promise<void>;
  /** Removes the app's delivered notifications from the system's list. */
  dismissNotifications(): Promise<void>;
};
