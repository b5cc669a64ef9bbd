import { z } from "zod";

import { coordinatesSchema, localeSchema } from "../schemas/common";
import { preferencesSchema } from "../schemas/preferences";

/** The app state that widgets and car displays read while the app is not running. */
export const sharedSettingsSchema = z.object({
  apiUrl: z.string(),
  installId: z.string(),
  locale: localeSchema,
  uses24HourClock: z.boolean(),
  /** Server time minus device time. Every time in the document is server time. */
  clockOffsetMs: z.int(),
  followedBridgeIds: z.array(z.string()),
  units: preferencesSchema.shape.units,
  navApp: preferencesSchema.shape.navApp,
  lastLocation: coordinatesSchema.nullable(),
});
export type SharedSettings = z.infer<typeof sharedSettingsSchema>;
