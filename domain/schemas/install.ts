import { z } from "zod";

import { MINUTES_PER_DAY } from "../time/durations";
import { localeSchema } from "./common";

const MAX_PUSH_TOKEN_LENGTH = 1024;
const MAX_TIME_RANGE_COUNT = 2;
const MAX_WIDGET_BRIDGE_COUNT = 50;
const LAST_MINUTE_OF_DAY = MINUTES_PER_DAY - 1;

const pushTokenSchema = z
  .string()
  .max(MAX_PUSH_TOKEN_LENGTH)
  .regex(/^[\w:.-]+$/);
const minuteOfDaySchema = z.int().min(0).max(LAST_MINUTE_OF_DAY);

export const platformSchema = z.enum(["ios", "android"]);
export type DevicePlatform = z.infer<typeof platformSchema>;

export const installRegistrationSchema = z.object({
  pushToken: pushTokenSchema.nullable(),
  platform: platformSchema,
  locale: localeSchema,
});
export type InstallRegistration = z.infer<typeof installRegistrationSchema>;

/** Minutes after midnight. `endMinute <= startMinute` ends on the next day. */
const timeRangeSchema = z.object({
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});
export type TimeRange = z.infer<typeof timeRangeSchema>;

const alertScheduleSchema = z.object({
  /** The days on which a range starts; 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
  timeRanges: z.array(timeRangeSchema).min(1).max(MAX_TIME_RANGE_COUNT),
});
export type AlertSchedule = z.infer<typeof alertScheduleSchema>;

export const subscriptionOptionsSchema = z.object({
  includesClosingSoon: z.boolean(),
  schedule: alertScheduleSchema.nullable(),
});
export type SubscriptionOptions = z.infer<typeof subscriptionOptionsSchema>;

/** `pushToken` is the activity's token on iOS and the FCM token on Android. */
export const activityRegistrationSchema = z.object({
  bridgeId: z.string(),
  pushToken: pushTokenSchema,
});
export type ActivityRegistration = z.infer<typeof activityRegistrationSchema>;

/** A null `pushToken` sends widget reloads to the install's device token. */
export const widgetRegistrationSchema = z.object({
  pushToken: pushTokenSchema.nullable(),
  bridgeIds: z.array(z.string()).max(MAX_WIDGET_BRIDGE_COUNT),
});
export type WidgetRegistration = z.infer<typeof widgetRegistrationSchema>;
