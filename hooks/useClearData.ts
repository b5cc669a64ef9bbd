import { useAlertLog } from "@/context/AlertLogContext";
import { useFollows } from "@/context/FollowsContext";
import { useInstall } from "@/context/InstallContext";
import { useInstallRecord } from "@/context/InstallSyncContext";
import { useLiveViews } from "@/context/LiveViewsContext";
import { useDeviceLocation } from "@/context/LocationContext";
import { useServices } from "@/context/ServicesContext";
import { useSubscriptions } from "@/context/SubscriptionsContext";

/**
 * Returns the function that clears the device, and resolves to whether every
 * system call succeeded. The new install id makes the next synchronisation
 * delete the previous install from the server.
 */
export function useClearData(): () => Promise<boolean> {
  const { pushGateway, widgets } = useServices();
  const endLiveViews = useLiveViews((state) => state.endLiveViews);
  const installId = useInstall((state) => state.installId);
  const resetInstallRecord = useInstallRecord((state) => state.reset);
  const storeResets = [
    useSubscriptions((state) => state.reset),
    useAlertLog((state) => state.reset),
    useFollows((state) => state.reset),
    useDeviceLocation((state) => state.reset),
    () => resetInstallRecord(installId),
    useInstall((state) => state.reset),
  ];

  return async () => {
    const results = await Promise.allSettled([
      endLiveViews(),
      widgets.clear(),
      pushGateway.dismissNotifications(),
    ]);
    storeResets.forEach((resetStore) => resetStore());
    return results.every(({ status }) => status === "fulfilled");
  };
}
