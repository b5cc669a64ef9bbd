import { z } from "zod";

import { coordinatesSchema, localeSchema } from "../schemas/common";

/** The app state that widgets and car displays read while the app is not running. */
export const displaySettingsSchema = z.object({
  apiUrl: z.string(),
  installId: z.string(),
  locale: localeSchema,
  uses24HourClock: z.boolean(),
  /** Server time minus device time. Every time in the document is server time. */
  clockOffsetMs: z.int(),
  followedBridgeIds: z.array(z.string()),
  units: z.enum(["km", "mi"]),
  navApp: z.enum(["apple", "google", "waze", "ask"]),
  lastLocation: coordinatesSchema.nullable(),
});
export type DisplaySettings = z.infer<typeof displaySettingsSchema>;
