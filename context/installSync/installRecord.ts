import type { Locale } from "@bascule/domain/schemas/common";
import type {
  ActivityRegistration,
  SubscriptionOptions,
} from "@bascule/domain/schemas/install";
import { z } from "zod";

/** The state that the server must hold for this install. */
export type DesiredInstall = {
  installId: string;
  locale: Locale;
  /** By bridge id. */
  subscriptions: Record<string, SubscriptionOptions>;
  /** By activity id. */
  activities: Record<string, ActivityRegistration>;
};

/**
 * The JSON body that the server confirmed, by id. Null marks a request whose
 * outcome is unknown, so it differs from every desired state.
 */
const confirmedBodiesSchema = z.record(z.string(), z.string().nullable());

/** What the server is known to hold. */
export const installRecordSchema = z.object({
  /** The install that may have a row on the server. */
  installId: z.string().nullable(),
  /** The confirmed device token. */
  pushToken: z.string().nullable(),
  subscriptions: confirmedBodiesSchema,
  activities: confirmedBodiesSchema,
});
export type InstallRecord = z.infer<typeof installRecordSchema>;

export const EMPTY_INSTALL_RECORD: InstallRecord = {
  installId: null,
  pushToken: null,
  subscriptions: {},
  activities: {},
};

/** Whether `confirmedBody` is `desiredValue`; both are undefined when absent. */
export function isConfirmed(
  confirmedBody: string | null | undefined,
  desiredValue: unknown,
): boolean {
  return confirmedBody === JSON.stringify(desiredValue);
}

/** Whether the server has yet to learn the desired alerts for `bridgeId`. */
export function isSubscriptionPending(
  record: InstallRecord,
  desired: DesiredInstall,
  bridgeId: string,
): boolean {
  const options = desired.subscriptions[bridgeId];
  const lacksToken = options !== undefined && record.pushToken === null;
  return lacksToken || !isConfirmed(record.subscriptions[bridgeId], options);
}
