import { useEffect, useRef } from "react";

import { useAlertLog } from "../AlertLogContext";
import { useFeed } from "../FeedContext";
import { useInstallRecordStore } from "../InstallSyncContext";
import { useServices } from "../ServicesContext";
import { syncInstall } from "./syncInstall";
import { createSyncScheduler } from "./syncScheduler";
import { useDesiredInstall } from "./useDesiredInstall";

/**
 * Synchronises at launch, on each change of the desired state or the token,
 * on reconnection and on each return to the app.
 */
export function useInstallSync(): void {
  const { pushGateway, widgets, isOnline, isForeground } = useServices();
  const recordStore = useInstallRecordStore();
  const addAlerts = useAlertLog((state) => state.addAlerts);
  const getNowMs = useFeed((state) => state.getNowMs);
  const desired = useDesiredInstall();
  const desiredRef = useRef(desired);
  const requestSyncRef = useRef(() => {});

  useEffect(() => {
    async function performSync(): Promise<boolean> {
      const hasWidgets = await widgets.hasWidgets().catch(() => false);
      const { installId } = desiredRef.current;
      const isComplete = await syncInstall({
        gateway: pushGateway,
        recordStore,
        desired: desiredRef.current,
        hasWidgets,
        onAlerts(alerts) {
          const wasCleared = installId !== desiredRef.current.installId;
          if (!wasCleared) addAlerts(alerts, getNowMs());
        },
      }).catch(() => false);
      recordStore.setState({ hasFailed: !isComplete });
      return isComplete;
    }

    const { requestSync, stopSync } = createSyncScheduler(performSync);
    requestSyncRef.current = requestSync;
    const removeListeners = [
      pushGateway.onTokenChange(requestSync),
      isOnline.subscribe(() => isOnline.getValue() && requestSync()),
      isForeground.subscribe(() => isForeground.getValue() && requestSync()),
    ];
    return () => {
      removeListeners.forEach((removeListener) => removeListener());
      stopSync();
    };
  }, [
    pushGateway,
    widgets,
    isOnline,
    isForeground,
    recordStore,
    addAlerts,
    getNowMs,
  ]);

  useEffect(() => {
    desiredRef.current = desired;
    requestSyncRef.current();
  }, [desired]);
}
