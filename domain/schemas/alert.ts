import { z } from "zod";

import { instantSchema } from "./common";

export const alertKindSchema = z.enum(["closed", "reopened", "closing_soon"]);
export type AlertKind = z.infer<typeof alertKindSchema>;

/**
 * The facts of one alert. Push payloads and `GET /install/alerts` carry this
 * value, so the app can word its history in the current language.
 */
export const alertSchema = z.object({
  id: z.uuid(),
  bridgeId: z.string(),
  kind: alertKindSchema,
  occurredAt: instantSchema,
  /** `closed`: the expected reopening. `closing_soon`: the expected closing. */
  expectedAt: instantSchema.nullable(),
  /** `reopened`: the duration of the closure, when it was observed. */
  durationSec: z.int().nullable(),
  isMaintenance: z.boolean(),
  /** `reopened`: another lift is already expected. */
  isClosingAgain: z.boolean(),
  vesselName: z.string().nullable(),
});
export type BridgeAlert = z.infer<typeof alertSchema>;

export const alertListSchema = z.object({ alerts: z.array(alertSchema) });
