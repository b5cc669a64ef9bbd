import type { PushData } from "@bascule/domain/schemas/pushData";

type AlertText = { title: string; body: string };

export type ApnsPayload = {
  aps: {
    alert?: AlertText & { sound?: string };
    sound?: string;
    "thread-id"?: string;
    "interruption-level"?: string;
    "content-available"?: 1;
    "content-changed"?: true;
    event?: "update" | "end";
    /** Unix seconds, like `stale-date` and `dismissal-date`. */
    timestamp?: number;
    "stale-date"?: number;
    "dismissal-date"?: number;
    "relevance-score"?: number;
    "content-state"?: { name: string; props: string };
  };
  body?: PushData;
};

/** The `message` of an FCM HTTP v1 request. */
export type FcmPayload = {
  token: string;
  data: {
    /** The JSON text of `PushData`. */
    body: string;
    title?: string;
    message?: string;
    channelId?: string;
    tag?: string;
  };
  android: { priority: "HIGH" | "NORMAL"; ttl: string; collapse_key?: string };
};

/** One push as it reaches a device. */
export type PushDelivery = {
  token: string;
  pushType: "alert" | "background" | "liveactivity" | "widgets";
} & (
  | { platform: "ios"; payload: ApnsPayload }
  | { platform: "android"; payload: FcmPayload }
);
