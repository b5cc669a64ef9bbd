import { z } from "zod";

import { MAX_PAYLOAD_BYTES } from "./standInPushServer";

const RESERVED_KEY_PATTERN = /^(from$|message_type$|google|gcm)/;

function getPayloadBytes(data: Record<string, string>): number {
  return Buffer.byteLength(Object.entries(data).flat().join(""));
}

/** A data-only request. An unknown field, such as `notification`, is refused. */
export const fcmRequestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string().min(1),
    data: z
      .object({ body: z.string() })
      .catchall(z.string())
      .refine((data) => getPayloadBytes(data) <= MAX_PAYLOAD_BYTES)
      .refine(
        (data) =>
          !Object.keys(data).some((key) => RESERVED_KEY_PATTERN.test(key)),
      ),
    android: z.strictObject({
      priority: z.enum(["HIGH", "NORMAL"]),
      ttl: z.string().regex(/^\d+s$/),
      collapse_key: z.string().optional(),
    }),
  }),
});

/** FCM reports a refused access token without an `FcmError` detail. */
export function buildFcmErrorBody(status: number, reason: string): object {
  const detail = {
    "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
    errorCode: reason,
  };
  const details = reason === "UNAUTHENTICATED" ? undefined : [detail];
  return { error: { code: status, message: reason, details } };
}
