import { useObservable } from "@/hooks/useObservable";

import { useInstallRecord } from "../InstallSyncContext";
import { useServices } from "../ServicesContext";
import { isSubscriptionPending } from "./installRecord";
import { useDesiredInstall } from "./useDesiredInstall";

type PendingChanges = {
  /** The bridges whose alerts the server has yet to add, change or remove. */
  bridgeIds: string[];
  /** The server still holds the install that "Clear my data" replaced. */
  isDeletionPending: boolean;
};

/** The changes that wait for a connection. A request in flight is not one. */
export function usePendingChanges(): PendingChanges {
  const isOnline = useObservable(useServices().isOnline);
  const record = useInstallRecord((state) => state);
  const desired = useDesiredInstall();
  if (isOnline && !record.hasFailed) {
    return { bridgeIds: [], isDeletionPending: false };
  }
  return {
    bridgeIds: Object.keys({
      ...record.subscriptions,
      ...desired.subscriptions,
    }).filter((bridgeId) => isSubscriptionPending(record, desired, bridgeId)),
    isDeletionPending:
      record.installId !== null && record.installId !== desired.installId,
  };
}
