import type { DevicePlatform } from "@bascule/domain/schemas/install";

/** The APNs push type. FCM sends each of them as a data message. */
export type PushType = "alert" | "background" | "liveactivity" | "widgets";

/** One push in the forms of both platforms. Each transport reads its own. */
export type PushMessage = {
  pushType: PushType;
  priority: "high" | "normal";
  createdAtMs: number;
  /** How long the push service may store the message for an offline device. */
  timeToLiveMs: number;
  /** A message replaces a stored one with the same id. */
  collapseId: string | null;
  apnsPayload: object;
  fcmData: Record<string, string>;
};

/** `reason` is an error code. It never contains a token. */
export type PushResult =
  | { outcome: "accepted" }
  | { outcome: "invalid_token"; reason: string }
  | { outcome: "rejected"; reason: string }
  | { outcome: "transient_failure"; reason: string; retryAfterMs: number };

export type PushTransport = {
  /** Makes one attempt and never throws. The caller decides on retries. */
  send(token: string, message: PushMessage): Promise<PushResult>;
  close(): Promise<void>;
};

/** A platform without credentials has no transport. */
export type PushTransports = Record<DevicePlatform, PushTransport | null>;

export const PUSH_TIMEOUT_MS = 5000;
