import type { AlertKind, BridgeAlert } from "../schemas/alert";
import type { SubscriptionOptions } from "../schemas/install";
import { getSeawayLocalTime, isScheduleActive } from "./alertSchedule";

export type SubscriberState = SubscriptionOptions & {
  /** The device's last alert for this bridge; null when that is uncertain. */
  lastAlertKind: AlertKind | null;
  /** The device may have a `closed` alert that no `reopened` has followed. */
  isAwaitingReopening: boolean;
};

/** `isRepeat`: `alert` occurred inside the deduplication window of its kind. */
export function selectAlertRecipients<Subscriber extends SubscriberState>(
  subscribers: readonly Subscriber[],
  alert: BridgeAlert,
  isRepeat: boolean,
): Subscriber[] {
  const { kind, occurredAt } = alert;
  const localTime = getSeawayLocalTime(Date.parse(occurredAt));
  return subscribers.filter((subscriber) => {
    if (kind === "reopened" && subscriber.isAwaitingReopening) return true;
    if (kind === "closing_soon" && !subscriber.includesClosingSoon) {
      return false;
    }
    if (isRepeat && subscriber.lastAlertKind === kind) return false;
    return isScheduleActive(subscriber.schedule, localTime);
  });
}
